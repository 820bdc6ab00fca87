import { convertRomanInput } from '../roman/convertRomanInput';
import type { QueryContext } from './QueryContext';
import { removeToolName } from './queryNames';
import type { Reading } from './QuickAnswer';

/** Excludes an amount or a percentage, whose mark `convertRomanInput` would ignore. */
const NUMBER_OR_LETTERS = /^(?:[\d., -]+|\D+)$/;

/** Answers "XIV", "1994" and "1994 in roman". */
export function answerRoman(
  query: string,
  { vocabulary, decimalSeparator }: QueryContext,
): Reading[] {
  const text = removeToolName(query, vocabulary.roman, vocabulary.conversion);
  if (!NUMBER_OR_LETTERS.test(text)) {
    return [];
  }
  const conversion = convertRomanInput(text, decimalSeparator);
  if (conversion.status === 'error') {
    const isReported = text !== query && conversion.code === 'outOfRange';
    return isReported ? [{ status: 'error', tool: 'roman', code: 'outOfRange' }] : [];
  }
  const { direction, number, numeral } = conversion.value;
  const [source, result] = direction === 'toNumeral' ? [number, numeral] : [numeral, number];
  return [{ status: 'ok', tool: 'roman', inputs: { source }, result }];
}
