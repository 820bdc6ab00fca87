import * as fc from 'fast-check';

const MINOR_UNIT_DIGITS = { JPY: 0, USD: 2, KWD: 3 };

/** Generates decimal strings with up to `integerDigitCount` and exactly `fractionDigitCount` digits. */
export function createDecimalArbitrary(integerDigitCount, fractionDigitCount) {
  return fc
    .integer({ min: 1, max: integerDigitCount + fractionDigitCount })
    .chain((digitCount) => fc.bigInt(0n, 10n ** BigInt(digitCount) - 1n))
    .map((integer) => {
      const digits = String(integer).padStart(fractionDigitCount + 1, '0');
      const pointIndex = digits.length - fractionDigitCount;
      return [digits.slice(0, pointIndex), digits.slice(pointIndex)].filter(Boolean).join('.');
    });
}

/** Generates a `currency` with the fields of `createFields(amount)`, whose amounts suit it. */
export function createMoneyInputsArbitrary(createFields) {
  return fc.constantFrom(...Object.keys(MINOR_UNIT_DIGITS)).chain((currency) =>
    fc.record({
      ...createFields(createDecimalArbitrary(15, MINOR_UNIT_DIGITS[currency])),
      currency: fc.constant(currency),
    }),
  );
}

/** Adds amounts that have the same number of decimals, as integer minor units. */
export function sumMinorUnits(...amounts) {
  return amounts.reduce((sum, amount) => sum + BigInt(amount.replace('.', '')), 0n);
}
