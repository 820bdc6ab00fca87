import type { Decimal } from './Decimal';

const MIN_FRACTION_DIGITS = 2;

export interface RoundedQuotient {
  /** A decimal string. A magnitude below 0.000001 has an exponent. */
  value: string;
  isExact: boolean;
}

/** Divides to `significantDigits`, or to more where two decimal places need more. */
export function roundQuotient(
  dividend: Decimal,
  divisor: Decimal,
  significantDigits: number,
): RoundedQuotient {
  const quotient = dividend.dividedBy(divisor);
  const integerDigitCount = quotient.e + 1;
  const rounded = quotient.toSignificantDigits(
    Math.max(significantDigits, integerDigitCount + MIN_FRACTION_DIGITS),
  );
  return {
    value: integerDigitCount > 0 ? rounded.toFixed() : rounded.toString(),
    isExact: rounded.times(divisor).equals(dividend),
  };
}
