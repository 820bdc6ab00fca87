import { type } from 'arktype';

import { formatExpression } from '../../../domain/expression/formatExpression';
import { defineToolHistory } from '../ToolHistory';

export const stepSchema = type({ expression: 'string', angleMode: "'deg' | 'rad'" });
export const calculatorModeSchema = type("'basic' | 'scientific'");

export const calculatorHistory = defineToolHistory({
  inputsSchema: stepSchema.and({ mode: calculatorModeSchema, answerSteps: stepSchema.array() }),
  createSummary: ({ expression }, result, { formatMath, formatNumber, numberFormat }) => ({
    title: formatNumber(result),
    subtitle: formatMath(formatExpression(expression, numberFormat)),
  }),
});
