export const METALS = ['gold', 'silver'] as const;
export const WEIGHT_UNITS = ['gram', 'tola', 'troyOunce'] as const;
export const NISAB_RULES = ['lower', ...METALS] as const;

export type Metal = (typeof METALS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface ZakatInputs {
  cash: string;
  goldWeight: string;
  goldKarats: string;
  silverWeight: string;
  tradeGoods: string;
  receivables: string;
  debts: string;
  /** The price of one `priceUnit` of each pure metal. Zero means that it was not entered. */
  prices: Record<Metal, string>;
  priceUnit: WeightUnit;
  weightUnit: WeightUnit;
  nisabRule: (typeof NISAB_RULES)[number];
  currency: string;
}
