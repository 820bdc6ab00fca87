import { normalizeDigits } from '../numbers/normalizeDigits';
import type { DecimalSeparator } from '../numbers/NumberFormat';
import { parseNumberInput } from '../numbers/parseNumberInput';
import { removeCurrencyMarks } from '../numbers/removeCurrencyMarks';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { createVocabulary } from './createVocabulary';
import type { SpeechLocale } from './SpeechLocale';
import type { SpeechToken, VocabularyEntry } from './SpeechToken';

/** About twice what a fast speaker says in 15 seconds. */
const MAX_TRANSCRIPT_LENGTH = 600;

const SPACE_GROUPED_NUMERAL = /\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)?/;
/**
 * Engines write "a half" as "1/2" and "two and a half" as "2 1/2". Before "%", only a mixed number
 * or two single digits are a fraction: "1/2%" is half a percent, while "900/10%" is a division.
 */
const FRACTION = /(?<!\/)(?:\d+ \d+\/\d+|\d\/\d|\d+\/\d+(?! ?%))(?![.,]?\d)/;
const NUMERAL = /\.?\d+(?:[.,:'٫٬]\d+)*/;

/** Symbols, and the Thai, Japanese, Chinese and Korean scripts, which join words without spaces. */
const STANDALONE_CHARACTERS =
  '!-&(-/:-@^¡-¿×÷√π؟“”„…₠-⃀\u0e00-\u0e7f\u3001-\u9fff\uac00-\ud7af\uff01-\uff20';
const WORD = new RegExp(
  `${SPACE_GROUPED_NUMERAL.source}|${FRACTION.source}|${NUMERAL.source}|[^\\s\\d${STANDALONE_CHARACTERS}]+|\\S`,
  'g',
);
const HYPHEN_BETWEEN_LETTERS = /([a-z])-(?=[a-z])/gi;
/** Hebrew joins its prefixes to digits with a hyphen or maqaf, which is not a minus sign. */
const HYPHEN_AFTER_HEBREW_PREFIX = /((?:^|[^א-ת])[בהוכלמש]{1,3})[-\u05be]/g;
const PUNCTUATION = /^[.,;!?"¡¿؟“”„«»…、！？।۔]$/;

/** "ALL" and "TRY" are currency codes, while "all" and "Try" are ordinary words. */
const THREE_LETTER_WORD = /^[A-Za-z][a-z]{2}$/;

interface Phrase extends Omit<SpeechToken, 'text'> {
  keys: string[];
}

function splitWords(text: string): string[] {
  return (
    normalizeDigits(text)
      .replace(HYPHEN_BETWEEN_LETTERS, '$1 ')
      .replace(HYPHEN_AFTER_HEBREW_PREFIX, '$1 ')
      .match(WORD) ?? []
  );
}

function listPhrasesLongestFirst(vocabulary: VocabularyEntry[]): Phrase[] {
  return vocabulary
    .flatMap(([type, phrases, value = '']) =>
      phrases
        .split(/[,،、，]/)
        .map((phrase) => ({ type, value, keys: splitWords(phrase).map(normalizeSearchText) })),
    )
    .filter(({ keys }) => keys.length > 0)
    .sort((first, second) => second.keys.length - first.keys.length);
}

/** Classifies a word that the vocabulary does not list. */
function classifyWord(text: string, decimalSeparator: DecimalSeparator): SpeechToken {
  if (FRACTION.test(text)) {
    return { type: 'fraction', value: `(${text.replace(' ', '+').replace('/', '÷')})`, text };
  }
  if (/\d/.test(text)) {
    const numeral = parseNumberInput(text, decimalSeparator);
    if (numeral.status === 'error') {
      return { type: 'unsupported', value: '', text };
    }
    // Leading zeros are kept, because they count in "1 point 05".
    return numeral.value.includes('.')
      ? { type: 'decimal', value: numeral.value, text }
      : { type: 'digits', value: text.replace(/\D/g, ''), text };
  }
  if (PUNCTUATION.test(text)) {
    return { type: 'punctuation', value: '', text };
  }
  const isCurrencyMark = !THREE_LETTER_WORD.test(text) && removeCurrencyMarks(`1 ${text}`) === '1';
  return { type: isCurrencyMark ? 'currency' : 'unknown', value: '', text };
}

/** Drops no word. A transcript longer than `MAX_TRANSCRIPT_LENGTH` has no tokens. */
export function tokenizeTranscript(transcript: string, locale?: SpeechLocale): SpeechToken[] {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    return [];
  }
  const phrases = listPhrasesLongestFirst(createVocabulary(locale));
  const words = splitWords(transcript);
  const wordKeys = words.map(normalizeSearchText);
  const tokens: SpeechToken[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const phrase = phrases.find(({ keys }) =>
      keys.every((key, offset) => key === wordKeys[wordIndex + offset]),
    );
    const wordCount = phrase?.keys.length ?? 1;
    const text = words.slice(wordIndex, wordIndex + wordCount).join(' ');
    tokens.push(
      phrase
        ? { type: phrase.type, value: phrase.value, text }
        : classifyWord(text, locale?.decimalSeparator ?? 'dot'),
    );
    wordIndex += wordCount;
  }
  return tokens;
}
