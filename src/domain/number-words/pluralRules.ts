/** The CLDR plural categories of integers, with Slavic "many" named "other". */
export type PluralCategory = 'one' | 'few' | 'other';
export type PluralRule = (count: bigint) => PluralCategory;

function isTeen(count: bigint): boolean {
  const lastTwoDigits = count % 100n;
  return lastTwoDigits >= 11n && lastTwoDigits <= 19n;
}

/** Only 1 is singular, as in English. */
export function selectSingularForOne(count: bigint): PluralCategory {
  return count === 1n ? 'one' : 'other';
}

/** 0 and 1 are singular, as in French. */
export function selectSingularBelowTwo(count: bigint): PluralCategory {
  return count < 2n ? 'one' : 'other';
}

/** Russian, Ukrainian, Croatian and Serbian: 21 agrees like 1, and 22 to 24 like 2. */
export function selectPluralByLastDigit(count: bigint): PluralCategory {
  const lastDigit = count % 10n;
  if (lastDigit === 0n || lastDigit > 4n || isTeen(count)) {
    return 'other';
  }
  return lastDigit === 1n ? 'one' : 'few';
}

/** 22 to 24 agree like 2, but 21 agrees like 5. */
export function selectPolishPlural(count: bigint): PluralCategory {
  return selectPluralByLastDigit(count) === 'few' ? 'few' : selectSingularForOne(count);
}

/** Czech and Slovak: every count above 4 agrees like 5. */
export function selectCzechPlural(count: bigint): PluralCategory {
  return count >= 2n && count <= 4n ? 'few' : selectSingularForOne(count);
}

/** Multiples of 10 and the teens take the genitive plural. */
export function selectLithuanianPlural(count: bigint): PluralCategory {
  if (count % 10n === 0n || isTeen(count)) {
    return 'other';
  }
  return count % 10n === 1n ? 'one' : 'few';
}
