import type { Difference } from './percentageFormulas';
import type { PercentageFieldId } from './PercentageQuestion';

export type TermId =
  PercentageFieldId | Difference['direction'] | 'rest' | 'excess' | 'finalPrice' | 'savings';

/** A named decimal string. */
export type Term = [termId: TermId, value: string];

export interface PercentageStep {
  /** Has "{0}" for the first operand and "{1}" for the second. */
  template: string;
  operands: [Term, Term];
  result: Term;
  isExact: boolean;
}

export interface PercentageAnswer {
  result: Term;
  /** False when `result` is a rounded quotient. */
  isExact: boolean;
  direction?: Difference['direction'];
  /** Two parts that add up to the largest amount in the question. */
  breakdown: [Term, Term];
  steps: PercentageStep[];
}
