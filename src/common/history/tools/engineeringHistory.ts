import { type } from 'arktype';

import {
  CALCULATOR_IDS,
  VARIANT_IDS,
  type EngineeringProblem,
} from '../../../domain/engineering/EngineeringProblem';
import { formatMeasurement } from '../../../domain/engineering/formatMeasurement';
import {
  areUnitChoices,
  getChosenUnitId,
  getQuantity,
  isQuantityId,
  QUANTITY_IDS,
  type QuantityId,
} from '../../../domain/engineering/quantities';
import { decimalSchema } from '../../../domain/schemas';
import { defineToolHistory } from '../ToolHistory';

export const engineeringHistory = defineToolHistory<EngineeringProblem>({
  inputsSchema: type({
    calculatorId: type.enumerated(...CALCULATOR_IDS),
    'variantId?': type.enumerated(...VARIANT_IDS),
    targetId: type('string').narrow(isQuantityId),
    values: { '[string]': decimalSchema },
    unitIds: type('object').narrow(areUnitChoices),
  }),
  /** `result` is the target's value in its unit. */
  createSummary({ calculatorId, targetId, values, unitIds }, result, context) {
    const { t, formatMath, numberFormat } = context;

    function formatAssignment(quantityId: QuantityId, value: string): string {
      const text = formatMeasurement(value, getChosenUnitId(unitIds, quantityId), numberFormat);
      return formatMath(`${getQuantity(quantityId).symbol} = ${text}`);
    }

    const inputTexts = QUANTITY_IDS.flatMap((quantityId) => {
      const value = values[quantityId];
      return value === undefined ? [] : [formatAssignment(quantityId, value)];
    });
    return {
      title: formatAssignment(targetId, result),
      subtitle: [t(`engineering.calculators.${calculatorId}`), ...inputTexts].join(' · '),
    };
  },
});
