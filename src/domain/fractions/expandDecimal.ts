import { Decimal } from '../numbers/Decimal';
import { roundQuotient, type RoundedQuotient } from '../numbers/roundQuotient';
import { getMagnitude, type Ratio } from './Ratio';

const MAX_EXACT_FRACTION_DIGITS = 20;
const ROUNDED_SIGNIFICANT_DIGITS = 15;

export interface DecimalExpansion extends RoundedQuotient {
  /** The number of digits at the end of `value` that repeat forever: 1 for 5/6, which is "0.83". */
  periodLength: number;
}

/** Returns null when the decimals neither end nor complete a period within the digit limit. */
function expandExactly({ numerator, denominator }: Ratio): DecimalExpansion | null {
  const magnitude = getMagnitude(numerator);
  const remainders: bigint[] = [];
  let remainder = magnitude % denominator;
  let fractionDigits = '';
  while (remainder !== 0n && !remainders.includes(remainder)) {
    if (remainders.length === MAX_EXACT_FRACTION_DIGITS) {
      return null;
    }
    remainders.push(remainder);
    fractionDigits += String((remainder * 10n) / denominator);
    remainder = (remainder * 10n) % denominator;
  }
  const integerPart = `${numerator < 0n ? '-' : ''}${magnitude / denominator}`;
  return {
    value: fractionDigits === '' ? integerPart : `${integerPart}.${fractionDigits}`,
    isExact: true,
    periodLength: remainder === 0n ? 0 : remainders.length - remainders.indexOf(remainder),
  };
}

/** Returns `ratio` rounded to `significantDigits`. */
export function roundRatio(ratio: Ratio, significantDigits: number): RoundedQuotient {
  const dividend = new Decimal(String(ratio.numerator));
  return roundQuotient(dividend, new Decimal(String(ratio.denominator)), significantDigits);
}

/** Returns the decimal form of `ratio`, whose denominator must be positive. */
export function expandDecimal(ratio: Ratio): DecimalExpansion {
  return (
    expandExactly(ratio) ?? { ...roundRatio(ratio, ROUNDED_SIGNIFICANT_DIGITS), periodLength: 0 }
  );
}
