import { formatSubunitFraction } from './formatSubunitFraction';
import type { Amount, Grammar } from './Grammar';
import { spellCount } from './spellCount';

/** Spells the sign and the units, then any subunits: in words, or as a fraction without a noun. */
export function spellUnitsAndSubunits(amount: Amount, grammar: Grammar): string {
  const { conjunction, subunitSeparator = conjunction } = grammar;
  const units = amount.signPrefix + spellCount(amount.unitCount, amount.unit, grammar);
  if (amount.subunitCount === 0n) {
    return units;
  }
  if (amount.subunit === undefined) {
    return units + conjunction + formatSubunitFraction(amount);
  }
  return units + subunitSeparator + spellCount(amount.subunitCount, amount.subunit, grammar);
}
