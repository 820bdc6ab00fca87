import { type } from 'arktype';

import { decimalSchema } from '../../../domain/schemas';
import { defineToolHistory } from '../ToolHistory';

export const unitsHistory = defineToolHistory({
  inputsSchema: type({ value: decimalSchema }),
  createSummary: (inputs, result, { formatNumber }) => ({
    title: formatNumber(result),
    subtitle: formatNumber(inputs.value),
  }),
});
