import type { WordsLanguage } from '../../src/domain/languages/Language';
import { CURRENCY_NAME_CORRECTIONS } from './currencyNameCorrections';
import { readCldrLocaleFile } from './readCldrFile';

/** Names and symbols by CLDR's key, such as "displayName-count-one". */
export type CldrCurrency = Record<string, string>;

/** Returns the currencies by code, with `CURRENCY_NAME_CORRECTIONS` applied. */
export function readCldrCurrencies(language: WordsLanguage): Record<string, CldrCurrency> {
  type Content = { numbers: { currencies: Record<string, CldrCurrency> } };
  const { numbers } = readCldrLocaleFile<Content>('cldr-numbers-full', language, 'currencies.json');
  const { currencies } = numbers;
  for (const [code, wrongText, replacement] of CURRENCY_NAME_CORRECTIONS[language] ?? []) {
    const entries = Object.entries(currencies[code] ?? {});
    if (!entries.some(([, name]) => name.includes(wrongText))) {
      throw new Error(`No "${language}" name of ${code} contains wrongText "${wrongText}"`);
    }
    currencies[code] = Object.fromEntries(
      entries.map(([key, name]) => [key, name.replace(wrongText, replacement)]),
    );
  }
  return currencies;
}
