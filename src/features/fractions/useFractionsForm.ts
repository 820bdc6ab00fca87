import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberField } from '../../common/number-input/useNumberField';
import type { ToolParams } from '../../common/routes/routes';
import type { FractionProblem, OperandId } from '../../domain/fractions/FractionProblem';
import type { Derivation } from '../../domain/fractions/fractionSteps';
import { solveFractions } from '../../domain/fractions/solveFractions';
import { readParts, useOperandFields, type OperandFields } from './useOperandFields';

export interface FractionsForm {
  problem: FractionProblem;
  solution: Derivation | undefined;
  /** A field also carries the error that solving `problem` found in it. */
  operands: Record<OperandId, OperandFields>;
  visibleFields: NumberField[];
  setOperation: (operation: FractionProblem['operation']) => void;
  clearFields: () => void;
}

export function useFractionsForm({
  inputs: savedProblem,
}: ToolParams<'fraction'> = {}): FractionsForm {
  const { t } = useTranslation();
  const [operation, setOperation] = useState(savedProblem?.operation ?? 'add');
  const first = useOperandFields(savedProblem?.first);
  const second = useOperandFields(
    savedProblem?.operation === 'simplify' ? undefined : savedProblem?.second,
  );

  const problem: FractionProblem =
    operation === 'simplify'
      ? { operation, first: readParts(first) }
      : { operation, first: readParts(first), second: readParts(second) };
  const outcome = solveFractions(problem);

  function attachError(operandId: OperandId, fields: OperandFields): OperandFields {
    if (outcome.status !== 'error' || outcome.operandId !== operandId) {
      return fields;
    }
    const errorMessage = t(`fractions.errors.${outcome.code}`);
    return { ...fields, [outcome.part]: { ...fields[outcome.part], errorMessage } };
  }

  const operands = { first: attachError('first', first), second: attachError('second', second) };
  const allFields = [...Object.values(operands.first), ...Object.values(operands.second)];
  return {
    problem,
    solution: outcome.status === 'ok' ? outcome.value : undefined,
    operands,
    visibleFields: operation === 'simplify' ? Object.values(operands.first) : allFields,
    setOperation,
    clearFields: () => allFields.forEach((field) => field.setValue(null)),
  };
}
