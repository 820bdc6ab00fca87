import { endsWithOperand, NAME_PATTERN } from './formatExpression';
import type { BinaryOperator, ConstantName, FunctionName } from './syntax';

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

/** Apart from "()" and "backspace", a key is the text that it inserts. */
export type EditKey =
  | DigitKey
  | '.'
  | 'E'
  | BinaryOperator
  | '%'
  | '!'
  | '^2'
  | '('
  | ')'
  | '()'
  | ConstantName
  | `${FunctionName}(`
  | 'ℯ^('
  | '10^('
  | 'backspace';

export interface EditorContent {
  expression: string;
  cursorIndex: number;
}

const LAST_GLYPH = new RegExp(`(?:${NAME_PATTERN}|.)$`);

function getTrailingNumber(text: string): string {
  const lastWord = text.match(/[\d.]+(?:E[+−-]?\d*)?|[^\d.]/g)?.pop() ?? '';
  return /^[\d.]/.test(lastWord) ? lastWord : '';
}

function canCloseGroup(before: string): boolean {
  return endsWithOperand(before) && before.split('(').length > before.split(')').length;
}

/** A second operator replaces the first, except for a minus that is a sign. */
function appendOperator(before: string, operator: BinaryOperator): string {
  if (operator === '−' && /(?:^|[×÷^(E])$/.test(before)) {
    return before + operator;
  }
  const operand = before.replace(/E?[+−×÷^]*$/, '');
  if (operator === '−' && before.endsWith('−')) {
    return before;
  }
  return endsWithOperand(operand) ? operand + operator : operand;
}

function appendDecimalPoint(before: string, after: string): string {
  const number = getTrailingNumber(before);
  if (/[.E]/.test(number) || /^\d*\./.test(after)) {
    return before;
  }
  return before + (number === '' ? '0.' : '.');
}

/** Returns the text before the cursor after `key`. A key that is not valid there changes nothing. */
function applyKey(before: string, after: string, key: EditKey): string {
  switch (key) {
    case 'backspace':
      return before.replace(LAST_GLYPH, '');
    case '+':
    case '−':
    case '×':
    case '÷':
    case '^':
      return appendOperator(before, key);
    case '.':
      return appendDecimalPoint(before, after);
    case 'E':
      return /^[\d.]+$/.test(getTrailingNumber(before)) ? before + key : before;
    case '%':
    case '!':
    case '^2':
      return endsWithOperand(before) ? before + key : before;
    case ')':
      return canCloseGroup(before) ? before + key : before;
    case '()':
      return before + (canCloseGroup(before) ? ')' : '(');
    case '10^(':
      return appendOperand(before, key);
    default:
      return before.endsWith('0') && /\d/.test(key) && getTrailingNumber(before) === '0'
        ? before.slice(0, -1) + key
        : before + key;
  }
}

/** Puts "×" between two numbers, whose digits would otherwise join. */
function appendOperand(before: string, text: string): string {
  return /[\d.]$/.test(before) && /^[\d.]/.test(text) ? `${before}×${text}` : before + text;
}

export function editExpression(
  { expression, cursorIndex }: EditorContent,
  key: EditKey,
): EditorContent {
  const after = expression.slice(cursorIndex);
  const before = applyKey(expression.slice(0, cursorIndex), after, key);
  return { expression: before + after, cursorIndex: before.length };
}

/** Inserts the canonical expression `text` at the cursor. */
export function insertIntoExpression(
  { expression, cursorIndex }: EditorContent,
  text: string,
): EditorContent {
  const before = appendOperand(expression.slice(0, cursorIndex), text);
  return {
    expression: appendOperand(before, expression.slice(cursorIndex)),
    cursorIndex: before.length,
  };
}

/** Removes the operators, names and "(" at the end of `expression` that still need an operand. */
export function trimIncompleteEnd(expression: string): string {
  let trimmed = expression;
  while (trimmed !== '' && !endsWithOperand(trimmed)) {
    trimmed = trimmed.slice(0, -1);
  }
  return trimmed;
}
