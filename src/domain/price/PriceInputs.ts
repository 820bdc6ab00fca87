export const PRICE_MODES = ['markup', 'margin'] as const;

export interface PriceInputs {
  mode: (typeof PRICE_MODES)[number];
  unitCost: string;
  /** For the whole batch of `quantity` units. */
  extraCosts: string;
  quantity: string;
  /** The markup or the target margin, as `mode` says. */
  profitPercent: string;
  taxPercent: string;
  currency: string;
}
