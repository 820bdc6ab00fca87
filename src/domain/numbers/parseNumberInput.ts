import type { Result } from '../Result';
import { normalizeDigits } from './normalizeDigits';
import type { DecimalSeparator } from './NumberFormat';
import { removeCurrencyMarks } from './removeCurrencyMarks';

export type NumberInputErrorCode = 'empty' | 'unexpectedCharacter' | 'misplacedSeparator';

const SIGNED_NUMERAL = /^([+-]?) *([\d.,' ٫٬]*)$/;

/** Groups of three digits, or Indian groups of two before the last three, with one group mark. */
const WESTERN_GROUPING = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([, ])(?:\d{2}\1)+\d{3}$/;

const DECIMAL_MARKS = { dot: /[.٫]/, comma: /[,٫]/ };

/** Returns the unsigned decimal string, or null when `numeral` is invalid under `separator`. */
function readNumeral(numeral: string, separator: DecimalSeparator): string | null {
  const [integerPart = '', fractionDigits = '', ...extraParts] = numeral.split(
    DECIMAL_MARKS[separator],
  );
  const isIntegerPartValid =
    /^\d*$/.test(integerPart) ||
    WESTERN_GROUPING.test(integerPart) ||
    INDIAN_GROUPING.test(integerPart);
  if (extraParts.length > 0 || !isIntegerPartValid || !/^\d*$/.test(fractionDigits)) {
    return null;
  }
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
}

/**
 * Reads typed, pasted or scanned text as a decimal string that keeps the written decimals.
 * `decimalSeparator` decides only when both readings are valid, as in "1,234".
 */
export function parseNumberInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): Result<string, NumberInputErrorCode> {
  const normalizedText = normalizeDigits(text).replace(/ +/g, ' ').trim();
  const hasDigit = /\d/.test(normalizedText);
  const match = SIGNED_NUMERAL.exec(
    hasDigit ? removeCurrencyMarks(normalizedText) : normalizedText,
  );
  if (match === null) {
    return { status: 'error', code: 'unexpectedCharacter' };
  }
  if (!hasDigit) {
    return { status: 'error', code: 'empty' };
  }
  const [, sign, numeral = ''] = match;
  const otherSeparator = decimalSeparator === 'dot' ? 'comma' : 'dot';
  const magnitude = readNumeral(numeral, decimalSeparator) ?? readNumeral(numeral, otherSeparator);
  if (magnitude === null) {
    return { status: 'error', code: 'misplacedSeparator' };
  }
  const isNegative = sign === '-' && /[1-9]/.test(magnitude);
  return { status: 'ok', value: isNegative ? `-${magnitude}` : magnitude };
}

/** Returns true when `text` has two valid readings and `decimalSeparator` selects the grouped one. */
export function isAmbiguousGrouping(text: string, decimalSeparator: DecimalSeparator): boolean {
  const reading = parseNumberInput(text, decimalSeparator);
  const otherReading = parseNumberInput(text, decimalSeparator === 'dot' ? 'comma' : 'dot');
  if (reading.status === 'error' || otherReading.status === 'error') {
    return false;
  }
  return !reading.value.includes('.') && otherReading.value.includes('.');
}
