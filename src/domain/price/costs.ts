import { Decimal } from '../numbers/Decimal';
import type { PriceInputs } from './PriceInputs';

export function calculateBatchCost({ unitCost, quantity, extraCosts }: PriceInputs): Decimal {
  return new Decimal(unitCost).times(quantity).plus(extraCosts);
}

/** Returns the unit cost plus one unit's share of the extra costs. */
export function calculateCostPerUnit(inputs: PriceInputs): Decimal {
  return calculateBatchCost(inputs).dividedBy(inputs.quantity);
}
