import type { SummaryContext } from '../../common/history/ToolHistory';
import { getQuantity, type QuantityId } from '../../domain/engineering/quantities';

/** Returns the name with the symbol that the formula and diagram use: "Force (F)". */
export function formatQuantityLabel(
  quantityId: QuantityId,
  { t, formatMath }: SummaryContext,
): string {
  const name = t(`engineering.quantities.${quantityId}`);
  const { symbol } = getQuantity(quantityId);
  return name === symbol ? name : `${name} ${formatMath(`(${symbol})`)}`;
}
