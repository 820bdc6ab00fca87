import { formatNumber } from '../../domain/numbers/formatNumber';
import { getUnit, getUnitSymbol, isUnitId, type UnitId } from '../../domain/units/units';
import type { Formatters } from '../formatting/createFormatters';

const TERM_SYMBOLS: Record<string, string> = { '/': '÷', pi: 'π' };

/** Returns "1 yr = 365.25 d" for a unit whose definition is a choice, and otherwise undefined. */
export function formatUnitDefinition(
  unitId: UnitId,
  { numberFormat, formatMath }: Formatters,
): string | undefined {
  const { symbol, definition, isAmbiguous } = getUnit(unitId);
  if (!isAmbiguous) {
    return undefined;
  }
  const formatTerm = (term: string) =>
    isUnitId(term) ? getUnitSymbol(term) : (TERM_SYMBOLS[term] ?? formatNumber(term, numberFormat));
  const formattedDefinition = definition.split(' ').map(formatTerm).join(' ').replace(' π', 'π');
  return formatMath(`1 ${symbol} = ${formattedDefinition}`);
}
