import type { BinaryOperation, FRACTION_OPERATORS } from './FractionProblem';
import type { Ratio } from './Ratio';

type Operator = (typeof FRACTION_OPERATORS)[BinaryOperation] | '=';

/** An integer, or integers with operators between them. */
export type Expression = bigint | (bigint | Operator)[];

export interface FractionTerm {
  whole?: bigint;
  numerator: Expression;
  denominator: Expression;
}

export type Term = bigint | FractionTerm;
export type Equation = (Term | Operator)[];

/** Writes a ratio with a denominator of 1 as an integer. */
export function toTerm(ratio: Ratio): Term {
  return ratio.denominator === 1n ? ratio.numerator : ratio;
}
