import type { DateTimePicker, DateTimePickerProps } from '../../src/services/DateTimePicker';

function BrowserPicker({ mode, label, value, isDark, accentColor, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        margin: 16,
        padding: 16,
        border: `2px solid ${accentColor}`,
        borderRadius: 16,
        outline: 'none',
        background: 'none',
        font: '600 26px Inter',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
