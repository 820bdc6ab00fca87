import * as fc from 'fast-check';
import { ToWords } from 'to-words';

import { ENGLISH_VOCABULARY } from './englishVocabulary';
import { parseSpokenNumber } from './parseSpokenNumber';

test.each([
  ['zero', '0'],
  ['Eighty-one.', '81'],
  ['one thousand two hundred and fifty point seven five', '1250.75'],
  ['one thousand, two hundred', '1200'],
  ['twelve hundred', '1200'],
  ['a hundred and five', '105'],
  ['five oh three five', '5035'],
  ['oh four four', '44'],
  ['fifty one fifty six', '5156'],
  ['twenty oh five', '2005'],
  ['three forty', '340'],
  ['one thousand two fifty', '1250'],
  ['double seven triple oh', '77000'],
  ['two lakh fifty thousand', '250000'],
  ['one lakh crore', '1000000000000'],
  ['point five', '0.5'],
  ['five point nine oh', '5.90'],
  ['three point twenty five', '3.25'],
  ['1 point 05', '1.05'],
  ['one point five million', '1500000'],
  ['two and a half million', '2500000'],
  ['half a million', '500000'],
  ['two dozen', '24'],
  ['minus forty', '-40'],
  ['minus zero', '0'],
  ['twenty dollars and five cents', '20.05'],
  ['one hundred dollars and ten cents', '100.10'],
  ['twelve pounds fifty', '12.50'],
  ['a dollar fifty', '1.50'],
  ['seventy five cents', '0.75'],
  ['75¢', '0.75'],
  ['$1,250.75', '1250.75'],
  ['-$4', '-4'],
  ['$20 and 5 cents', '20.05'],
  ['2.5 billion', '2500000000'],
  ['5k', '5000'],
  ['١٢٣', '123'],
  ['999,999,999,999,999.99', '999999999999999.99'],
  ['twelve times four', '12'],
  ['12 and 15', '12'],
  ['Oh, write a cheque for ninety please', '90'],
])('reads "%s" as %s', (transcript, expected) => {
  expect(parseSpokenNumber(transcript)).toEqual({ status: 'ok', value: expected });
});

test.each([
  ['silence', ''],
  ['no number', 'good morning'],
  ['overlapping scales', 'one hundred two hundred'],
  ['a repeated scale', 'one thousand thousand'],
  ['a point without decimals', 'five point'],
  ['decimals with a scale', 'three point one hundred five'],
  ['one digit after a currency', 'twenty dollars five'],
  ['cents that may or may not include the hundreds', 'one hundred and five cents'],
  ['a written fraction', '3/4'],
  ['a written mixed number', '2 1/2'],
  ['digits that may be a list', 'Five, oh, three, five.'],
  ['an overlong transcript', 'one '.repeat(1000)],
])('rejects %s', (_name, transcript) => {
  expect(parseSpokenNumber(transcript)).toEqual({ status: 'error', code: 'notUnderstood' });
});

test.each([
  ['two and three quarters', 'quarters'],
  ['a quarter of a million', 'quarter'],
  ['a million and a half', 'half'],
  ['five dinars and 250 fils', 'fils'],
  ['1.5m', 'm'],
  ['2½', '½'],
  ['2 and 3/4', '3/4'],
  ['1.2.3 or 4', '1.2.3'],
])('does not read a part of "%s"', (transcript, word) => {
  expect(parseSpokenNumber(transcript)).toEqual({ status: 'error', code: 'unknownWord', word });
});

describe('outside English', () => {
  const locale = {
    language: 'es',
    decimalSeparator: 'comma',
    getOperatorWords: (name) => (name === 'subtract' ? 'menos' : ''),
  };

  test.each([
    ['Son 1.250 euros.', '1250'],
    ['1 250,75 €', '1250.75'],
    ['menos 5', '-5'],
  ])('reads "%s" as %s', (transcript, expected) => {
    expect(parseSpokenNumber(transcript, locale)).toEqual({ status: 'ok', value: expected });
  });

  test('does not drop a word that may be a scale', () => {
    expect(parseSpokenNumber('2 millardos', locale)).toMatchObject({ word: 'millardos' });
  });
});

test.each(['en-US', 'en-GB', 'en-IN'])('reads what to-words spells in %s', (localeCode) => {
  const speller = new ToWords({ localeCode });
  const max = localeCode === 'en-IN' ? 999_999_999 : 999_999_999_999_999;
  fc.assert(
    fc.property(fc.integer({ min: 0, max }), (value) => {
      expect(parseSpokenNumber(speller.convert(value))).toEqual({
        status: 'ok',
        value: String(value),
      });
    }),
  );
});

test('returns a decimal string or an error for any sequence of known words', () => {
  const words = ENGLISH_VOCABULARY.map(([, phrases]) => phrases.split(',')[0]);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words)), (spokenWords) => {
      const result = parseSpokenNumber(spokenWords.join(' '));

      return result.status === 'error' || /^-?(0|[1-9]\d*)(\.\d+)?$/.test(result.value);
    }),
  );
});
