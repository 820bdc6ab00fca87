import type { Decimal } from '../numbers/Decimal';

const SHORT_DIGIT_COUNT = 6;
const FULL_DIGIT_COUNT = 10;
const MIN_PLAIN_EXPONENT = -6;
const MAX_PLAIN_EXPONENT = 14;

/** Beyond ten integer digits a value is plain only when its trailing zeros are exact. */
function needsExponent(value: Decimal): boolean {
  if (value.e < MIN_PLAIN_EXPONENT || value.e > MAX_PLAIN_EXPONENT) {
    return true;
  }
  return value.e >= FULL_DIGIT_COUNT && value.round().precision() > FULL_DIGIT_COUNT;
}

/** Returns a decimal string of at most ten significant digits: "14.50377377", "9.460730473e+15". */
export function roundToTenDigits(value: Decimal): string {
  const rounded = value.toSignificantDigits(FULL_DIGIT_COUNT);
  return needsExponent(value) ? rounded.toExponential() : rounded.toFixed();
}

/** Like `roundToTenDigits` with six digits, but keeps every integer digit: "14.5038", "1609344". */
export function roundToSixDigits(value: Decimal): string {
  if (needsExponent(value)) {
    return value.toSignificantDigits(SHORT_DIGIT_COUNT).toExponential();
  }
  const integerDigitCount = value.e + 1;
  return value.toSignificantDigits(Math.max(SHORT_DIGIT_COUNT, integerDigitCount)).toFixed();
}
