import type { Grammar } from './Grammar';
import type { WordsStyle } from './WordsStyle';

/** "lower" keeps the capitals that spelling requires, as in "ein Euro" and "Swiss francs". */
export function applyLetterCase(words: string, style: WordsStyle, grammar: Grammar): string {
  if (style === 'lower' || grammar.isCaseless) {
    return words;
  }
  const { toUpperCase = (text) => text.toUpperCase() } = grammar;
  return style === 'upper' ? toUpperCase(words) : toUpperCase(words.charAt(0)) + words.slice(1);
}
