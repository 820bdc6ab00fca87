import { formatNumber } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/NumberFormat';
import type { DecimalExpansion } from './expandDecimal';

/** Splits the formatted decimal at its period, which carries a bar. A rounded one starts with ≈. */
export function formatExpansion(
  { value, isExact, periodLength }: DecimalExpansion,
  numberFormat: NumberFormat,
): { leadingText: string; period: string } {
  const text = `${isExact ? '' : '≈ '}${formatNumber(value, numberFormat)}`;
  const periodIndex = text.length - periodLength;
  return { leadingText: text.slice(0, periodIndex), period: text.slice(periodIndex) };
}
