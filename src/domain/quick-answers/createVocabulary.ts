import { normalizeDigits } from '../numbers/normalizeDigits';
import { createWordMatcher, type WordMatcher } from './WordMatcher';

const CONVERSION_SYMBOLS = ['→', '->', '=>', '=', '>'];

export type WordListId =
  | 'question'
  | 'conversion'
  | 'percentSign'
  | 'percentOf'
  | 'clock'
  | 'beforeNoon'
  | 'afterNoon'
  | 'words'
  | 'roman';

/** `location` holds the words that may surround a city. `words` and `roman` name those tools. */
export type Vocabulary = Record<WordListId | 'location', WordMatcher>;

/** `getWordList` returns the comma-separated words of a list, in any languages. */
export function createVocabulary(getWordList: (listId: WordListId) => string): Vocabulary {
  const listWords = (listId: WordListId) =>
    normalizeDigits(getWordList(listId))
      .split(/[,、]/)
      .map((word) => word.trim())
      .filter(Boolean);
  const conversionWords = [...listWords('conversion'), ...CONVERSION_SYMBOLS];
  return {
    question: createWordMatcher(listWords('question')),
    conversion: createWordMatcher(conversionWords, { allowsAffixes: true }),
    percentSign: createWordMatcher(listWords('percentSign')),
    percentOf: createWordMatcher(listWords('percentOf')),
    clock: createWordMatcher(listWords('clock')),
    beforeNoon: createWordMatcher(listWords('beforeNoon')),
    afterNoon: createWordMatcher(listWords('afterNoon')),
    location: createWordMatcher([...conversionWords, ...listWords('clock')], {
      allowsAffixes: true,
    }),
    words: createWordMatcher(listWords('words')),
    roman: createWordMatcher(listWords('roman')),
  };
}
