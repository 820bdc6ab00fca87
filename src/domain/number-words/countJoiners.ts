import type { CountJoiner } from './Grammar';

/** An initial i is a semivowel in the currency names that have one ("iens"), so it does not elide. */
const ELIDING_VOWEL = /^[aeou]/;

export function joinWithoutSpace(numeral: string, nounForm: string): string {
  return numeral + nounForm;
}

/** In Romance languages "million" is a noun, so a preposition follows it: "un millón de pesos". */
export function joinMillionsWith(
  preposition: string,
  elidedPreposition = preposition,
): CountJoiner {
  return (numeral, nounForm, count) => {
    const isWholeMillions = count > 0n && count % 1_000_000n === 0n;
    if (!isWholeMillions) {
      return `${numeral} ${nounForm}`;
    }
    return `${numeral} ${ELIDING_VOWEL.test(nounForm) ? elidedPreposition : preposition}${nounForm}`;
  };
}
