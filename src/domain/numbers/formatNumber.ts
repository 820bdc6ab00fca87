import { getDecimalMark, getGroupMark, type NumberFormat } from './NumberFormat';

export const MINUS_SIGN = '−';

const DECIMAL_STRING = /^(-?)(\d+)(?:\.(\d+))?(?:e\+?(-?\d+))?$/i;
const LAST_GROUP_SIZE = 3;

export function groupDigits(digits: string, numberFormat: NumberFormat): string {
  const groupSize = numberFormat === 'indian' ? 2 : 3;
  const groupMark = getGroupMark(numberFormat);
  let grouped = digits.slice(-LAST_GROUP_SIZE);
  for (let endIndex = digits.length - LAST_GROUP_SIZE; endIndex > 0; endIndex -= groupSize) {
    grouped = digits.slice(Math.max(0, endIndex - groupSize), endIndex) + groupMark + grouped;
  }
  return grouped;
}

/** Formats a decimal string for display without rounding it. "1.5e+30" becomes "1.5E30". */
export function formatNumber(value: string, numberFormat: NumberFormat): string {
  const match = DECIMAL_STRING.exec(value);
  if (match === null) {
    throw new Error(`value "${value}" is not a decimal string`);
  }
  const [, sign, integerDigits = '', fractionDigits, exponent] = match;
  const signPart = sign === '-' ? MINUS_SIGN : '';
  const fractionPart =
    fractionDigits === undefined ? '' : getDecimalMark(numberFormat) + fractionDigits;
  const exponentPart = exponent === undefined ? '' : `E${exponent.replace('-', MINUS_SIGN)}`;
  return signPart + groupDigits(integerDigits, numberFormat) + fractionPart + exponentPart;
}

/** Formats a decimal string for a text field or the clipboard: ungrouped, with an ASCII minus. */
export function formatPlainNumber(value: string, numberFormat: NumberFormat): string {
  return value.replace('.', getDecimalMark(numberFormat)).replace(/e\+?/, 'E');
}
