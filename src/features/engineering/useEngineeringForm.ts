import { type } from 'arktype';
import { useState } from 'react';

import { useNumberFields, type NumberField } from '../../common/number-input/useNumberField';
import { definePreference, usePreference } from '../../common/settings/usePreference';
import type { Rearrangement } from '../../domain/engineering/Calculator';
import type { CalculatorId, EngineeringProblem } from '../../domain/engineering/EngineeringProblem';
import {
  areUnitChoices,
  getChosenUnitId,
  getQuantity,
  type QuantityId,
  type QuantityRecord,
} from '../../domain/engineering/quantities';
import type { QuantityUnitId } from '../../domain/engineering/quantityUnits';
import {
  findRearrangement,
  listInputIds,
  type RearrangementChoice,
} from '../../domain/engineering/rearrangementChoices';
import type { Solution } from '../../domain/engineering/solveProblem';
import type { NumberRules } from '../../domain/numbers/validateNumberInput';
import { roundToTenDigits } from '../../domain/units/unitRounding';

const UNITS_PREFERENCE = definePreference<QuantityRecord<QuantityUnitId>>({
  key: 'eng.units',
  schema: type('object').narrow(areUnitChoices),
  defaultValue: {},
});

export interface QuantityField extends NumberField {
  quantityId: QuantityId;
}

export interface EngineeringForm {
  /** The valid inputs, and the unit of every input and output. */
  problem: EngineeringProblem;
  rearrangement: Rearrangement;
  /** The fields of `rearrangement`. */
  inputFields: QuantityField[];
  /** An output of `solution` that becomes an input keeps its value. */
  rearrange: (choice: RearrangementChoice, solution?: Solution) => void;
  setUnitId: (quantityId: QuantityId, unitId: QuantityUnitId) => void;
  clearFields: () => void;
}

function getNumberRules(quantityId: QuantityId): NumberRules {
  const { range, isInteger } = getQuantity(quantityId);
  return { allowsNegative: range === 'signed', maxFractionDigits: isInteger ? 0 : undefined };
}

export function useEngineeringForm(
  calculatorId: CalculatorId,
  savedProblem?: EngineeringProblem,
): EngineeringForm {
  const [rearrangement, setRearrangement] = useState(findRearrangement(calculatorId, savedProblem));
  const [rememberedUnitIds, rememberUnitIds] = usePreference(UNITS_PREFERENCE);
  const [unitIds, setUnitIds] = useState({ ...rememberedUnitIds, ...savedProblem?.unitIds });
  const getField = useNumberFields(savedProblem?.values);
  const fields = listInputIds(calculatorId).map((quantityId) => ({
    ...getField(quantityId, getNumberRules(quantityId)),
    quantityId,
  }));

  const { variantId, target, inputIds, outputIds } = rearrangement;
  const inputFields = fields.filter(({ quantityId }) => inputIds.includes(quantityId));
  const validFields = inputFields.filter(({ value }) => value !== null);
  const usedIds = [...inputIds, ...outputIds];
  return {
    problem: {
      calculatorId,
      ...(variantId && { variantId }),
      targetId: target.outputId,
      values: Object.fromEntries(validFields.map(({ quantityId, value }) => [quantityId, value])),
      unitIds: Object.fromEntries(usedIds.map((id) => [id, getChosenUnitId(unitIds, id)])),
    },
    rearrangement,
    inputFields,
    rearrange(choice, solution) {
      const next = findRearrangement(calculatorId, choice, {
        variantId,
        targetId: target.outputId,
      });
      setRearrangement(next);
      for (const { quantityId, setValue } of fields) {
        if (solution && outputIds.includes(quantityId) && next.inputIds.includes(quantityId)) {
          setValue(roundToTenDigits(solution.values[quantityId]));
        }
      }
    },
    setUnitId(quantityId, unitId) {
      setUnitIds({ ...unitIds, [quantityId]: unitId });
      rememberUnitIds({ ...rememberedUnitIds, [quantityId]: unitId });
    },
    clearFields: () => fields.forEach((field) => field.setValue(null)),
  };
}
