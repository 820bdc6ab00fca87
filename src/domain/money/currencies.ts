import { CURRENCY_SYMBOLS } from '../cldr/currencySymbols';
import { loadCurrencyNames } from '../cldr/loadCurrencyNames';
import { MINOR_UNIT_DIGITS } from '../cldr/minorUnitDigits';
import type { Language } from '../languages/Language';

/** The active ISO 4217 currencies, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = Object.keys(MINOR_UNIT_DIGITS);

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.includes(code);
}

/** Returns the ISO 4217 minor unit, which differs from `Intl` for PKR, IDR, IQD and others. */
export function getMinorUnitDigits(currency: string): number {
  const digitCount = MINOR_UNIT_DIGITS[currency];
  if (digitCount === undefined) {
    throw new Error(`Unknown currency "${currency}"`);
  }
  return digitCount;
}

/** Returns a symbol that no other currency shares ("$", "CA$"), or else the ISO code. */
export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

export function getCurrencyName(currency: string, displayLanguage: Language): string {
  return loadCurrencyNames(displayLanguage)[currency] ?? currency;
}
