import { useCallback, useSyncExternalStore } from 'react';

import { writePreference } from '../../database/preferences/preferenceOperations';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { PreferenceStoreContext } from './PreferenceStore';

export interface Preference<Value> {
  /** Stored in the database, so it must not change. The form is "tool.choice". */
  key: string;
  /** An arktype type. A stored value that it does not allow is replaced by `defaultValue`. */
  schema: { infer: Value; allows: (value: unknown) => boolean };
  defaultValue: NoInfer<Value>;
}

/** Infers the value type of a preference from its schema. */
export function definePreference<Value>(preference: Preference<Value>): Preference<Value> {
  return preference;
}

/** Like `useState`, for a choice that is remembered across launches. */
export function usePreference<Value>({
  key,
  schema,
  defaultValue,
}: Preference<Value>): [Value, (value: Value) => void] {
  const store = useRequiredContext(PreferenceStoreContext, 'PreferenceStoreContext');
  const runWrite = useDatabaseWrite();
  const storedValue = useSyncExternalStore(store.subscribe, () => store.getValue(key));
  const setValue = useCallback(
    (value: Value) => {
      store.setValue(key, value);
      void runWrite((database) => writePreference(database, key, value));
    },
    [key, runWrite, store],
  );
  return [schema.allows(storedValue) ? (storedValue as Value) : defaultValue, setValue];
}
