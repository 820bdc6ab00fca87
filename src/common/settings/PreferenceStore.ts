import { createContext } from 'react';

/** The preferences read at start-up, so that a screen has them in its first render. */
export interface PreferenceStore {
  getValue: (key: string) => unknown;
  setValue: (key: string, value: unknown) => void;
  subscribe: (listener: () => void) => () => void;
}

export const PreferenceStoreContext = createContext<PreferenceStore | null>(null);

export function createPreferenceStore(values: Map<string, unknown>): PreferenceStore {
  const listeners = new Set<() => void>();
  return {
    getValue: (key) => values.get(key),
    setValue(key, value) {
      values.set(key, value);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
