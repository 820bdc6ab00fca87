import type { DecimalSeparator } from '../../../../src/domain/numbers/NumberFormat';
import type { Numeral } from './findNumerals';

/** "5.90" and "1,250,000" are valid only with a decimal dot, and likewise for the comma. */
const DOT_EVIDENCE = /\.(?:\d{1,2}|\d{4,})$|^0\.|,\d{3}[,.]\d{3}$/;
const COMMA_EVIDENCE = /,(?:\d{1,2}|\d{4,})$|^0,|\.\d{3}[,.]\d{3}$/;

/** Currencies that are written with grouping dots and no decimals, as in "Rp 25.000". */
const CURRENCY_BEFORE = /(?:\bRp|IDR|VND|CLP|COP)[.\s]*$/i;
const CURRENCY_AFTER = /^\s?(?:[đd₫€]|VND|Ft|EUR|TL|kr|,-)(?![a-z])/i;

/** Returns the page's decimal separator, which decides how "1.250" and "1,250" are read. */
export function inferDecimalSeparator(numerals: Numeral[]): DecimalSeparator {
  const countMatches = (pattern: RegExp) =>
    numerals.filter(({ text }) => pattern.test(text)).length;
  const dotCount = countMatches(DOT_EVIDENCE);
  const commaCount = countMatches(COMMA_EVIDENCE);
  if (dotCount !== commaCount) {
    return dotCount > commaCount ? 'dot' : 'comma';
  }
  const dottedNumerals = numerals.filter(({ text }) => /\.\d{3}$/.test(text));
  const hasGroupedCurrency = dottedNumerals.some(
    ({ precedingText, followingText }) =>
      CURRENCY_BEFORE.test(precedingText) || CURRENCY_AFTER.test(followingText),
  );
  return hasGroupedCurrency ? 'comma' : 'dot';
}
