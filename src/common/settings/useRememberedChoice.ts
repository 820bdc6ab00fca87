import { useState } from 'react';

import { usePreference, type Preference } from './usePreference';

/**
 * Holds one screen's choice. It starts as `restoredValue`, from a history entry, or else as the
 * remembered value. Only a change by the user is remembered.
 */
export function useRememberedChoice<Value>(
  preference: Preference<Value>,
  restoredValue: NoInfer<Value> | undefined,
): [Value, (value: Value) => void] {
  const [rememberedValue, rememberValue] = usePreference(preference);
  const [value, setValue] = useState(restoredValue ?? rememberedValue);
  const changeValue = (nextValue: Value) => {
    setValue(nextValue);
    rememberValue(nextValue);
  };
  return [value, changeValue];
}
