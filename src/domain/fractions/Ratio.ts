/** A fraction as written. Unlike a fraction.js value it is not reduced, because steps show it. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

/** The sign is on `whole`: −1 2/3 is −(1 + 2/3). */
export interface MixedNumber extends Ratio {
  whole: bigint;
}

export function getMagnitude(integer: bigint): bigint {
  return integer < 0n ? -integer : integer;
}

export function calculateGcd(first: bigint, second: bigint): bigint {
  return second === 0n ? getMagnitude(first) : calculateGcd(second, first % second);
}

/** Returns null for an integer or a proper fraction. `denominator` must be positive. */
export function toMixedNumber({ numerator, denominator }: Ratio): MixedNumber | null {
  const whole = numerator / denominator;
  const remainder = getMagnitude(numerator % denominator);
  return whole === 0n || remainder === 0n ? null : { whole, numerator: remainder, denominator };
}
