import type { NumberRules } from '../../domain/numbers/validateNumberInput';
import { decimalSchema } from '../../domain/schemas';
import { usePreference } from '../settings/usePreference';
import type { NumberField } from './useNumberField';
import { useObservedNumberField } from './useObservedNumberField';

const storedValueSchema = decimalSchema.or('null');

/** A number field that starts as `restoredValue`, or else as the value last typed under `key`. */
export function useRememberedNumberField(
  key: string,
  restoredValue: string | undefined,
  rules: NumberRules,
): NumberField {
  const [rememberedValue, rememberValue] = usePreference({
    key,
    schema: storedValueSchema,
    defaultValue: null,
  });
  return useObservedNumberField(restoredValue ?? rememberedValue, rules, rememberValue);
}
