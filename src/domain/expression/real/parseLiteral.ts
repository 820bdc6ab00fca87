import { Decimal } from '../../numbers/Decimal';
import { ExpressionError } from '../ExpressionError';
import { MAX_EXACT_DIGITS, parseFraction, type Real } from './Real';

/** Converts the text of a number token, such as "12.5" or "1E-20". */
export function parseLiteral(literal: string): Real {
  if (!literal.includes('E') && literal.length <= MAX_EXACT_DIGITS) {
    return parseFraction(literal);
  }
  const value = new Decimal(literal);
  if (!value.isFinite()) {
    throw new ExpressionError('overflow');
  }
  if (value.isZero() && /^[^E]*[1-9]/.test(literal)) {
    throw new ExpressionError('underflow');
  }
  const digitCount = Math.max(value.e + 1, value.decimalPlaces(), value.precision());
  return digitCount <= MAX_EXACT_DIGITS
    ? parseFraction(value.toFixed())
    : { value, errorLog: -Infinity, inputDigitCount: digitCount };
}
