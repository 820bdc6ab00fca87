import { DEFAULT_MAX_FRACTION_DIGITS, validateNumberInput } from '../numbers/validateNumberInput';
import { calculatePercentOf } from '../percentage/percentageFormulas';
import type { QueryContext } from './QueryContext';
import { listLimitErrors, NUMBER_PATTERN } from './queryNumbers';
import type { Reading } from './QuickAnswer';
import { trimWords } from './WordMatcher';

const NUMBER = new RegExp(NUMBER_PATTERN);
const PERCENT = new RegExp(`${NUMBER_PATTERN} ?%|% ?${NUMBER_PATTERN}`);
const SIGNED = { allowsNegative: true };

/** Answers "15% of 80" in any word order, such as "80の15%" and "80'in %15'i". */
export function answerPercentage(
  query: string,
  { vocabulary, decimalSeparator }: QueryContext,
): Reading[] {
  const text = query.replace(vocabulary.percentSign.anywhere, '%').replace(/[$£¥৳฿₠-₿]/g, '');
  const percentText = PERCENT.exec(text)?.[0];
  // Unlike a space, a tab cannot join the digits on its two sides into one number.
  const remainder = text.replace(PERCENT, '\t');
  const baseText = NUMBER.exec(remainder)?.[0];
  const wordsText = remainder.replace(NUMBER, ' ').trim();
  // Without a connecting word, "80 -15%" is a subtraction.
  const isSubtraction = wordsText === '' && text.includes('-');
  const hasUnknownText = trimWords(wordsText, vocabulary.percentOf) !== '';
  if (percentText === undefined || baseText === undefined || isSubtraction || hasUnknownText) {
    return [];
  }
  const percent = validateNumberInput(percentText.replace('%', ''), decimalSeparator, SIGNED);
  if (percent.status === 'error') {
    return listLimitErrors('percent', percent.code, DEFAULT_MAX_FRACTION_DIGITS);
  }
  const base = validateNumberInput(baseText, decimalSeparator, SIGNED);
  if (base.status === 'error') {
    return listLimitErrors('percent', base.code, DEFAULT_MAX_FRACTION_DIGITS);
  }
  return [
    {
      status: 'ok',
      tool: 'percent',
      inputs: { mode: 'percentOf', percent: percent.value, base: base.value },
      result: calculatePercentOf(percent.value, base.value),
    },
  ];
}
