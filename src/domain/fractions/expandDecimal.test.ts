import fc from 'fast-check';
import Fraction from 'fraction.js';

import { expandDecimal } from './expandDecimal';

test.each([
  ['an integer', -4n, 1n, '-4', 0],
  ['a terminating decimal', 3n, 8n, '0.375', 0],
  ['a period after a fixed digit', 5n, 6n, '0.83', 1],
  ['a negative value above −1', -1n, 7n, '-0.142857', 6],
  ['a period of 18 digits', 1n, 19n, '0.052631578947368421', 18],
])('expands %s exactly', (_name, numerator, denominator, value, periodLength) => {
  expect(expandDecimal({ numerator, denominator })).toEqual({ value, isExact: true, periodLength });
});

test.each([
  ['a period of 96 digits', 1n, 97n, '0.0103092783505155'],
  ['a large value to two decimals', 10n ** 20n, 97n, '1030927835051546391.75'],
  ['a tiny value with an exponent', 1n, 97n * 10n ** 12n, '1.03092783505155e-14'],
])('rounds %s', (_name, numerator, denominator, value) => {
  expect(expandDecimal({ numerator, denominator })).toEqual({
    value,
    isExact: false,
    periodLength: 0,
  });
});

test('an exact expansion reads back as its fraction', () => {
  fc.assert(
    fc.property(
      fc.bigInt(-(10n ** 15n), 10n ** 15n),
      fc.bigInt(1n, 22n),
      (numerator, denominator) => {
        const { value, periodLength } = expandDecimal({ numerator, denominator });
        const text =
          periodLength === 0
            ? value
            : `${value.slice(0, -periodLength)}(${value.slice(-periodLength)})`;

        return new Fraction(text).equals(new Fraction(numerator, denominator));
      },
    ),
  );
});
