import type { Rearrangement } from './Calculator';
import { CALCULATOR_TABLE } from './calculatorTable';
import { VARIANT_IDS, type CalculatorId, type VariantId } from './EngineeringProblem';
import { QUANTITY_IDS, type QuantityId } from './quantities';

export interface RearrangementChoice {
  variantId?: VariantId;
  targetId?: QuantityId;
}

function matchesChoice({ variantId, target }: Rearrangement, choice: RearrangementChoice): boolean {
  return (
    (choice.variantId === undefined || choice.variantId === variantId) &&
    (choice.targetId === undefined || choice.targetId === target.outputId)
  );
}

/** Returns a rearrangement that matches `choice`, and the rest of `previousChoice` if one does. */
export function findRearrangement(
  calculatorId: CalculatorId,
  choice: RearrangementChoice = {},
  previousChoice: RearrangementChoice = {},
): Rearrangement {
  const { rearrangements } = CALCULATOR_TABLE[calculatorId];
  const combinedChoice = { ...previousChoice, ...choice };
  return (
    rearrangements.find((candidate) => matchesChoice(candidate, combinedChoice)) ??
    rearrangements.find((candidate) => matchesChoice(candidate, choice)) ??
    rearrangements[0]
  );
}

/** Returns every quantity that some rearrangement takes as an input. */
export function listInputIds(calculatorId: CalculatorId): QuantityId[] {
  const { rearrangements } = CALCULATOR_TABLE[calculatorId];
  return QUANTITY_IDS.filter((id) => rearrangements.some(({ inputIds }) => inputIds.includes(id)));
}

export function listVariantIds(calculatorId: CalculatorId): VariantId[] {
  const { rearrangements } = CALCULATOR_TABLE[calculatorId];
  return VARIANT_IDS.filter((id) => rearrangements.some(({ variantId }) => variantId === id));
}

/** A beam's variants are different parts. Other variants describe one thing by different values. */
export function getVariantKind(calculatorId: CalculatorId): 'section' | 'knownValues' {
  return calculatorId === 'beam' ? 'section' : 'knownValues';
}

/** Choosing a target may change which values are known, but never the section. */
export function listTargetIds(calculatorId: CalculatorId, variantId?: VariantId): QuantityId[] {
  const candidates = CALCULATOR_TABLE[calculatorId].rearrangements.filter(
    (candidate) => getVariantKind(calculatorId) !== 'section' || candidate.variantId === variantId,
  );
  return QUANTITY_IDS.filter((id) => candidates.some(({ target }) => target.outputId === id));
}
