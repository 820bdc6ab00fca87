import Fraction from 'fraction.js';

import { getCachedValue } from './getCachedValue';
import { add, divide, multiply, negate, subtract } from './real/arithmetic';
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
import type { AngleMode, BinaryNode, ConstantName, SyntaxNode, UnaryOperator } from './syntax';

interface EvaluationContext {
  precision: Precision;
  angleMode: AngleMode;
  /** The value of "Ans". */
  answer: Real;
}

const HUNDRED = new Fraction(100n);

const UNARY_OPERATIONS: Record<
  UnaryOperator,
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
  '−': negate,
  '!': calculateFactorial,
  '%': (operand, precision) => divide(operand, HUNDRED, precision),
};

const BINARY_OPERATIONS = {
  '+': add,
  '−': subtract,
  '×': multiply,
  '÷': divide,
  '^': raiseToPower,
};

function isSum(node: SyntaxNode): node is BinaryNode {
  return node.kind === 'binary' && (node.operator === '+' || node.operator === '−');
}

function isPercentage(node: SyntaxNode): boolean {
  if (node.kind === 'unary') {
    return node.operator === '%' || (node.operator === '−' && isPercentage(node.operand));
  }
  return isSum(node) && isPercentage(node.right) && isPercentage(node.left);
}

function evaluateBinary(node: BinaryNode, context: EvaluationContext): Real {
  const { precision } = context;
  const left = evaluateTree(node.left, context);
  const right = evaluateTree(node.right, context);
  // 200 + 25% adds 25% of 200, while 10% + 5% is 15%.
  const isPercentageOfLeft = isSum(node) && isPercentage(node.right) && !isPercentage(node.left);
  return BINARY_OPERATIONS[node.operator](
    left,
    isPercentageOfLeft ? multiply(left, right, precision) : right,
    precision,
  );
}

function evaluateConstant(name: ConstantName, { precision, answer }: EvaluationContext): Real {
  if (name === 'Ans') {
    return answer;
  }
  return name === 'π' ? calculatePi(precision) : calculateExponential(ONE, precision);
}

function evaluateNode(node: SyntaxNode, context: EvaluationContext): Real {
  switch (node.kind) {
    case 'number':
      return parseLiteral(node.text);
    case 'constant':
      return evaluateConstant(node.text, context);
    case 'unary':
      return UNARY_OPERATIONS[node.operator](
        evaluateTree(node.operand, context),
        context.precision,
        context.angleMode,
      );
    case 'binary':
      return evaluateBinary(node, context);
  }
}

export function evaluateTree(node: SyntaxNode, context: EvaluationContext): Real {
  const { precision, angleMode, answer } = context;
  return getCachedValue(
    answer,
    `${precision.ArithmeticDecimal.precision}${angleMode}${node.text}`,
    () => {
      const real = evaluateNode(node, context);
      if (!isExact(real)) {
        assertExponentInRange(real.value.e);
      }
      return real;
    },
  );
}
