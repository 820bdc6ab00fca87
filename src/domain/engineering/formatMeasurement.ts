import { formatNumber } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/NumberFormat';
import { getQuantityUnitSymbol, isDimensionless, type QuantityUnitId } from './quantityUnits';

const NO_BREAK_SPACE = '\u00a0';

/** Formats a decimal string with its unit, so that a wrapped formula keeps the two together. */
export function formatMeasurement(
  value: string,
  unitId: QuantityUnitId,
  numberFormat: NumberFormat,
): string {
  const separator = isDimensionless(unitId) ? '' : NO_BREAK_SPACE;
  return formatNumber(value, numberFormat) + separator + getQuantityUnitSymbol(unitId);
}
