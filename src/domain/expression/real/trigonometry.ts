import Fraction from 'fraction.js';

import { ExpressionError } from '../ExpressionError';
import type { AngleMode } from '../syntax';
import { add, divide, fromInteger, multiply, negate, roundToInteger, subtract } from './arithmetic';
import { calculateSquareRoot } from './powers';
import type { Precision } from './Precision';
import {
  createApproximation,
  isExact,
  isNegative,
  isZero,
  ONE,
  toFunctionArgument,
  TWO,
  ZERO,
  type Real,
} from './Real';

const RIGHT_ANGLE_DEGREES = new Fraction(90n);

/** An angle as `quadrant` right angles plus `offset` right angles, with |offset| at most 1/2. */
interface ReducedAngle {
  quadrant: number;
  offset: Real;
}

export function calculatePi({ PiDecimal }: Precision): Real {
  return createApproximation(PiDecimal.acos(-1));
}

function getRightAngle(precision: Precision, angleMode: AngleMode): Real {
  if (angleMode === 'deg') {
    return RIGHT_ANGLE_DEGREES;
  }
  return divide(calculatePi(precision), TWO, precision);
}

function reduceAngle(angle: Real, precision: Precision, angleMode: AngleMode): ReducedAngle {
  const rightAngles = divide(angle, getRightAngle(precision, angleMode), precision);
  const wholeCount = roundToInteger(rightAngles);
  return {
    quadrant: (Number(wholeCount % 4n) + 4) % 4,
    offset: subtract(rightAngles, fromInteger(wholeCount, precision), precision),
  };
}

/** Arctangent does not magnify a relative error, nor do sine and cosine within 45° of zero. */
function applyFunction(name: 'sin' | 'cos' | 'atan', real: Real, precision: Precision): Real {
  if (isZero(real)) {
    return name === 'cos' ? ONE : ZERO;
  }
  const { value, errorLog, inputDigitCount } = toFunctionArgument(real, precision);
  return createApproximation(value[name](), errorLog, inputDigitCount);
}

function isUnitFraction(real: Real, denominator: bigint): real is Fraction {
  return isExact(real) && real.n === 1n && real.d === denominator;
}

function calculateReducedSine({ quadrant, offset }: ReducedAngle, precision: Precision): Real {
  const name = quadrant % 2 === 0 ? 'sin' : 'cos';
  const sine =
    name === 'sin' && isUnitFraction(offset, 3n)
      ? new Fraction(offset.s, 2n)
      : applyFunction(
          name,
          multiply(offset, getRightAngle(precision, 'rad'), precision),
          precision,
        );
  return quadrant < 2 ? sine : negate(sine);
}

function calculateReducedCosine({ quadrant, offset }: ReducedAngle, precision: Precision): Real {
  return calculateReducedSine({ quadrant: (quadrant + 1) % 4, offset }, precision);
}

export function calculateSine(angle: Real, precision: Precision, angleMode: AngleMode): Real {
  return calculateReducedSine(reduceAngle(angle, precision, angleMode), precision);
}

export function calculateCosine(angle: Real, precision: Precision, angleMode: AngleMode): Real {
  return calculateReducedCosine(reduceAngle(angle, precision, angleMode), precision);
}

export function calculateTangent(angle: Real, precision: Precision, angleMode: AngleMode): Real {
  const reducedAngle = reduceAngle(angle, precision, angleMode);
  const { quadrant, offset } = reducedAngle;
  if (isUnitFraction(offset, 2n)) {
    return new Fraction(quadrant % 2 === 0 ? offset.s : -offset.s);
  }
  const cosine = calculateReducedCosine(reducedAngle, precision);
  if (isZero(cosine)) {
    throw new ExpressionError('tangentUndefined');
  }
  return divide(calculateReducedSine(reducedAngle, precision), cosine, precision);
}

export function calculateArctangent(real: Real, precision: Precision, angleMode: AngleMode): Real {
  const radians = applyFunction('atan', real, precision);
  if (angleMode === 'rad') {
    return radians;
  }
  return multiply(
    divide(radians, getRightAngle(precision, 'rad'), precision),
    RIGHT_ANGLE_DEGREES,
    precision,
  );
}

/** Returns √(1 − x²). */
function calculateComplement(real: Real, precision: Precision): Real {
  const square = multiply(subtract(ONE, real, precision), add(ONE, real, precision), precision);
  if (isNegative(square)) {
    throw new ExpressionError('inverseTrigDomain');
  }
  return calculateSquareRoot(square, precision);
}

export function calculateArcsine(sine: Real, precision: Precision, angleMode: AngleMode): Real {
  const cosine = calculateComplement(sine, precision);
  if (isZero(cosine)) {
    return multiply(sine, getRightAngle(precision, angleMode), precision);
  }
  return calculateArctangent(divide(sine, cosine, precision), precision, angleMode);
}

/** Uses tan(θ/2) = sin θ / (1 + cos θ), which keeps its digits for a small angle. */
export function calculateArccosine(cosine: Real, precision: Precision, angleMode: AngleMode): Real {
  const sine = calculateComplement(cosine, precision);
  const divisor = add(ONE, cosine, precision);
  const halfAngle = isZero(divisor)
    ? getRightAngle(precision, angleMode)
    : calculateArctangent(divide(sine, divisor, precision), precision, angleMode);
  return multiply(TWO, halfAngle, precision);
}
