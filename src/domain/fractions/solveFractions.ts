import type { BinaryOperation, FractionProblem, OperandId } from './FractionProblem';
import {
  divideRatios,
  expandMixedNumber,
  multiplyRatios,
  normalizeOperand,
  reduceRatio,
  sumRatios,
  type Derivation,
  type FractionStep,
} from './fractionSteps';
import { toMixedNumber, type Ratio } from './Ratio';
import { readOperand, type Operand, type OperandError } from './readOperand';

type FractionResult =
  | { status: 'ok'; value: Derivation }
  | { status: 'incomplete' }
  | ({ status: 'error'; operandId: OperandId } & OperandError);

function applyOperation(first: Ratio, operation: BinaryOperation, second: Ratio): Derivation {
  switch (operation) {
    case 'add':
    case 'subtract':
      return sumRatios(first, second, operation);
    case 'multiply':
      return multiplyRatios(first, second);
    case 'divide':
      return divideRatios(first, second);
  }
}

function listMixedNumberSteps(ratio: Ratio): FractionStep[] {
  const mixedNumber = toMixedNumber(ratio);
  if (mixedNumber === null) {
    return [];
  }
  const expansion = expandMixedNumber(mixedNumber);
  return [{ kind: 'toMixed', equations: [[ratio, '=', expansion, '=', mixedNumber]] }];
}

function simplifyOperand(operand: Operand): FractionResult {
  const normalized = normalizeOperand(operand);
  const { ratio, steps } = reduceRatio(normalized.ratio);
  return {
    status: 'ok',
    value: { ratio, steps: [...normalized.steps, ...steps, ...listMixedNumberSteps(ratio)] },
  };
}

function combineOperands(
  first: Operand,
  operation: BinaryOperation,
  second: Operand,
): FractionResult {
  const left = normalizeOperand(first);
  const right = normalizeOperand(second);
  if (operation === 'divide' && right.ratio.numerator === 0n) {
    const part = typeof second === 'bigint' ? 'whole' : 'numerator';
    return { status: 'error', code: 'divisionByZero', operandId: 'second', part };
  }
  const combined = applyOperation(left.ratio, operation, right.ratio);
  const reduced = reduceRatio(combined.ratio);
  const steps = [left, right, combined, reduced].flatMap((derivation) => derivation.steps);
  // A sum or difference of two plain fractions has exactly three steps.
  if (steps[0]?.kind !== 'commonDenominator') {
    steps.push(...listMixedNumberSteps(reduced.ratio));
  }
  return { status: 'ok', value: { ratio: reduced.ratio, steps } };
}

/** Returns the exact result in lowest terms, with its steps. */
export function solveFractions(problem: FractionProblem): FractionResult {
  const first = readOperand(problem.first);
  if (first.status === 'error') {
    return { ...first, operandId: 'first' };
  }
  if (problem.operation === 'simplify') {
    return first.status === 'ok' ? simplifyOperand(first.value) : first;
  }
  const second = readOperand(problem.second);
  if (second.status === 'error') {
    return { ...second, operandId: 'second' };
  }
  return first.status === 'ok' && second.status === 'ok'
    ? combineOperands(first.value, problem.operation, second.value)
    : { status: 'incomplete' };
}
