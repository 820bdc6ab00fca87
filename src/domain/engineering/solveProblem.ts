import { Decimal } from '../numbers/Decimal';
import type { Constraint, Rearrangement } from './Calculator';
import { CALCULATOR_TABLE } from './calculatorTable';
import type { EngineeringProblem } from './EngineeringProblem';
import type { Formula, QuantityError, SiValues } from './Formula';
import { getChosenUnitId, getQuantity, type QuantityId, type QuantityRecord } from './quantities';
import { convertFromSi, convertToSi } from './quantityUnits';
import { findRearrangement } from './rearrangementChoices';

/** Fewer digits than `Decimal` has, because every keystroke may take a root. */
const WorkingDecimal = Decimal.clone({ precision: 45 });

/** Drops the error of a factor such as 5/9, so that an exact result rounds as an exact one. */
const OUTPUT_SIGNIFICANT_DIGITS = 30;

export interface Solution {
  problem: EngineeringProblem;
  rearrangement: Rearrangement;
  /** The inputs and outputs of `rearrangement`, each in its chosen unit. */
  values: Record<QuantityId, Decimal>;
}

type EngineeringResult =
  | { status: 'ok'; value: Solution }
  | { status: 'incomplete'; quantityId: QuantityId }
  | ({ status: 'error' } & QuantityError);

function isInRange(quantityId: QuantityId, siValue: Decimal): boolean {
  if (!siValue.isFinite()) {
    return false;
  }
  switch (getQuantity(quantityId).range) {
    case 'positive':
      return siValue.greaterThan(0);
    case 'nonNegative':
      return siValue.greaterThanOrEqualTo(0);
    case 'ratio':
      return siValue.greaterThanOrEqualTo(0) && siValue.lessThanOrEqualTo(1);
    case 'signed':
      return true;
  }
}

function readInputs({ values, unitIds }: EngineeringProblem, inputIds: QuantityId[]): SiValues {
  const siValues: QuantityRecord<Decimal> = {};
  for (const quantityId of inputIds) {
    const value = values[quantityId] ?? (getQuantity(quantityId).isOptional ? '0' : undefined);
    if (value !== undefined) {
      const unitId = getChosenUnitId(unitIds, quantityId);
      siValues[quantityId] = convertToSi(new WorkingDecimal(value), unitId);
    }
  }
  return siValues as SiValues;
}

function findRangeError(siValues: SiValues, inputIds: QuantityId[]): QuantityError | undefined {
  const quantityId = inputIds.find((id) => id in siValues && !isInRange(id, siValues[id]));
  return (
    quantityId && {
      quantityId,
      code: siValues[quantityId].greaterThan(0) ? 'above100Percent' : 'notPositive',
    }
  );
}

function findConstraintError(
  siValues: SiValues,
  inputIds: QuantityId[],
  constraints: Constraint[],
): QuantityError | undefined {
  const violated = constraints.find(
    ({ quantityIds, isSatisfied }) =>
      quantityIds.every((id) => id in siValues) && !isSatisfied(siValues),
  );
  const quantityId = violated?.quantityIds.find((id) => inputIds.includes(id));
  return violated && quantityId && { quantityId, code: violated.code };
}

function explainInvalidOutput(formula: Formula, siValues: SiValues): QuantityError {
  const zeroOperandId = formula.operandIds.find((id) => siValues[id].isZero());
  const isDegenerate =
    !siValues[formula.outputId].isFinite() || siValues[formula.outputId].isZero();
  if (zeroOperandId !== undefined && isDegenerate) {
    return { quantityId: zeroOperandId, code: 'zeroUnsolvable' };
  }
  if (formula.rangeError === undefined) {
    throw new Error(`The formula "${formula.template}" is out of range and has no rangeError`);
  }
  return formula.rangeError;
}

/** Adds the output of each formula to `siValues`, and stops at the first impossible one. */
function evaluateFormulas(formulas: Formula[], siValues: SiValues): QuantityError | undefined {
  for (const formula of formulas) {
    siValues[formula.outputId] = formula.calculate(siValues);
    if (!isInRange(formula.outputId, siValues[formula.outputId])) {
      return explainInvalidOutput(formula, siValues);
    }
  }
  return undefined;
}

/** Returns the solution, or the input that is impossible or missing. */
export function solveProblem(problem: EngineeringProblem): EngineeringResult {
  const { constraints = [] } = CALCULATOR_TABLE[problem.calculatorId];
  const rearrangement = findRearrangement(problem.calculatorId, problem);
  const { formulas, inputIds, outputIds } = rearrangement;
  const siValues = readInputs(problem, inputIds);

  const inputError =
    findRangeError(siValues, inputIds) ?? findConstraintError(siValues, inputIds, constraints);
  if (inputError) {
    return { status: 'error', ...inputError };
  }
  const missingId = inputIds.find((id) => !(id in siValues));
  if (missingId) {
    return { status: 'incomplete', quantityId: missingId };
  }
  const outputError =
    evaluateFormulas(formulas, siValues) ?? findConstraintError(siValues, inputIds, constraints);
  if (outputError) {
    return { status: 'error', ...outputError };
  }

  const values = { ...siValues };
  for (const quantityId of [...inputIds, ...outputIds]) {
    const value = convertFromSi(siValues[quantityId], getChosenUnitId(problem.unitIds, quantityId));
    values[quantityId] = value.toSignificantDigits(OUTPUT_SIGNIFICANT_DIGITS);
  }
  return { status: 'ok', value: { problem, rearrangement, values } };
}
