import { decimalSchema } from '../../../domain/schemas';
import { unitPairSchema } from '../../../domain/units/unitPairSchema';
import { formatQuantity } from '../../units/formatQuantity';
import { defineToolHistory } from '../ToolHistory';

export const unitsHistory = defineToolHistory({
  /** `expression` is the arithmetic that gave `value`, when the user typed any. */
  inputsSchema: unitPairSchema.and({ value: decimalSchema, 'expression?': /^[\d.E+−×÷-]{1,40}$/ }),
  createSummary: ({ value, fromUnitId, toUnitId }, result, formatters) => ({
    title: formatQuantity(result, toUnitId, formatters),
    subtitle: formatQuantity(value, fromUnitId, formatters),
  }),
});
