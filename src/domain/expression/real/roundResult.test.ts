import { Decimal } from 'decimal.js';
import fc from 'fast-check';
import Fraction from 'fraction.js';

import { PRECISIONS } from './Precision';
import { roundResult } from './roundResult';

const roundQuotient = (dividend, divisor) =>
  roundResult(new Fraction(dividend, divisor), PRECISIONS[0]);

test.each([
  ['keeps the zeros of an integer', 1000n, 1n, '1000'],
  [
    'rounds a negative tie away from zero',
    -1000000000000005n,
    1000000000000000n,
    '-1.00000000000001',
  ],
  ['carries into a new digit', 9999999999999995n, 100n, '100000000000000'],
])('%s', (_name, dividend, divisor, expected) => {
  expect(roundQuotient(dividend, divisor)).toBe(expected);
});

test('rounds a fraction as a 15-digit division by decimal.js does', () => {
  const ExpectedDecimal = Decimal.clone({ precision: 15, toExpPos: 15, toExpNeg: -10 });
  const digits = fc.stringMatching(/^[1-9]\d{0,19}$/);
  fc.assert(
    fc.property(fc.constantFrom('', '-'), digits, digits, (sign, dividend, divisor) => {
      expect(roundQuotient(BigInt(sign + dividend), BigInt(divisor))).toBe(
        ExpectedDecimal.div(sign + dividend, divisor).toString(),
      );
    }),
    { numRuns: 2000 },
  );
});
