import type { EditorContent } from '../expression/editExpression';
import type { Step } from '../expression/evaluateSteps';

export interface CalculatorState extends EditorContent {
  /** The steps that produced the "Ans" in `expression`. */
  answerSteps: Step[];
  /** True after "=": the next key continues from the result or starts again. */
  isCommitted: boolean;
}

export function createCalculatorState(expression = '', answerSteps: Step[] = []): CalculatorState {
  return { expression, cursorIndex: expression.length, answerSteps, isCommitted: false };
}

/** Converts a decimal string such as "-1.5e+30" to expression text. */
export function toLiteral(value: string): string {
  return value.replace(/e\+?/, 'E').replace(/-/g, '−');
}
