import { trimIncompleteEnd } from '../expression/editExpression';
import { evaluateToReal } from '../expression/evaluateExpression';
import type { ExpressionErrorCode } from '../expression/ExpressionError';
import { isExact, type Real } from '../expression/real/Real';
import type { AngleMode } from '../expression/syntax';
import { Decimal } from '../numbers/Decimal';
import type { CalculatorState } from './CalculatorState';

export type CalculatorOutcome =
  | { status: 'ok'; value: string; real: Real }
  | { status: 'error'; code: ExpressionErrorCode }
  | { status: 'incomplete'; lastValue: string | null };

const MAX_FRACTION_LENGTH = 13;

/** Enough for the 15 integer digits and the decimals that other tools accept. */
const FULL_PRECISION_DIGITS = 20;

export function getCalculatorOutcome(
  { expression, answerSteps }: CalculatorState,
  angleMode: AngleMode,
): CalculatorOutcome {
  const completePart = trimIncompleteEnd(expression);
  const result = evaluateToReal(completePart, angleMode, { answerSteps });
  if (result.status === 'incomplete' || completePart !== expression) {
    return {
      status: 'incomplete',
      lastValue: result.status === 'ok' ? result.value.rounded : null,
    };
  }
  return result.status === 'ok'
    ? { status: 'ok', value: result.value.rounded, real: result.value.real }
    : result;
}

/** Returns "625/3" when `real` is exactly a short fraction that is not an integer, or else null. */
export function getExactFraction(real: Real): string | null {
  const fraction = isExact(real) && real.d > 1n ? real.toFraction() : null;
  return fraction !== null && fraction.length <= MAX_FRACTION_LENGTH ? fraction : null;
}

/** Returns `real` as a decimal string with more digits than the result line shows. */
export function getFullPrecisionValue(real: Real, roundedValue: string): string {
  if (!isExact(real)) {
    return roundedValue;
  }
  return Decimal.div(String(real.s * real.n), String(real.d))
    .toSignificantDigits(FULL_PRECISION_DIGITS)
    .toString();
}
