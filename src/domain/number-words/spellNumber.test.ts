import fc from 'fast-check';

import { WORDS_LANGUAGES } from '../languages/Language';
import { spellNumber } from './spellNumber';

const NON_LATIN_SCRIPTS = {
  ar: 'Arabic',
  bn: 'Bengali',
  el: 'Greek',
  fa: 'Arabic',
  he: 'Hebrew',
  hi: 'Devanagari',
  ja: 'Han',
  kk: 'Cyrillic',
  ko: 'Hangul',
  ru: 'Cyrillic',
  th: 'Thai',
  uk: 'Cyrillic',
  ur: 'Arabic',
  'zh-Hans': 'Han',
  'zh-Hant': 'Han',
};

/** Most digits are 0, 1 or 2, which are the ones that languages omit or inflect. */
const digit = fc.constantFrom(...'00000000001111223456789');
const integer = fc
  .array(digit, { minLength: 1, maxLength: 15, size: 'max' })
  .map((digits) => String(BigInt(digits.join(''))));

const SAMPLE_VALUES = new Set([
  ...Array.from({ length: 2200 }, (_, index) => String(index)),
  ...Array.from({ length: 2200 }, (_, index) => String(index / 100)),
  ...fc.sample(integer, 5000),
  ...fc.sample(integer, 100).map((digits) => `-${digits}.5`),
]);

function findCollisions(language) {
  const valuesBySpelling = new Map();
  for (const value of SAMPLE_VALUES) {
    const spelling = spellNumber(value, language);
    valuesBySpelling.set(spelling, [...(valuesBySpelling.get(spelling) ?? []), value]);
  }
  return [...valuesBySpelling.values()].filter((values) => values.length > 1);
}

test('spells the largest value exactly', () => {
  expect(spellNumber('999999999999999.99', 'en')).toBe(
    'nine hundred ninety-nine trillion nine hundred ninety-nine billion ' +
      'nine hundred ninety-nine million nine hundred ninety-nine thousand ' +
      'nine hundred ninety-nine point nine nine',
  );
});

test.each([
  ['keeps the sign of a value above −1', '-0.50', 'en', 'minus zero point five zero'],
  ['drops the sign of zero', '-0.00', 'en', 'zero'],
  ['keeps a leading zero among decimal digits', '0.03', 'en', 'zero point zero three'],
  ['keeps a leading zero before a decimal number', '0.03', 'fr', 'zéro virgule zéro trois'],
  ['reads the decimals as written', '1.50', 'fr', 'un virgule cinquante'],
  ['omits decimals that are all zero', '100.00', 'en', 'one hundred'],
  ['ignores zeros beyond two decimals', '1.2500', 'en', 'one point two five'],
])('%s', (_name, value, language, expected) => {
  expect(spellNumber(value, language)).toBe(expected);
});

test.each([
  ['16 integer digits', '1000000000000000', 'more than 15 integer digits'],
  ['a third decimal', '1.005', 'more than 2 fraction digits'],
  ['an exponent', '1e3', 'not a plain decimal string'],
])('throws for %s', (_name, value, expectedMessage) => {
  expect(() => spellNumber(value, 'en')).toThrow(expectedMessage);
});

describe.each(WORDS_LANGUAGES)('%s', (language) => {
  test('distinct numbers never share a spelling', () => {
    expect(findCollisions(language)).toEqual([]);
  });

  test('a spelling has only letters of its own script, with single separators', () => {
    const word = `[\\p{Script_Extensions=${NON_LATIN_SCRIPTS[language] ?? 'Latin'}}ʼ]+`;
    const spelling = new RegExp(`^(?!.*\\p{Nd})${word}((, | |-)${word})*$`, 'u');

    fc.assert(
      fc.property(integer, fc.constantFrom('', '.5', '.03'), (digits, decimals) =>
        spelling.test(spellNumber(digits + decimals, language)),
      ),
    );
  });
});
