import type { WordsLanguage } from '../languages/Language';
import { applyLetterCase } from './letterCase';
import { loadGrammar } from './loadGrammar';
import { spellInteger } from './spellInteger';
import { splitDecimal } from './splitDecimal';
import type { SpellingOptions } from './WordsStyle';

export const MAX_SPELLED_FRACTION_DIGITS = 2;

/** Spells a decimal string. Throws when `value` has over 15 integer digits or over 2 decimals. */
export function spellNumber(
  value: string,
  language: WordsLanguage,
  { style = 'lower' }: SpellingOptions = {},
): string {
  const grammar = loadGrammar(language);
  const { isNegative, integer, fractionDigits } = splitDecimal(value, MAX_SPELLED_FRACTION_DIGITS);
  const magnitude =
    fractionDigits === ''
      ? spellInteger(integer, grammar)
      : grammar.spellDecimal(integer, fractionDigits, grammar);
  return applyLetterCase(isNegative ? grammar.minusPrefix + magnitude : magnitude, style, grammar);
}
