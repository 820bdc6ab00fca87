import { type } from 'arktype';

import { usePreference } from './usePreference';

const MAX_RECENT_COUNT = 5;
const recentValuesSchema = type('string[]');

/** Returns a picker's recent choices, newest first, and a function that records one. */
export function useRecentValues(preferenceKey: string): [string[], (value: string) => void] {
  const [recentValues, setRecentValues] = usePreference({
    key: preferenceKey,
    schema: recentValuesSchema,
    defaultValue: [],
  });
  const addRecentValue = (value: string) =>
    setRecentValues([...new Set([value, ...recentValues])].slice(0, MAX_RECENT_COUNT));
  return [recentValues, addRecentValue];
}
