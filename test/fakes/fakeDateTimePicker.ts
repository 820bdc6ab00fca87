import { createElement } from 'react';

import type { DateTimePicker } from '../../src/services/DateTimePicker';

/** A text input of the ISO value. It names the host element, so that plain Node can import it. */
export const fakeDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: ({ label, value, onChange }) =>
    createElement('TextInput', { 'aria-label': label, value, onChangeText: onChange }),
};
