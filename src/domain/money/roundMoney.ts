import { Decimal } from '../numbers/Decimal';
import { getMinorUnitDigits } from './currencies';

/** Rounds half away from zero to the minor unit of `currency`. */
export function roundMoney(amount: Decimal | string, currency: string): Decimal {
  return new Decimal(amount).toDecimalPlaces(getMinorUnitDigits(currency), Decimal.ROUND_HALF_UP);
}

/** Returns the rounded amount as a decimal string with every minor unit digit ("5.90"). */
export function toMoneyString(amount: Decimal | string, currency: string): string {
  return roundMoney(amount, currency).toFixed(getMinorUnitDigits(currency));
}
