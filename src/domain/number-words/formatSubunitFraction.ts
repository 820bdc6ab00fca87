import { getMinorUnitDigits } from '../money/currencies';
import type { Amount } from './Grammar';

/** Writes the subunits in digits: "05/100", or "500/1000" for a minor unit of three digits. */
export function formatSubunitFraction({ subunitCount, currency }: Amount): string {
  const digitCount = getMinorUnitDigits(currency);
  return `${String(subunitCount).padStart(digitCount, '0')}/${10 ** digitCount}`;
}
