import { getCurrencySymbol, getMinorUnitDigits } from '../money/currencies';
import { spellAmount } from '../number-words/spellAmount';
import { MAX_SPELLED_FRACTION_DIGITS, spellNumber } from '../number-words/spellNumber';
import { validateNumberInput } from '../numbers/validateNumberInput';
import { findCurrencies } from './findCurrencies';
import type { QueryContext } from './QueryContext';
import { removeToolName } from './queryNames';
import { listLimitErrors } from './queryNumbers';
import type { Reading } from './QuickAnswer';

/** Groups: the mark before the number and the mark after it. */
const MARKED_NUMBER = /^-?([^\d.,-]*)[\d.,' ٫٬/-]+(\D*)$/;

function spellText(
  numberText: string,
  currency: string | null,
  { decimalSeparator, wordsLanguage: language }: QueryContext,
): Reading[] {
  const maxFractionDigits =
    currency === null ? MAX_SPELLED_FRACTION_DIGITS : getMinorUnitDigits(currency);
  const rules = { allowsNegative: true, maxFractionDigits };
  const number = validateNumberInput(numberText, decimalSeparator, rules);
  if (number.status === 'error') {
    return listLimitErrors('words', number.code, maxFractionDigits);
  }
  const { value } = number;
  const inputs = { value, language, currency, style: 'lower' } as const;
  const result =
    currency === null ? spellNumber(value, language) : spellAmount(value, language, currency);
  return [{ status: 'ok', tool: 'words', inputs, result }];
}

/** Answers "1250", "1250.75 usd" and "$20 in words". */
export function answerWords(query: string, context: QueryContext): Reading[] {
  const { vocabulary, findUnitIds } = context;
  const text = removeToolName(query, vocabulary.words, vocabulary.conversion);
  const [match, leadingMark = '', trailingMark = ''] = MARKED_NUMBER.exec(text) ?? [];
  if (match === undefined || !/\d/.test(text) || text.includes('%')) {
    return [];
  }
  const mark = (trailingMark || leadingMark).trim();
  if (mark === '') {
    return spellText(text, null, context);
  }
  const currencies = findCurrencies(mark, context);
  if (currencies.length > 0) {
    // In "$5 CAD" the two marks agree. "$5 EUR" asks for an exchange rate.
    const symbol = trailingMark === '' ? '' : leadingMark.trim();
    return currencies
      .filter((currency) => getCurrencySymbol(currency).endsWith(symbol))
      .flatMap((currency) => spellText(text.replace(mark, ''), currency, context));
  }
  // "Rs" names several currencies, so only the number is spelled. "ft" is a unit before a forint.
  return findUnitIds(mark).length > 0 ? [] : spellText(text, null, context);
}
