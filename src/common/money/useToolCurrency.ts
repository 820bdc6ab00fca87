import { currencySchema } from '../../domain/schemas';
import { useSettings } from '../settings/SettingsContext';
import { useRememberedChoice } from '../settings/useRememberedChoice';

/** Null stands for the default currency, so that the tool follows a later change in Settings. */
const storedCurrencySchema = currencySchema.or('null');

/** Holds a tool's currency, which is remembered under the preference `key`. */
export function useToolCurrency(
  key: string,
  restoredCurrency: string | undefined,
): [string, (currency: string) => void] {
  const { defaultCurrency } = useSettings();
  const [currency, setCurrency] = useRememberedChoice(
    { key, schema: storedCurrencySchema, defaultValue: null },
    restoredCurrency,
  );
  return [
    currency ?? defaultCurrency,
    (nextCurrency) => setCurrency(nextCurrency === defaultCurrency ? null : nextCurrency),
  ];
}
