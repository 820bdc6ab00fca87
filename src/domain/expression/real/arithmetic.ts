import Fraction from 'fraction.js';

import { ExpressionError } from '../ExpressionError';
import type { Precision } from './Precision';
import {
  addLogs,
  createApproximation,
  getMagnitudeLog,
  isExact,
  isZero,
  limitFraction,
  MAX_ERROR_LOG,
  toApproximation,
  ZERO,
  type Approximation,
  type Real,
} from './Real';

/**
 * No precision can prove that √(2)^2 − 2 is zero. A sum counts as zero once this many leading
 * digits cancel. Long or extreme inputs need more, as cos(1E-60) − 1 cancels 120 and is not zero.
 */
function getRequiredCancellation(inputDigitCount: number): number {
  return 90 + 3 * inputDigitCount;
}

function addApproximations(left: Approximation, right: Approximation, precision: Precision): Real {
  const sum = precision.ArithmeticDecimal.add(left.value, right.value);
  const leftLog = getMagnitudeLog(left.value);
  const absoluteErrorLog = addLogs(
    leftLog + left.errorLog,
    getMagnitudeLog(right.value) + right.errorLog,
  );
  const inputDigitCount = Math.max(left.inputDigitCount, right.inputDigitCount);
  const errorLog = sum.isZero() ? Infinity : absoluteErrorLog - getMagnitudeLog(sum);
  const mayBeZero = errorLog >= 0;
  if (mayBeZero && leftLog - absoluteErrorLog >= getRequiredCancellation(inputDigitCount)) {
    return ZERO;
  }
  return createApproximation(sum, errorLog, inputDigitCount);
}

export function add(left: Real, right: Real, precision: Precision): Real {
  if (isExact(left) && isExact(right)) {
    return limitFraction(left.add(right), precision);
  }
  if (isZero(left) || isZero(right)) {
    return isZero(left) ? right : left;
  }
  return addApproximations(
    toApproximation(left, precision),
    toApproximation(right, precision),
    precision,
  );
}

export function negate(real: Real): Real {
  return isExact(real) ? real.neg() : { ...real, value: real.value.negated() };
}

export function subtract(left: Real, right: Real, precision: Precision): Real {
  return add(left, negate(right), precision);
}

/** In a product or quotient, the relative errors of the operands add. */
function combineFactors(
  operation: 'mul' | 'div',
  left: Real,
  right: Real,
  precision: Precision,
): Real {
  if (isExact(left) && isExact(right)) {
    return limitFraction(left[operation](right), precision);
  }
  if (isZero(left) || isZero(right)) {
    return ZERO;
  }
  const first = toApproximation(left, precision);
  const second = toApproximation(right, precision);
  return createApproximation(
    precision.ArithmeticDecimal[operation](first.value, second.value),
    addLogs(first.errorLog, second.errorLog),
    Math.max(first.inputDigitCount, second.inputDigitCount),
  );
}

export function multiply(left: Real, right: Real, precision: Precision): Real {
  return combineFactors('mul', left, right, precision);
}

export function divide(left: Real, right: Real, precision: Precision): Real {
  if (isZero(right)) {
    throw new ExpressionError('divisionByZero');
  }
  return combineFactors('div', left, right, precision);
}

export function roundToInteger(real: Real): bigint {
  if (isExact(real)) {
    const { s, n } = real.round();
    return s * n;
  }
  if (getMagnitudeLog(real.value) + real.errorLog > MAX_ERROR_LOG) {
    throw new ExpressionError('insufficientPrecision');
  }
  return BigInt(real.value.round().toFixed());
}

export function fromInteger(integer: bigint, precision: Precision): Real {
  return limitFraction(new Fraction(integer), precision);
}

/** Returns the integer that `real` equals, or null when it is not an integer. */
export function toInteger(real: Real, precision: Precision): bigint | null {
  const integer = roundToInteger(real);
  return isZero(subtract(real, fromInteger(integer, precision), precision)) ? integer : null;
}
