import { evaluateSteps, parseStep, type Step } from '../expression/evaluateSteps';
import { ExpressionError } from '../expression/ExpressionError';
import { PRECISIONS, type Precision } from '../expression/real/Precision';
import { isExact, type Real } from '../expression/real/Real';

/** Every key evaluates all steps, so a longer chain is replaced by its value to `COLLAPSED_DIGITS`. */
const MAX_STEP_COUNT = 20;
const COLLAPSED_DIGITS = 100;

function toExpression(real: Real, precision?: Precision): string {
  if (isExact(real)) {
    return real.toFraction();
  }
  if (real.errorLog > -COLLAPSED_DIGITS && precision !== PRECISIONS.at(-1)) {
    throw new ExpressionError('insufficientPrecision');
  }
  return real.value.toSignificantDigits(COLLAPSED_DIGITS).toExponential();
}

/** Returns the steps of the next "Ans", after `step` has evaluated to `real`. */
export function createAnswerSteps(earlierSteps: Step[], step: Step, real: Real): Step[] {
  if (isExact(real)) {
    return [{ ...step, expression: toExpression(real) }];
  }
  const steps = step.expression.includes('Ans') ? [...earlierSteps, step] : [step];
  if (steps.length > MAX_STEP_COUNT) {
    return [{ ...step, expression: evaluateSteps(steps.map(parseStep), toExpression) }];
  }
  return steps;
}
