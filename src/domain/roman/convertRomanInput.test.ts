import * as fc from 'fast-check';

import { convertRomanInput } from './convertRomanInput';

test.each([
  ['1', 'I'],
  ['49', 'XLIX'],
  ['1994', 'MCMXCIV'],
  ['3999', 'MMMCMXCIX'],
  ['1,994', 'MCMXCIV'],
  ['١٤', 'XIV'],
  ['12.0', 'XII'],
])('converts the number %s to %s', (text, numeral) => {
  expect(convertRomanInput(text, 'dot').value).toMatchObject({ direction: 'toNumeral', numeral });
});

test.each([
  ['MCMXCIV', '1994'],
  [' mmxxvii ', '2027'],
  ['Ⅻ', '12'],
  ['XİV', '14'],
])('converts the numeral %j to %s', (text, number) => {
  expect(convertRomanInput(text, 'dot').value).toMatchObject({ direction: 'toNumber', number });
});

test.each([
  ['  ', 'empty'],
  ['0', 'outOfRange'],
  ['4000', 'outOfRange'],
  ['1.5', 'outOfRange'],
  ['-3', 'outOfRange'],
  ['IIII', 'invalidNumeral'],
  ['IC', 'invalidNumeral'],
  ['MMMM', 'invalidNumeral'],
  ['X1', 'invalidNumeral'],
])('rejects %j with %s', (text, code) => {
  expect(convertRomanInput(text, 'dot')).toEqual({ status: 'error', code });
});

test('lists the value of each part', () => {
  expect(convertRomanInput('1994', 'dot').value.parts).toEqual([
    { symbol: 'M', value: 1000 },
    { symbol: 'CM', value: 900 },
    { symbol: 'XC', value: 90 },
    { symbol: 'IV', value: 4 },
  ]);
});

test('round-trips every number from 1 to 3999', () => {
  const numbers = Array.from({ length: 3999 }, (_, index) => String(index + 1));

  const numerals = numbers.map((number) => convertRomanInput(number, 'dot').value.numeral);

  expect(numerals.map((numeral) => convertRomanInput(numeral, 'dot').value.number)).toEqual(
    numbers,
  );
});

test('accepts only the standard spelling of a number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[IVXLCDM]{1,4}$/), (text) => {
      const result = convertRomanInput(text, 'dot');
      fc.pre(result.status === 'ok');

      expect(result.value.numeral).toBe(text);
    }),
  );
});
