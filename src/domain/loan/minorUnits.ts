import { toMoneyString } from '../money/roundMoney';

/** "12.34" in USD is 1234n. */
export function toMinorUnits(amount: string, currency: string): bigint {
  return BigInt(toMoneyString(amount, currency).replace('.', ''));
}

/** 1234n with a `digitCount` of 2 is "12.34". `minorUnits` must not be negative. */
export function fromMinorUnits(minorUnits: bigint, digitCount: number): string {
  const digits = minorUnits.toString().padStart(digitCount + 1, '0');
  return digitCount === 0 ? digits : `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
}

/** Rounds the quotient half up. Neither operand may be negative. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}
