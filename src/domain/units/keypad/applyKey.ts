import { editExpression, type DigitKey } from '../../expression/editExpression';
import {
  createKeypadInput,
  DEFAULT_INPUT,
  evaluateKeypadInput,
  exceedsInputLimits,
  type KeypadInput,
} from './KeypadInput';

type EditingKey = DigitKey | '.' | '+' | '−' | '×' | '÷' | 'changeSign' | 'backspace';
export type KeypadKey = EditingKey | 'clear' | 'equals';

/** Captures what precedes the last operand, its sign, and its number, which may be empty. */
const LAST_OPERAND = /^(|.*?[+−×÷])(−?)([\d.]*(?:E[−-]?\d*)?)$/;

function changeSign(expression: string): string {
  const [, head = '', sign = '', number = ''] = LAST_OPERAND.exec(expression) ?? [];
  return head + (sign === '' ? '−' : '') + number;
}

function isReplacedBy(key: EditingKey, input: KeypadInput): boolean {
  // On a newly opened converter, "−" and "4" mean −4, not 1 − 4.
  if (key === '−' || key === 'changeSign') {
    return input === DEFAULT_INPUT;
  }
  return input.isSelected && /^[\d.]$/.test(key);
}

/** Returns `input` after a press of `key`, or null when the number or the expression is full. */
export function applyKey(input: KeypadInput, key: KeypadKey): KeypadInput | null {
  if (key === 'clear') {
    return { expression: '', isSelected: false };
  }
  if (key === 'equals') {
    const result = evaluateKeypadInput(input);
    return result.status === 'ok' ? createKeypadInput(result.value) : input;
  }
  const previous = isReplacedBy(key, input) ? '' : input.expression;
  const expression =
    key === 'changeSign'
      ? changeSign(previous)
      : editExpression({ expression: previous, cursorIndex: previous.length }, key).expression;
  return exceedsInputLimits(expression) ? null : { expression, isSelected: false };
}
