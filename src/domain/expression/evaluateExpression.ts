import type { Result } from '../Result';
import { evaluateSteps, parseStep, type Step } from './evaluateSteps';
import { getErrorCode, type ExpressionErrorCode } from './ExpressionError';
import { isIncomplete, parseExpression } from './parseExpression';
import type { Real } from './real/Real';
import { roundResult } from './real/roundResult';
import type { AngleMode } from './syntax';
import { tokenizeExpression } from './tokenizeExpression';

export type ExpressionResult<Value = string> =
  Result<Value, ExpressionErrorCode> | { status: 'incomplete' };

interface EvaluationOptions {
  /** The steps that produced "Ans". Keeping them, not a number, keeps "Ans" unrounded. */
  answerSteps?: Step[];
}

/** Like `evaluateExpression`, and also returns the unrounded value. */
export function evaluateToReal(
  expression: string,
  angleMode: AngleMode,
  { answerSteps = [] }: EvaluationOptions = {},
): ExpressionResult<{ real: Real; rounded: string }> {
  try {
    const tokens = tokenizeExpression(expression);
    if (isIncomplete(tokens)) {
      return { status: 'incomplete' };
    }
    const earlierSteps = tokens.some(({ text }) => text === 'Ans')
      ? answerSteps.map(parseStep)
      : [];
    const steps = [...earlierSteps, { tree: parseExpression(tokens), angleMode }];
    return {
      status: 'ok',
      value: evaluateSteps(steps, (real, precision) => ({
        real,
        rounded: roundResult(real, precision),
      })),
    };
  } catch (error) {
    return { status: 'error', code: getErrorCode(error) };
  }
}

/** Evaluates `expression` to 15 correctly rounded significant digits. */
export function evaluateExpression(
  expression: string,
  angleMode: AngleMode,
  options?: EvaluationOptions,
): ExpressionResult {
  const result = evaluateToReal(expression, angleMode, options);
  return result.status === 'ok' ? { status: 'ok', value: result.value.rounded } : result;
}
