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

/** Rounds half up to 15 significant digits, and throws when one of them is uncertain. */
export function roundResult(real: Real, precision: Precision): string {
  const rounded = isExact(real)
    ? ResultDecimal.div((real.s * real.n).toString(), real.d.toString())
    : roundApproximation(real, precision);
  return rounded.toString();
}
