import { convertToToken, PHRASES } from './createLanguageModel';

/** Words that the CMU dictionary lacks, in its format. */
const MISSING_WORDS = [
  'cosine K OW S AY N',
  'crore K R AO R',
  'crores K R AO R Z',
  'factorial F AE K T AO R IY AH L',
  'lakh L AA K',
  'lakh L AE K',
  'lakhs L AA K S',
  'lakhs L AE K S',
  'paise P AY S EY',
];

/** Widespread accents: a flapped "t", a silent "r", an unvoiced "z" and substitutes for "th". */
const ACCENT_VARIANTS = [
  'eighty EY D IY',
  'forty F AO R D IY',
  'ninety N AY N D IY',
  'seventy S EH V AH N D IY',
  'forty F AO T IY',
  'four F AO',
  'fourteen F AO T IY N',
  'zero S IH R OW',
  'zero S IY R OW',
  'three F R IY',
  'three S R IY',
  'three T R IY',
];

function readPronunciations(entries: string[]): Map<string, string[]> {
  const words = PHRASES.flatMap((phrase) => phrase.split(' '));
  const pronunciations = new Map<string, string[]>(words.map((word) => [word, []]));
  for (const entry of entries) {
    const [, word = '', phones = ''] = /^([^ (]+)\S* (.+)/.exec(entry) ?? [];
    pronunciations.get(word)?.push(phones);
  }
  return pronunciations;
}

/** Returns a dictionary with every pronunciation of each phrase of the grammar. */
export function createDictionary(cmuDictionary: string): string {
  const pronunciations = readPronunciations([
    ...cmuDictionary.split('\n'),
    ...MISSING_WORDS,
    ...ACCENT_VARIANTS,
  ]);
  const appendWord = (prefixes: string[], word: string) =>
    prefixes.flatMap((prefix) =>
      (pronunciations.get(word) ?? []).map((phones) => `${prefix} ${phones}`),
    );

  return PHRASES.flatMap((phrase) =>
    phrase
      .split(' ')
      .reduce(appendWord, [''])
      .map(
        (phones, index) =>
          `${convertToToken(phrase)}${index === 0 ? '' : `(${index + 1})`}${phones}\n`,
      ),
  ).join('');
}
