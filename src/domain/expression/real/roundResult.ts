import type Fraction from 'fraction.js';

import { Decimal } from '../../numbers/Decimal';
import { ExpressionError } from '../ExpressionError';
import { subtract } from './arithmetic';
import { assertExponentInRange, MIN_RESULT_EXPONENT } from './magnitudeLimits';
import type { Precision } from './Precision';
import { getMagnitudeLog, isExact, isZero, type Approximation, type Real } from './Real';

const RESULT_DIGITS = 15;

/** Prints an exponent from 1E15 upward, where plain digits would not all be significant. */
const ResultDecimal = Decimal.clone({
  precision: RESULT_DIGITS,
  toExpPos: RESULT_DIGITS,
  toExpNeg: -10,
});

function roundApproximation(approximation: Approximation, precision: Precision): Decimal {
  const { value, errorLog } = approximation;
  assertExponentInRange(value.e, MIN_RESULT_EXPONENT);
  const absoluteError = `1e${Math.ceil(getMagnitudeLog(value) + Math.max(errorLog, -precision.ArithmeticDecimal.precision))}`;
  const lowerBound = ResultDecimal.sub(value, absoluteError);
  if (lowerBound.equals(ResultDecimal.add(value, absoluteError))) {
    return lowerBound;
  }
  // The bounds round differently at every precision when the value is exactly half way.
  const midpoint = value.toSignificantDigits(RESULT_DIGITS + 1);
  if (isZero(subtract(approximation, { ...approximation, value: midpoint }, precision))) {
    return new ResultDecimal(midpoint).toSignificantDigits();
  }
  throw new ExpressionError('insufficientPrecision');
}

/** A magnitude from 1 to 1E14, as most results have, is rounded faster without decimal.js. */
function roundFraction({ s, n, d }: Fraction): string {
  const decimalCount = RESULT_DIGITS - (n / d).toString().length;
  if (n < d || decimalCount < 1) {
    return ResultDecimal.div((s * n).toString(), d.toString()).toString();
  }
  const scaledNumerator = n * BigInt(`1${'0'.repeat(decimalCount)}`);
  const digits = (s * ((2n * scaledNumerator + d) / (2n * d))).toString();
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`.replace(/\.?0+$/, '');
}

/** Rounds half up to 15 significant digits, and throws when one of them is uncertain. */
export function roundResult(real: Real, precision: Precision): string {
  return isExact(real) ? roundFraction(real) : roundApproximation(real, precision).toString();
}
