import { trimIncompleteEnd } from '../expression/editExpression';
import { evaluateExpression } from '../expression/evaluateExpression';
import { parsePastedExpression } from '../expression/parsePastedExpression';
import type { QueryContext } from './QueryContext';
import type { Reading } from './QuickAnswer';

const PLAIN_NUMBER = /^−?[\d.]+$/;
const BASIC_EXPRESSION = /^[\d.+−×÷%()]+$/;

/** A lone "e" starts a search, and "Ans" has no value outside the calculator. */
function isCalculation(expression: string): boolean {
  return /[\dπ]/.test(expression) && !PLAIN_NUMBER.test(expression) && !expression.includes('Ans');
}

/** Answers "12*4+5". A trailing operator is ignored, so that the answer stays while typing. */
export function answerExpression(
  query: string,
  { decimalSeparator, angleMode }: QueryContext,
): Reading[] {
  const parsed = parsePastedExpression(query.toLowerCase(), decimalSeparator);
  if (parsed.status === 'error' || !isCalculation(parsed.value)) {
    return [];
  }
  const expression = trimIncompleteEnd(parsed.value);
  const evaluation = evaluateExpression(expression, angleMode);
  if (evaluation.status !== 'ok') {
    const isReported = evaluation.status === 'error' && evaluation.code !== 'invalidSyntax';
    return isReported ? [{ ...evaluation, tool: 'calc' }] : [];
  }
  const mode = BASIC_EXPRESSION.test(expression) ? 'basic' : 'scientific';
  return [
    {
      status: 'ok',
      tool: 'calc',
      inputs: { expression, angleMode, mode, answerSteps: [] },
      result: evaluation.value,
    },
  ];
}
