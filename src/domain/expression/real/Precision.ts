import { Decimal } from '../../numbers/Decimal';

/** decimal.js stores this many digits of π, which is enough to reduce any angle below 1E1000. */
const MAX_PI_DIGITS = 1025;

/** A series takes seconds beyond this, while + − × ÷ stay fast. */
const MAX_FUNCTION_DIGITS = 400;

/** The decimal.js constructors of one evaluation pass. */
export interface Precision {
  ArithmeticDecimal: typeof Decimal;
  FunctionDecimal: typeof Decimal;
  PiDecimal: typeof Decimal;
}

function createPrecision(digitCount: number): Precision {
  return {
    ArithmeticDecimal: Decimal.clone({ precision: digitCount }),
    FunctionDecimal: Decimal.clone({ precision: Math.min(digitCount, MAX_FUNCTION_DIGITS) }),
    PiDecimal: Decimal.clone({ precision: Math.min(digitCount, MAX_PI_DIGITS) }),
  };
}

/** An expression is evaluated at each in turn, until its 15 digits are certain. */
export const PRECISIONS = [24, 50, 130, 400, 3200].map(createPrecision);
