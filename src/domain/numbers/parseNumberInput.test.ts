import * as fc from 'fast-check';

import { formatNumber } from './formatNumber';
import { getDecimalSeparator, NUMBER_FORMATS } from './NumberFormat';
import { isAmbiguousGrouping, parseNumberInput } from './parseNumberInput';

describe.each(['dot', 'comma'])('with the %s separator', (separator) => {
  test.each([
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1\u00a0234,56', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ["1'234.56", '1234.56'],
    ['1,23,456.78', '123456.78'],
    ['1.234.567', '1234567'],
    ['1,5', '1.5'],
    ['1.5', '1.5'],
    ['0,125', '0.125'],
    ['1234,567', '1234.567'],
    ['١٢٣٫٥', '123.5'],
    ['١٫٢٣٤', '1.234'],
    ['١٬٢٣٤', '1234'],
    ['۱۲۳', '123'],
    ['१२३', '123'],
    ['১২৩', '123'],
    ['๑๒๓', '123'],
    ['１２３', '123'],
    [' $1,250.75 ', '1250.75'],
    ['€ 12', '12'],
    ['12,50 €', '12.50'],
    ['Rs. 500', '500'],
    ['Rs.500/-', '500'],
    ['CHF 20.–', '20'],
    ['20,- €', '20'],
    ['GH¢50', '50'],
    ['$.50', '0.50'],
    ['-$5', '-5'],
    ['$-5', '-5'],
    ['12 usd', '12'],
    ['15%', '15'],
    ['%15', '15'],
    ['−4', '-4'],
    ['\u200f-4\u200e', '-4'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['-0.00', '0.00'],
    ['12\n', '12'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseNumberInput(text, separator)).toEqual({ status: 'ok', value: expected });
  });

  test.each([
    ['', 'empty'],
    ['-', 'empty'],
    ['.', 'empty'],
    ['1.2.3', 'misplacedSeparator'],
    ['12 34', 'misplacedSeparator'],
    ['1,23.4', 'misplacedSeparator'],
    ['12abc34', 'unexpectedCharacter'],
    ['100\n200', 'unexpectedCharacter'],
    ['abc', 'unexpectedCharacter'],
    ['5k', 'unexpectedCharacter'],
    ['5M€', 'unexpectedCharacter'],
    ['50¢', 'unexpectedCharacter'],
    ['2 lakh', 'unexpectedCharacter'],
    ['1/2', 'unexpectedCharacter'],
    ['5²', 'unexpectedCharacter'],
    ['--5', 'unexpectedCharacter'],
  ])('rejects %j with %s', (text, code) => {
    expect(parseNumberInput(text, separator)).toEqual({ status: 'error', code });
  });
});

test.each([
  ['1,234', 'dot', '1234'],
  ['1,234', 'comma', '1.234'],
  ['1.234', 'dot', '1.234'],
  ['1.234', 'comma', '1234'],
])('reads the ambiguous %s under %s as %s', (text, separator, expected) => {
  expect(parseNumberInput(text, separator)).toEqual({ status: 'ok', value: expected });
});

test.each([
  ['1,234', 'dot', true],
  ['1,234', 'comma', false],
  ['1,234,567', 'dot', false],
  ['1 234', 'dot', false],
])('isAmbiguousGrouping(%s, %s) is %s', (text, separator, expected) => {
  expect(isAmbiguousGrouping(text, separator)).toBe(expected);
});

test('reads back every formatted number', () => {
  const decimalString = fc.stringMatching(/^-?[1-9]\d{0,14}(\.\d{1,6})?$/);

  fc.assert(
    fc.property(decimalString, fc.constantFrom(...NUMBER_FORMATS), (value, numberFormat) => {
      const result = parseNumberInput(
        formatNumber(value, numberFormat),
        getDecimalSeparator(numberFormat),
      );

      expect(result).toEqual({ status: 'ok', value });
    }),
  );
});

test('never drops a non-zero digit from accepted text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$%kR/"), maxLength: 9 });
  const getNonZeroDigits = (text) => text.replace(/[^1-9]/g, '');

  fc.assert(
    fc.property(numericText, (text) => {
      const result = parseNumberInput(text, 'dot');
      fc.pre(result.status === 'ok');

      expect(getNonZeroDigits(result.value)).toBe(getNonZeroDigits(text));
    }),
  );
});
