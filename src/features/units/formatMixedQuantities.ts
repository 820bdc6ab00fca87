import type { Formatters } from '../../common/formatting/createFormatters';
import { formatQuantity } from '../../common/units/formatQuantity';
import type { Conversion } from '../../domain/units/convertToCategory';

/** Returns "5 ft 10.87 in", or undefined when the conversion has no such form. */
export function formatMixedQuantities(
  { mixedQuantities }: Conversion,
  formatters: Formatters,
): string | undefined {
  const parts = mixedQuantities?.map(({ value, unitId }) =>
    formatQuantity(value, unitId, formatters),
  );
  return parts && formatters.formatMath(parts.join(' '));
}
