import { getDecimalSeparator } from '../../domain/numbers/NumberFormat';
import { validateNumberInput, type NumberRules } from '../../domain/numbers/validateNumberInput';
import { useSettings } from '../settings/SettingsContext';
import { useNumberField, type NumberField } from './useNumberField';

/** A number field that passes each typed value to `onEdit`: null when it is empty or invalid. */
export function useObservedNumberField(
  initialValue: string | null | undefined,
  rules: NumberRules,
  onEdit: (value: string | null) => void,
): NumberField {
  const { numberFormat } = useSettings();
  const field = useNumberField(initialValue, rules);
  const setText = (text: string) => {
    const result = validateNumberInput(text, getDecimalSeparator(numberFormat), rules);
    field.setText(text);
    onEdit(result.status === 'ok' ? result.value : null);
  };
  return { ...field, setText };
}
