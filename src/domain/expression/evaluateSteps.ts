import { evaluateTree } from './evaluateTree';
import { ExpressionError, getErrorCode } from './ExpressionError';
import { parseExpression } from './parseExpression';
import { PRECISIONS, type Precision } from './real/Precision';
import { ZERO, type Real } from './real/Real';
import type { AngleMode, SyntaxNode } from './syntax';
import { tokenizeExpression } from './tokenizeExpression';

/** An expression in which "Ans" is the value of the step before it, or 0 in the first step. */
export interface Step {
  expression: string;
  angleMode: AngleMode;
}

export interface ParsedStep {
  tree: SyntaxNode;
  angleMode: AngleMode;
}

export function parseStep({ expression, angleMode }: Step): ParsedStep {
  return { tree: parseExpression(tokenizeExpression(expression)), angleMode };
}

/** Evaluates `steps` at rising precision, until neither they nor `convertValue` need more. */
export function evaluateSteps<Value>(
  steps: ParsedStep[],
  convertValue: (real: Real, precision: Precision) => Value,
): Value {
  for (const precision of PRECISIONS) {
    try {
      const real = steps.reduce<Real>(
        (answer, { tree, angleMode }) => evaluateTree(tree, { precision, angleMode, answer }),
        ZERO,
      );
      return convertValue(real, precision);
    } catch (error) {
      if (getErrorCode(error) !== 'insufficientPrecision') {
        throw error;
      }
    }
  }
  throw new ExpressionError('insufficientPrecision');
}
