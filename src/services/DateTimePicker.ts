import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The name that a screen reader speaks. */
  label: string;
  /** "2027-03-14" or "02:30". It has no zone, so any time can be picked on any date. */
  value: string;
  language: string;
  uses24HourClock: boolean;
  isDark: boolean;
  accentColor: string;
  /** An inline picker calls it on every change, and a dialog when the user confirms. */
  onChange: (value: string) => void;
  /** A dialog calls it when the user cancels. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An inline picker is a view. A dialog draws itself, and is open while it is mounted. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
