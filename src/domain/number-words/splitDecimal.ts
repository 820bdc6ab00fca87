import { MAX_INTEGER_DIGITS } from '../numbers/validateNumberInput';

interface DecimalParts {
  /** False for a negative zero. */
  isNegative: boolean;
  integer: bigint;
  /** As written, cut to `maxFractionDigits`. Empty when every digit is zero. */
  fractionDigits: string;
}

const PLAIN_DECIMAL = /^-?\d+(\.\d+)?$/;
const MAX_INTEGER = BigInt('9'.repeat(MAX_INTEGER_DIGITS));

function isZero(digits: string): boolean {
  return digits === '' || BigInt(digits) === 0n;
}

/** Splits a decimal string without an exponent. Throws rather than drop a non-zero digit. */
export function splitDecimal(value: string, maxFractionDigits: number): DecimalParts {
  if (!PLAIN_DECIMAL.test(value)) {
    throw new Error(`value "${value}" is not a plain decimal string`);
  }
  const hasMinus = value[0] === '-';
  const pointIndex = value.indexOf('.');
  const integer = BigInt(value.slice(hasMinus ? 1 : 0, pointIndex === -1 ? undefined : pointIndex));
  if (integer > MAX_INTEGER) {
    throw new RangeError(`value "${value}" has more than ${MAX_INTEGER_DIGITS} integer digits`);
  }
  const decimals = pointIndex === -1 ? '' : value.slice(pointIndex + 1);
  if (isZero(decimals)) {
    return { isNegative: hasMinus && integer > 0n, integer, fractionDigits: '' };
  }
  if (!isZero(decimals.slice(maxFractionDigits))) {
    throw new RangeError(`value "${value}" has more than ${maxFractionDigits} fraction digits`);
  }
  return { isNegative: hasMinus, integer, fractionDigits: decimals.slice(0, maxFractionDigits) };
}
