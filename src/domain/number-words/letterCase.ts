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

/** In Turkish and Azerbaijani the capital of "i" is "İ". */
export function toTurkicUpperCase(text: string): string {
  return text.replace(/i/g, 'İ').toUpperCase();
}

/** For the languages whose CLDR currency names are capitalized as list entries. */
export function decapitalizeName(name: string): string {
  return name.replace(/^[A-Z](?![A-Z])/, (initial) => initial.toLowerCase());
}
