import { Decimal } from '../../domain/numbers/Decimal';
import type { SummaryContext } from '../history/ToolHistory';

const MAX_HINT_DIGITS = 20;

export function formatRoundingHint(
  unroundedValue: string,
  { t, formatNumber }: SummaryContext,
): string {
  const value = new Decimal(unroundedValue).toSignificantDigits(MAX_HINT_DIGITS).toString();
  return t('numberInput.roundedFrom', { value: formatNumber(value) });
}
