import { trimIncompleteEnd } from '../../expression/editExpression';
import { evaluateExpression, type ExpressionResult } from '../../expression/evaluateExpression';
import { Decimal } from '../../numbers/Decimal';

const MAX_DIGIT_COUNT = 15;
const MAX_INPUT_LENGTH = 40;

export interface KeypadInput {
  /** A canonical expression of numbers and + − × ÷. */
  expression: string;
  /** The next digit replaces the expression. */
  isSelected: boolean;
  /** The received or pasted value, when it had more digits than the keypad accepts. */
  unroundedValue?: string;
}

/** What the converter opens with. */
export const DEFAULT_INPUT: KeypadInput = { expression: '1', isSelected: true };

export function exceedsInputLimits(expression: string): boolean {
  const significantDigitRuns = expression.replace(/\./g, '').match(/[1-9]\d*/g) ?? [];
  return (
    expression.length > MAX_INPUT_LENGTH ||
    significantDigitRuns.some((digits) => digits.length > MAX_DIGIT_COUNT)
  );
}

/** Returns a decimal string with no more digits than the keypad accepts. */
export function roundToInputDigits(value: Decimal): string {
  const rounded = value.toSignificantDigits(MAX_DIGIT_COUNT);
  return rounded.e < MAX_DIGIT_COUNT ? rounded.toString() : rounded.toExponential();
}

/** Returns the selected input that holds the decimal string `value`. */
export function createKeypadInput(value: string): KeypadInput {
  const decimal = new Decimal(value);
  const roundedValue = roundToInputDigits(decimal);
  const expression = roundedValue.replace(/^-/, '−').replace(/e\+?/, 'E');
  return {
    expression,
    isSelected: true,
    unroundedValue: decimal.equals(roundedValue) ? undefined : value,
  };
}

export function hasArithmetic(expression: string): boolean {
  return /[\d.][+−×÷]/.test(trimIncompleteEnd(expression));
}

/** Ignores a trailing operator, so that the result stays while the next operand is awaited. */
export function evaluateKeypadInput({ expression }: KeypadInput): ExpressionResult {
  return evaluateExpression(trimIncompleteEnd(expression), 'deg');
}
