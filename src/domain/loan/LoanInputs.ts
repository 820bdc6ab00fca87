export const LOAN_MODES = ['interest', 'fixedProfit'] as const;
export const MONTHS_PER_YEAR = 12;

export type LoanMode = (typeof LOAN_MODES)[number];

export type LoanInputs = {
  /** The amount borrowed, or the cost of the goods in a fixed-profit sale. */
  principal: string;
  /** An integer. */
  monthCount: string;
  currency: string;
} & ({ mode: 'interest'; annualRatePercent: string } | { mode: 'fixedProfit'; profit: string });
