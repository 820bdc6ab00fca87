import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { fromUtcTimestamp, toUtcTimestamp } from '../domain/zones/WallTime';
import type { DateTimePicker, DateTimePickerProps } from '../services/DateTimePicker';

/** In the device's own zone, a picker would move a time that a clock change skips there. */
const PICKER_ZONE = 'UTC';

/** Supplies the part that a picker does not edit. */
const BASE_WALL_TIME = { date: '2000-01-01', time: '12:00' };

/** The default range of Android's dialog, applied to iOS too. */
const DATE_RANGE = {
  minimumDate: new Date('1900-01-01T00:00:00Z'),
  maximumDate: new Date('2100-12-31T23:59:00Z'),
};

function getSharedProps({ mode, value, onChange }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: PICKER_ZONE,
    value: new Date(toUtcTimestamp({ ...BASE_WALL_TIME, [mode]: value })),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(fromUtcTimestamp(date.getTime())[mode]),
  };
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, label, language, isDark, accentColor } = props;
  return (
    <NativePicker
      {...getSharedProps(props)}
      {...DATE_RANGE}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // A locale would override the device's 12 or 24-hour setting.
      locale={mode === 'date' ? language : undefined}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
    />
  );
}

/** The library's component is not used: it resets the selection whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, uses24HourClock, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      is24Hour: uses24HourClock,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createPhoneDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
