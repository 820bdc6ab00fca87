import Fraction from 'fraction.js';

import { ExpressionError } from '../ExpressionError';
import { divide, fromInteger, multiply, negate, subtract, toInteger } from './arithmetic';
import { assertEstimateInRange } from './magnitudeLimits';
import type { Precision } from './Precision';
import {
  countDigits,
  createApproximation,
  getMagnitudeLog,
  isExact,
  isNegative,
  isZero,
  MAX_EXACT_DIGITS,
  ONE,
  toApproximation,
  toFunctionArgument,
  ZERO,
  type Real,
} from './Real';

const TEN = new Fraction(10n);

/** Larger integer exponents go through the logarithm instead of repeated squaring. */
const MAX_SQUARING_EXPONENT = 10_000n;

/** 450! is above 1E1000. */
const MAX_FACTORIAL_OPERAND = 449n;

function findIntegerRoot(square: bigint): bigint | null {
  const root = BigInt(Math.round(Math.sqrt(Number(square))));
  return root * root === square ? root : null;
}

function findExactRoot({ n, d }: Fraction): Fraction | null {
  const numerator = findIntegerRoot(n);
  const denominator = findIntegerRoot(d);
  return numerator === null || denominator === null ? null : new Fraction(numerator, denominator);
}

export function calculateSquareRoot(real: Real, precision: Precision): Real {
  if (isNegative(real)) {
    throw new ExpressionError('negativeRoot');
  }
  const exactRoot = isExact(real) ? findExactRoot(real) : null;
  if (exactRoot !== null) {
    return exactRoot;
  }
  const { value, errorLog, inputDigitCount } = toApproximation(real, precision);
  return createApproximation(precision.ArithmeticDecimal.sqrt(value), errorLog, inputDigitCount);
}

export function calculateNaturalLog(real: Real, precision: Precision): Real {
  if (isZero(real) || isNegative(real)) {
    throw new ExpressionError('logarithmDomain');
  }
  if (isZero(subtract(real, ONE, precision))) {
    return ZERO;
  }
  const { value, errorLog, inputDigitCount } = toFunctionArgument(real, precision);
  const logarithm = value.ln();
  // The relative error of the argument is the absolute error of its logarithm.
  return createApproximation(logarithm, errorLog - getMagnitudeLog(logarithm), inputDigitCount);
}

export function calculateCommonLog(real: Real, precision: Precision): Real {
  return divide(
    calculateNaturalLog(real, precision),
    calculateNaturalLog(TEN, precision),
    precision,
  );
}

export function calculateExponential(real: Real, precision: Precision): Real {
  if (isZero(real)) {
    return ONE;
  }
  const { value, errorLog, inputDigitCount } = toFunctionArgument(real, precision);
  assertEstimateInRange(value.toNumber() * Math.LOG10E);
  // The absolute error of the argument is the relative error of its exponential.
  return createApproximation(value.exp(), errorLog + getMagnitudeLog(value), inputDigitCount);
}

function raiseToInteger(base: Real, exponent: number, precision: Precision): Real {
  if (isExact(base) && countDigits(base) * Math.abs(exponent) <= MAX_EXACT_DIGITS) {
    return base.pow(exponent);
  }
  const { value, errorLog, inputDigitCount } = toApproximation(base, precision);
  assertEstimateInRange(getMagnitudeLog(value) * exponent);
  const power = precision.ArithmeticDecimal.pow(value, exponent);
  return createApproximation(power, errorLog + Math.log10(Math.abs(exponent)), inputDigitCount);
}

function raisePositiveBase(base: Real, exponent: Real, precision: Precision): Real {
  if (isExact(exponent) && exponent.d === 1n && exponent.n <= MAX_SQUARING_EXPONENT) {
    return raiseToInteger(base, Number(exponent.s * exponent.n), precision);
  }
  return calculateExponential(
    multiply(exponent, calculateNaturalLog(base, precision), precision),
    precision,
  );
}

/** A negative base has a real power only when the exponent is a fraction with an odd denominator. */
function raiseNegativeBase(base: Real, exponent: Real, precision: Precision): Real {
  const hasOddDenominator = isExact(exponent) && exponent.d % 2n === 1n;
  const numerator = hasOddDenominator ? exponent.n : toInteger(exponent, precision);
  if (numerator === null) {
    throw new ExpressionError('negativeRoot');
  }
  const magnitude = raisePositiveBase(negate(base), exponent, precision);
  return numerator % 2n === 0n ? magnitude : negate(magnitude);
}

export function raiseToPower(base: Real, exponent: Real, precision: Precision): Real {
  if (!isZero(base)) {
    return isNegative(base)
      ? raiseNegativeBase(base, exponent, precision)
      : raisePositiveBase(base, exponent, precision);
  }
  if (isZero(exponent) || isNegative(exponent)) {
    throw new ExpressionError(isZero(exponent) ? 'zeroToZero' : 'divisionByZero');
  }
  return ZERO;
}

export function calculateFactorial(real: Real, precision: Precision): Real {
  const operand = isNegative(real) ? null : toInteger(real, precision);
  if (operand === null) {
    throw new ExpressionError('factorialDomain');
  }
  if (operand > MAX_FACTORIAL_OPERAND) {
    throw new ExpressionError('overflow');
  }
  let product = 1n;
  for (let factor = 2n; factor <= operand; factor += 1n) {
    product *= factor;
  }
  return fromInteger(product, precision);
}
