import { TRAILING_SYMBOL_LANGUAGES } from '../cldr/trailingSymbolLanguages';
import type { Language } from '../languages/Language';
import { formatNumber, MINUS_SIGN } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/NumberFormat';
import { getCurrencySymbol } from './currencies';
import { toMoneyString } from './roundMoney';

const NO_BREAK_SPACE = '\u00a0';

export interface MoneyFormat {
  numberFormat: NumberFormat;
  /** Decides whether the symbol precedes or follows the digits. */
  language: Language;
}

/** Formats `amount` with a currency symbol and exactly the decimals that it has. */
export function formatUnroundedMoney(
  amount: string,
  currency: string,
  { numberFormat, language }: MoneyFormat,
): string {
  const sign = amount.startsWith('-') ? MINUS_SIGN : '';
  const digits = formatNumber(amount.replace(/^-/, ''), numberFormat);
  const symbol = getCurrencySymbol(currency);
  if (TRAILING_SYMBOL_LANGUAGES.includes(language)) {
    return sign + digits + NO_BREAK_SPACE + symbol;
  }
  return sign + symbol + (symbol === currency ? NO_BREAK_SPACE : '') + digits;
}

/** Formats `amount` with a currency symbol, rounded to the minor unit. */
export function formatMoney(amount: string, currency: string, format: MoneyFormat): string {
  return formatUnroundedMoney(toMoneyString(amount, currency), currency, format);
}
