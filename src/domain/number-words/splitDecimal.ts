import { MAX_INTEGER_DIGITS } from '../numbers/validateNumberInput';

interface DecimalParts {
  /** False for a negative zero. */
  isNegative: boolean;
  integer: bigint;
  /** As written, cut to `maxFractionDigits`. Empty when every digit is zero. */
  fractionDigits: string;
}

const PLAIN_DECIMAL = /^(-?)0*(\d+)(?:\.(\d+))?$/;
const NON_ZERO_DIGIT = /[1-9]/;

/** Splits a decimal string without an exponent. Throws rather than drop a non-zero digit. */
export function splitDecimal(value: string, maxFractionDigits: number): DecimalParts {
  const match = PLAIN_DECIMAL.exec(value);
  if (match === null) {
    throw new Error(`value "${value}" is not a plain decimal string`);
  }
  const [, sign, integerDigits = '', fractionDigits = ''] = match;
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    throw new RangeError(`value "${value}" has more than ${MAX_INTEGER_DIGITS} integer digits`);
  }
  const hasFraction = NON_ZERO_DIGIT.test(fractionDigits);
  if (hasFraction && NON_ZERO_DIGIT.test(fractionDigits.slice(maxFractionDigits))) {
    throw new RangeError(`value "${value}" has more than ${maxFractionDigits} fraction digits`);
  }
  return {
    isNegative: sign === '-' && NON_ZERO_DIGIT.test(value),
    integer: BigInt(integerDigits),
    fractionDigits: hasFraction ? fractionDigits.slice(0, maxFractionDigits) : '',
  };
}
