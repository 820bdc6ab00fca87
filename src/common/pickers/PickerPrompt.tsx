import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeviceLocale } from '../settings/DeviceLocaleContext';
import { useSettings } from '../settings/SettingsContext';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/ThemeContext';

export type PickerField = Pick<DateTimePickerProps, 'mode' | 'label' | 'value' | 'onChange'>;

/** The platform's date or time picker, open for as long as it is mounted. */
export function PickerPrompt({
  mode,
  label,
  value,
  onChange,
  onClose,
}: PickerField & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { presentation, Picker } = useServices().dateTimePicker;
  const { isDark } = useTheme();
  const { uiLanguage } = useSettings();
  const { uses24HourClock } = useDeviceLocale();
  const [draftValue, setDraftValue] = useState(value);

  const confirmValue = (confirmedValue: string) => {
    onClose();
    onChange(confirmedValue);
  };

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={draftValue}
      language={uiLanguage}
      uses24HourClock={uses24HourClock}
      isDark={isDark}
      // The caller may be on a result card, whose palette does not suit a sheet.
      accentColor={(isDark ? DARK_COLORS : LIGHT_COLORS).primary}
      onChange={presentation === 'dialog' ? confirmValue : setDraftValue}
      onDismiss={onClose}
    />
  );

  if (presentation === 'dialog') {
    return picker;
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Card style={styles.card}>{picker}</Card>
      <Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4, alignItems: 'center' },
});
