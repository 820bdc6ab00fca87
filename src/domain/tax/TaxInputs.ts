export const TAX_MODES = ['add', 'extract'] as const;

export interface TaxInputs {
  /** "add" takes `amount` as the net, and "extract" takes it as the gross. */
  mode: (typeof TAX_MODES)[number];
  amount: string;
  ratePercent: string;
  currency: string;
}
