import { ExpressionError } from '../ExpressionError';

/** Every value must be below 1E1000. */
const MAX_EXPONENT = 999;

/** A smaller result is refused, never shown as 0. */
export const MIN_RESULT_EXPONENT = -9999;

/** An intermediate value may be far smaller, as in 1 + 0.5^100000. decimal.js ends at −9E15. */
const MIN_INTERMEDIATE_EXPONENT = -1e12;

export function assertExponentInRange(
  exponent: number,
  minExponent = MIN_INTERMEDIATE_EXPONENT,
): void {
  if (exponent > MAX_EXPONENT) {
    throw new ExpressionError('overflow');
  }
  if (exponent < minExponent) {
    throw new ExpressionError('underflow');
  }
}

/** Refuses a power before it is computed. The estimate may be off by one, so the result is checked too. */
export function assertEstimateInRange(estimatedExponent: number): void {
  assertExponentInRange(estimatedExponent - 2);
}
