import { roundRatio } from '../fractions/expandDecimal';
import { formatPlainRatio } from '../fractions/formatEquation';
import type { BinaryOperation, FractionParts, FractionProblem } from '../fractions/FractionProblem';
import { solveFractions } from '../fractions/solveFractions';
import { expandFractionCharacters } from './queryNumbers';
import type { Reading } from './QuickAnswer';

const DECIMAL_SIGNIFICANT_DIGITS = 15;

const INTEGER = /^-?\d{1,15}$/;

/** Three digits after a space are a digit group, so "1 200/4" is not a mixed number. */
const FRACTION = /^(?:(-?[1-9]\d{0,14}) (?!\d{3}\/|-))?(-?\d{1,15})\/(\d{1,15})$/;

/** A slash divides two operands only when spaces set it apart from their fraction bars. */
const OPERATION = /^(.*?\d) ?([-+*×x÷:]| \/ ) ?(.+)$/;

const OPERATIONS: Record<string, BinaryOperation> = {
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '×': 'multiply',
  x: 'multiply',
  '÷': 'divide',
  ':': 'divide',
  ' / ': 'divide',
};

function parseOperand(text: string): FractionParts | null {
  if (INTEGER.test(text)) {
    return { whole: text };
  }
  const [match, whole, numerator, denominator] = FRACTION.exec(text) ?? [];
  return match === undefined ? null : { ...(whole && { whole }), numerator, denominator };
}

function solveProblem(problem: FractionProblem): Reading[] {
  const solution = solveFractions(problem);
  if (solution.status !== 'ok') {
    return solution.status === 'error'
      ? [{ status: 'error', tool: 'fraction', code: solution.code }]
      : [];
  }
  const { ratio } = solution.value;
  const decimal = roundRatio(ratio, DECIMAL_SIGNIFICANT_DIGITS);
  const result = formatPlainRatio(ratio);
  return [{ status: 'ok', tool: 'fraction', inputs: problem, result, decimal }];
}

/** Answers "6/8" or "1 1/2" in lowest terms. */
export function answerSingleFraction(query: string): Reading[] {
  const first = parseOperand(expandFractionCharacters(query));
  return first?.denominator === undefined ? [] : solveProblem({ operation: 'simplify', first });
}

/** Answers "1/2+1/3": one operation, with a fraction on at least one side. */
export function answerFractions(query: string): Reading[] {
  const [, firstText = '', operator = '', secondText = ''] =
    OPERATION.exec(expandFractionCharacters(query)) ?? [];
  const first = parseOperand(firstText);
  const second = parseOperand(secondText);
  const operation = OPERATIONS[operator];
  const hasFraction = `${firstText}${secondText}`.includes('/');
  return first && second && operation && hasFraction
    ? solveProblem({ operation, first, second })
    : [];
}
