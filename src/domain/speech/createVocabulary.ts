import { SCALE_WORDS } from '../cldr/scaleWords';
import { ENGLISH_VOCABULARY } from './englishVocabulary';
import { GRAMMAR_VOCABULARY } from './grammarVocabulary';
import type { SpeechLocale } from './SpeechLocale';
import type { VocabularyEntry } from './SpeechToken';

/** A transcript ends an exclamation with "!", so only the word "factorial" is the operator. */
const SYMBOLS: readonly VocabularyEntry[] = [
  ['operator', '+', '+'],
  ['minus', '-'],
  ['operator', '×, x, *, ·', '×'],
  ['operator', '÷, /', '÷'],
  ['operator', '^', '^'],
  ['percent', '%'],
  ['function', '√', '√'],
  ['constant', 'π, pi', 'π'],
  ['openParenthesis', '('],
  ['closeParenthesis', ')'],
  ['filler', '='],
  ['unsupported', '½, ⅓, ⅔, ¼, ¾'],
];

/** English words are not read in another language, where "billion" or "cent" has another value. */
export function createVocabulary(locale?: SpeechLocale): VocabularyEntry[] {
  if (locale === undefined) {
    return [...SYMBOLS, ...ENGLISH_VOCABULARY];
  }
  const { language, getOperatorWords } = locale;
  const scaleWords = Object.entries(SCALE_WORDS[language] ?? {});
  return [
    ...SYMBOLS,
    ['filler', getOperatorWords('equals')],
    ['of', getOperatorWords('of')],
    ['operator', getOperatorWords('add'), '+'],
    ['minus', getOperatorWords('subtract')],
    ['operator', getOperatorWords('multiply'), '×'],
    ['operator', getOperatorWords('divide'), '÷'],
    ['operator', getOperatorWords('power'), '^'],
    ['function', getOperatorWords('squareRoot'), '√'],
    ['percent', getOperatorWords('percent')],
    ...scaleWords.map(([value, words]) => ['scale', words, value] as const),
    ...(GRAMMAR_VOCABULARY[language] ?? []),
  ];
}
