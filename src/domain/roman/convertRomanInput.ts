import type { DecimalSeparator } from '../numbers/NumberFormat';
import { parseNumberInput } from '../numbers/parseNumberInput';
import type { Result } from '../Result';
import { removeDirectionMarks } from '../text/directionMarks';

export interface RomanPart {
  symbol: string;
  value: number;
}

export interface RomanConversion {
  direction: 'toNumeral' | 'toNumber';
  numeral: string;
  /** The integer as a decimal string. */
  number: string;
  parts: RomanPart[];
}

export type RomanResult = Result<RomanConversion, 'empty' | 'outOfRange' | 'invalidNumeral'>;

const MAX_VALUE = 3999;
const STRICT_NUMERAL = /^M{0,3}(CM|CD|D?C{0,3})(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})$/;

/** In descending order of value. */
export const ROMAN_PARTS: readonly RomanPart[] = [
  { symbol: 'M', value: 1000 },
  { symbol: 'CM', value: 900 },
  { symbol: 'D', value: 500 },
  { symbol: 'CD', value: 400 },
  { symbol: 'C', value: 100 },
  { symbol: 'XC', value: 90 },
  { symbol: 'L', value: 50 },
  { symbol: 'XL', value: 40 },
  { symbol: 'X', value: 10 },
  { symbol: 'IX', value: 9 },
  { symbol: 'V', value: 5 },
  { symbol: 'IV', value: 4 },
  { symbol: 'I', value: 1 },
];

function createConversion(integer: number, direction: RomanConversion['direction']): RomanResult {
  const parts: RomanPart[] = [];
  let remainder = integer;
  for (const part of ROMAN_PARTS) {
    while (remainder >= part.value) {
      parts.push(part);
      remainder -= part.value;
    }
  }
  const numeral = parts.map(({ symbol }) => symbol).join('');
  return { status: 'ok', value: { direction, numeral, number: String(integer), parts } };
}

function convertNumber(value: string): RomanResult {
  const integer = parseInt(value, 10);
  const isInRange = /^\d+(\.0+)?$/.test(value) && integer >= 1 && integer <= MAX_VALUE;
  return isInRange
    ? createConversion(integer, 'toNumeral')
    : { status: 'error', code: 'outOfRange' };
}

function convertNumeral(numeral: string): RomanResult {
  if (!STRICT_NUMERAL.test(numeral)) {
    return { status: 'error', code: 'invalidNumeral' };
  }
  let integer = 0;
  let offset = 0;
  for (const { symbol, value } of ROMAN_PARTS) {
    while (numeral.startsWith(symbol, offset)) {
      integer += value;
      offset += symbol.length;
    }
  }
  return createConversion(integer, 'toNumber');
}

/** Converts a number to a numeral or a numeral to a number, whichever `text` is. */
export function convertRomanInput(text: string, decimalSeparator: DecimalSeparator): RomanResult {
  const parsed = parseNumberInput(text, decimalSeparator);
  if (parsed.status === 'ok') {
    return convertNumber(parsed.value);
  }
  if (parsed.code === 'empty') {
    return { status: 'error', code: 'empty' };
  }
  // NFKC expands numeral characters such as "Ⅻ". A Turkish keyboard capitalises "i" as "İ".
  return convertNumeral(
    removeDirectionMarks(text).normalize('NFKC').trim().toUpperCase().replace(/İ/g, 'I'),
  );
}
