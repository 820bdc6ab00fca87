import Fraction from 'fraction.js';

import type { Decimal } from '../../numbers/Decimal';
import { ExpressionError } from '../ExpressionError';
import type { Precision } from './Precision';

/** A non-zero number whose sign and first digits are certain. */
export interface Approximation {
  value: Decimal;
  /** log10 of the bound on the relative error: −20 means about 20 correct digits. */
  errorLog: number;
  /** The most digits, or the largest exponent, of any number that went into this one. */
  inputDigitCount: number;
}

/** A number is an exact fraction for as long as possible. Zero is always exact. */
export type Real = Fraction | Approximation;

export const ZERO = new Fraction(0n);
export const ONE = new Fraction(1n);
export const TWO = new Fraction(2n);

/** Beyond this, reducing a fraction costs more than a decimal with an error bound. */
export const MAX_EXACT_DIGITS = 300;
const MAX_EXACT_INTEGER = BigInt('9'.repeat(MAX_EXACT_DIGITS));

/** The first-order error bounds used here hold only while the relative error is this small. */
export const MAX_ERROR_LOG = -4;

export function isExact(real: Real): real is Fraction {
  return real instanceof Fraction;
}

export function isZero(real: Real): boolean {
  return isExact(real) && real.n === 0n;
}

export function isNegative(real: Real): boolean {
  return isExact(real) ? real.s < 0n : real.value.isNegative();
}

/** Returns log10 |value|, also for a value outside the range of a JavaScript number. */
export function getMagnitudeLog(value: Decimal): number {
  return value.e + Math.log10(Math.abs(Number(value.toExponential(6).split('e')[0])));
}

/** Returns log10(10^first + 10^second). */
export function addLogs(first: number, second: number): number {
  const larger = Math.max(first, second);
  return larger === -Infinity ? larger : larger + Math.log10(1 + 10 ** -Math.abs(first - second));
}

/**
 * Wraps the result of a decimal.js operation. `inheritedErrorLog` is the relative error that its
 * operands cause; the rounding error of `value`'s own constructor is added here.
 */
export function createApproximation(
  value: Decimal,
  inheritedErrorLog = -Infinity,
  inputDigitCount = 0,
): Approximation {
  const roundingErrorLog = 1 - (value.constructor as typeof Decimal).precision;
  const errorLog = addLogs(inheritedErrorLog, roundingErrorLog);
  if (errorLog > MAX_ERROR_LOG) {
    throw new ExpressionError('insufficientPrecision');
  }
  return { value, errorLog, inputDigitCount: Math.max(inputDigitCount, Math.abs(value.e)) };
}

export function countDigits({ n, d }: Fraction): number {
  return (n > d ? n : d).toString().length;
}

export function toApproximation(real: Real, { ArithmeticDecimal }: Precision): Approximation {
  if (!isExact(real)) {
    return real;
  }
  const value = ArithmeticDecimal.div((real.s * real.n).toString(), real.d.toString());
  return createApproximation(value, -Infinity, countDigits(real));
}

/** Rounds `real` to the precision at which series are evaluated. */
export function toFunctionArgument(real: Real, precision: Precision): Approximation {
  const { value, errorLog, inputDigitCount } = toApproximation(real, precision);
  return createApproximation(
    new precision.FunctionDecimal(value).toSignificantDigits(),
    errorLog,
    inputDigitCount,
  );
}

/** Returns `fraction`, or its approximation when it has more than `MAX_EXACT_DIGITS` digits. */
export function limitFraction(fraction: Fraction, precision: Precision): Real {
  const isSmall = fraction.n <= MAX_EXACT_INTEGER && fraction.d <= MAX_EXACT_INTEGER;
  return isSmall ? fraction : toApproximation(fraction, precision);
}

/** Converts a decimal string without an exponent. */
export function parseFraction(decimalString: string): Fraction {
  const pointIndex = decimalString.indexOf('.');
  const decimalCount = pointIndex === -1 ? 0 : decimalString.length - pointIndex - 1;
  return new Fraction(
    BigInt(decimalString.replace('.', '')),
    BigInt(`1${'0'.repeat(decimalCount)}`),
  );
}
