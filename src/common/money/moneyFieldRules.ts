import { getMinorUnitDigits } from '../../domain/money/currencies';
import type { NumberRules } from '../../domain/numbers/validateNumberInput';

export const PERCENT_RULES: NumberRules = { maxFractionDigits: 4 };

/** The cost of one screw or the price of one gram can be finer than the minor unit. */
export const UNIT_AMOUNT_RULES: NumberRules = { maxFractionDigits: 6 };

/** Returns the rules for an amount that is paid or owned, which is a whole number of minor units. */
export function getAmountRules(currency: string): NumberRules {
  return { maxFractionDigits: getMinorUnitDigits(currency) };
}
