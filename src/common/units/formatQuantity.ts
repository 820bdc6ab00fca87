import { formatNumber } from '../../domain/numbers/formatNumber';
import { getUnitSymbol, type UnitId } from '../../domain/units/units';
import type { Formatters } from '../formatting/createFormatters';

/** Formats a decimal string with its unit's symbol, without rounding it: "14.5038 psi", "90°". */
export function formatQuantity(
  value: string,
  unitId: UnitId,
  { numberFormat, formatMath }: Formatters,
): string {
  const separator = unitId === 'degree' ? '' : ' ';
  return formatMath(formatNumber(value, numberFormat) + separator + getUnitSymbol(unitId));
}
