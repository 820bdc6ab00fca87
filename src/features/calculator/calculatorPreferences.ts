import { type } from 'arktype';

import { calculatorModeSchema, stepSchema } from '../../common/history/tools/calculatorHistory';
import { definePreference } from '../../common/settings/usePreference';
import { createCalculatorState } from '../../domain/calculator/CalculatorState';

export type CalculatorMode = typeof calculatorModeSchema.infer;

export const MODE_PREFERENCE = definePreference({
  key: 'calculator.mode',
  schema: calculatorModeSchema,
  defaultValue: 'basic',
});

export const STATE_PREFERENCE = definePreference({
  key: 'calculator.state',
  schema: type({
    expression: 'string',
    cursorIndex: 'number.integer >= 0',
    answerSteps: stepSchema.array(),
    isCommitted: 'boolean',
  }),
  defaultValue: createCalculatorState(),
});
