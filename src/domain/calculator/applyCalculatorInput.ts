import {
  editExpression,
  insertIntoExpression,
  trimIncompleteEnd,
  type EditKey,
} from '../expression/editExpression';
import type { Step } from '../expression/evaluateSteps';
import { parseLiteral } from '../expression/real/parseLiteral';
import { isExact, isNegative, type Real } from '../expression/real/Real';
import type { AngleMode } from '../expression/syntax';
import { MAX_EXPRESSION_LENGTH } from '../expression/tokenizeExpression';
import { createCalculatorState, toLiteral, type CalculatorState } from './CalculatorState';
import { createAnswerSteps } from './createAnswerSteps';
import { getCalculatorOutcome } from './getCalculatorOutcome';

export type CalculatorKey = EditKey | 'clear' | '=';

const KEYS_THAT_BIND_TIGHTER_THAN_MINUS: CalculatorKey[] = ['^', '^2', '!'];
const CONTINUATION_KEYS: CalculatorKey[] = [
  '+',
  '−',
  '×',
  '÷',
  '%',
  ...KEYS_THAT_BIND_TIGHTER_THAN_MINUS,
];

/** Returns the shown digits where they are the exact value, and "Ans" where they are rounded. */
function getContinuationOperand(real: Real, roundedValue: string, key: CalculatorKey): string {
  const shownValue = parseLiteral(roundedValue.toUpperCase());
  const isShownExactly = isExact(real) && isExact(shownValue) && real.equals(shownValue);
  const losesSign = isNegative(real) && KEYS_THAT_BIND_TIGHTER_THAN_MINUS.includes(key);
  return isShownExactly && !losesSign ? toLiteral(roundedValue) : 'Ans';
}

/** After "=", makes the result "Ans" and starts the next expression. */
function startNextExpression(
  state: CalculatorState,
  key: CalculatorKey,
  angleMode: AngleMode,
): CalculatorState {
  const outcome = state.isCommitted ? getCalculatorOutcome(state, angleMode) : null;
  if (outcome?.status !== 'ok' || key === 'backspace') {
    return state;
  }
  const step: Step = { expression: state.expression, angleMode };
  const expression = CONTINUATION_KEYS.includes(key)
    ? getContinuationOperand(outcome.real, outcome.value, key)
    : '';
  return createCalculatorState(
    expression,
    createAnswerSteps(state.answerSteps, step, outcome.real),
  );
}

function commitExpression(state: CalculatorState, angleMode: AngleMode): CalculatorState {
  const expression = trimIncompleteEnd(state.expression);
  const openGroupCount = Math.max(0, expression.split('(').length - expression.split(')').length);
  const closedExpression = (expression + ')'.repeat(openGroupCount)).slice(
    0,
    MAX_EXPRESSION_LENGTH,
  );
  const committedState = {
    ...createCalculatorState(closedExpression, state.answerSteps),
    isCommitted: true,
  };
  return getCalculatorOutcome(committedState, angleMode).status === 'ok' ? committedState : state;
}

export function applyCalculatorKey(
  state: CalculatorState,
  key: CalculatorKey,
  angleMode: AngleMode,
): CalculatorState {
  if (key === '=') {
    return commitExpression(state, angleMode);
  }
  const editableState = startNextExpression(state, key, angleMode);
  if (key === 'clear') {
    return createCalculatorState('', editableState.answerSteps);
  }
  return { ...editableState, ...editExpression(editableState, key), isCommitted: false };
}

/** Inserts the canonical expression `text`, as from the clipboard. */
export function applyCalculatorText(
  state: CalculatorState,
  text: string,
  angleMode: AngleMode,
): CalculatorState {
  const editableState = startNextExpression(state, /^[+×÷]/.test(text) ? '+' : 'clear', angleMode);
  return { ...editableState, ...insertIntoExpression(editableState, text), isCommitted: false };
}
