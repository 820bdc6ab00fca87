import { Decimal } from '../numbers/Decimal';

/**
 * Returns `amount` unrounded, with at least as many decimals as `storedTotal`. A stored total gives
 * the minor unit even of a currency that has since been withdrawn.
 */
export function padAmount(amount: Decimal | string, storedTotal: string): string {
  const minorUnitDigits = storedTotal.split('.')[1]?.length ?? 0;
  const decimal = new Decimal(amount);
  return decimal.toFixed(Math.max(minorUnitDigits, decimal.decimalPlaces()));
}
