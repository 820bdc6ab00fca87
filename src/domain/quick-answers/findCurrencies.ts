import {
  CURRENCY_CODES,
  getCurrencyName,
  getCurrencySymbol,
  isCurrencyCode,
} from '../money/currencies';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { QueryContext } from './QueryContext';

/** What "dollars", "euros" and "pounds" mean, besides the user's own currency. */
const MAJOR_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** Words such as "US" and "de" occur in currency names, but name no currency. */
const SHORT_LATIN_WORD = /^[a-z]{0,3}$/;

/** Returns the currencies that a code, symbol or noun may mean, the user's own first. */
export function findCurrencies(
  mark: string,
  { defaultCurrency, language }: QueryContext,
): string[] {
  const upperCaseMark = mark.toUpperCase();
  if (isCurrencyCode(upperCaseMark)) {
    return [upperCaseMark];
  }
  const symbolOwner = CURRENCY_CODES.find((code) => getCurrencySymbol(code) === upperCaseMark);
  if (symbolOwner !== undefined) {
    // "$" is also the symbol of "CA$" at home.
    const isLocalSymbol = getCurrencySymbol(defaultCurrency).replace(/^[A-Z]+/, '') === mark;
    return isLocalSymbol ? [...new Set([defaultCurrency, symbolOwner])] : [symbolOwner];
  }
  const noun = normalizeSearchText(mark).replace(/s$/, '');
  if (SHORT_LATIN_WORD.test(noun)) {
    return [];
  }
  return [...new Set([defaultCurrency, ...MAJOR_CURRENCIES])].filter((code) => {
    const names = `${getCurrencyName(code, language)} ${getCurrencyName(code, 'en')}`;
    return normalizeSearchText(names).split(/[ -]/).includes(noun);
  });
}
