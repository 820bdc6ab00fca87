export const FRACTION_OPERATIONS = ['add', 'subtract', 'multiply', 'divide', 'simplify'] as const;
export const FRACTION_OPERATORS = { add: '+', subtract: '−', multiply: '×', divide: '÷' } as const;

export type BinaryOperation = keyof typeof FRACTION_OPERATORS;

/** Signed integer strings. A part that was left blank is absent. */
export interface FractionParts {
  whole?: string;
  numerator?: string;
  denominator?: string;
}

export type FractionProblem =
  | { operation: 'simplify'; first: FractionParts }
  | { operation: BinaryOperation; first: FractionParts; second: FractionParts };

export type OperandId = 'first' | 'second';
