import type { Result } from '../Result';
import type { DecimalSeparator } from './NumberFormat';
import { parseNumberInput, type NumberInputErrorCode } from './parseNumberInput';

export const MAX_INTEGER_DIGITS = 15;
export const DEFAULT_MAX_FRACTION_DIGITS = 15;

export interface NumberRules {
  /** Defaults to false. */
  allowsNegative?: boolean;
  /** 0 requires an integer. Trailing zeros do not count. */
  maxFractionDigits?: number;
}

export type NumberRuleErrorCode =
  NumberInputErrorCode | 'negative' | 'tooLarge' | 'notInteger' | 'tooManyDecimals';

/** Parses `text` and checks the value against `rules`. */
export function validateNumberInput(
  text: string,
  decimalSeparator: DecimalSeparator,
  { allowsNegative = false, maxFractionDigits = DEFAULT_MAX_FRACTION_DIGITS }: NumberRules = {},
): Result<string, NumberRuleErrorCode> {
  const parsed = parseNumberInput(text, decimalSeparator);
  if (parsed.status === 'error') {
    return parsed;
  }
  if (!allowsNegative && parsed.value.startsWith('-')) {
    return { status: 'error', code: 'negative' };
  }
  const [integerDigits = '', fractionDigits = ''] = parsed.value.replace('-', '').split('.');
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return { status: 'error', code: 'tooLarge' };
  }
  if (/[1-9]/.test(fractionDigits.slice(maxFractionDigits))) {
    return { status: 'error', code: maxFractionDigits === 0 ? 'notInteger' : 'tooManyDecimals' };
  }
  return parsed;
}
