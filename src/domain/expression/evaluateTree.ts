import Fraction from 'fraction.js';

import { add, divide, multiply, negate, subtract } from './real/arithmetic';
import { getCachedResult } from './real/getCachedResult';
import { assertExponentInRange } from './real/magnitudeLimits';
import { parseLiteral } from './real/parseLiteral';
import {
  calculateCommonLog,
  calculateExponential,
  calculateFactorial,
  calculateNaturalLog,
  calculateSquareRoot,
  raiseToPower,
} from './real/powers';
import type { Precision } from './real/Precision';
import { isExact, ONE, type Real } from './real/Real';
import {
  calculateArccosine,
  calculateArcsine,
  calculateArctangent,
  calculateCosine,
  calculatePi,
  calculateSine,
  calculateTangent,
} from './real/trigonometry';
import type { AngleMode, BinaryNode, ConstantName, FunctionName, SyntaxNode } from './syntax';

interface EvaluationContext {
  precision: Precision;
  angleMode: AngleMode;
  /** The value of "Ans". */
  answer: Real;
}

const HUNDRED = new Fraction(100n);

const FUNCTIONS: Record<
  FunctionName,
  (operand: Real, precision: Precision, angleMode: AngleMode) => Real
> = {
  sin: calculateSine,
  cos: calculateCosine,
  tan: calculateTangent,
  asin: calculateArcsine,
  acos: calculateArccosine,
  atan: calculateArctangent,
  ln: calculateNaturalLog,
  log: calculateCommonLog,
  '√': calculateSquareRoot,
};

const OPERATIONS = { '+': add, '−': subtract, '×': multiply, '÷': divide };

function isSum(node: SyntaxNode): node is BinaryNode {
  return node.kind === 'binary' && (node.operator === '+' || node.operator === '−');
}

function isPercentage(node: SyntaxNode): boolean {
  if (node.kind === 'negation') {
    return isPercentage(node.operand);
  }
  return (
    node.kind === 'percent' || (isSum(node) && isPercentage(node.right) && isPercentage(node.left))
  );
}

function evaluateBinary(node: BinaryNode, context: EvaluationContext): Real {
  const { precision } = context;
  const left = evaluateTree(node.left, context);
  const right = evaluateTree(node.right, context);
  if (node.operator === '^') {
    return getCachedResult('^', [left, right], precision, () =>
      raiseToPower(left, right, precision),
    );
  }
  // 200 + 25% adds 25% of 200, while 10% + 5% is 15%.
  const isPercentageOfLeft = isSum(node) && isPercentage(node.right) && !isPercentage(node.left);
  return OPERATIONS[node.operator](
    left,
    isPercentageOfLeft ? multiply(left, right, precision) : right,
    precision,
  );
}

function evaluateConstant(name: ConstantName, { precision, answer }: EvaluationContext): Real {
  if (name === 'Ans') {
    return answer;
  }
  return getCachedResult(name, [], precision, () =>
    name === 'π' ? calculatePi(precision) : calculateExponential(ONE, precision),
  );
}

function evaluateCall(
  name: FunctionName,
  operand: Real,
  { precision, angleMode }: EvaluationContext,
): Real {
  return getCachedResult(`${name} ${angleMode}`, [operand], precision, () =>
    FUNCTIONS[name](operand, precision, angleMode),
  );
}

function evaluateNode(node: SyntaxNode, context: EvaluationContext): Real {
  switch (node.kind) {
    case 'number':
      return parseLiteral(node.literal);
    case 'constant':
      return evaluateConstant(node.name, context);
    case 'binary':
      return evaluateBinary(node, context);
    case 'call':
      return evaluateCall(node.name, evaluateTree(node.operand, context), context);
    case 'negation':
      return negate(evaluateTree(node.operand, context));
    case 'factorial':
      return calculateFactorial(evaluateTree(node.operand, context), context.precision);
    case 'percent':
      return divide(evaluateTree(node.operand, context), HUNDRED, context.precision);
  }
}

export function evaluateTree(node: SyntaxNode, context: EvaluationContext): Real {
  const real = evaluateNode(node, context);
  if (!isExact(real)) {
    assertExponentInRange(real.value.e);
  }
  return real;
}
