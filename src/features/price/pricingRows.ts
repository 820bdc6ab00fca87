import type { TFunction } from 'i18next';

import type { SummaryContext } from '../../common/history/ToolHistory';
import { isLoss, type Pricing } from '../../domain/price/calculatePrice';
import type { ReportRow } from '../../domain/report/Report';

export function getUnitProfitLabel({ unit }: Pricing, t: TFunction): string {
  return isLoss(unit) ? t('price.loss') : t('price.profit');
}

export function getBatchProfitLabel({ batch }: Pricing, t: TFunction): string {
  return isLoss(batch) ? t('price.totalLoss') : t('price.totalProfit');
}

/** Lists the margin and the markup, without one that would divide by zero. */
export function listPercentRows(
  { marginPercent, markupPercent }: Pricing,
  { t, formatPercent }: SummaryContext,
): ReportRow[] {
  const rows = [];
  if (marginPercent !== null) {
    rows.push({ label: t('price.margin'), value: formatPercent(marginPercent) });
  }
  if (markupPercent !== null) {
    rows.push({ label: t('price.modes.markup'), value: formatPercent(markupPercent) });
  }
  return rows;
}

/** Lists three amounts of the whole batch, then their sum. */
export function listBatchRows(
  pricing: Pricing,
  currency: string,
  { t, formatMoney }: SummaryContext,
): ReportRow[] {
  const { cost, profit, tax, gross } = pricing.batch;
  return [
    { label: t('price.totalCost'), value: formatMoney(cost, currency) },
    { label: getBatchProfitLabel(pricing, t), value: formatMoney(profit, currency) },
    { label: t('price.totalTax'), value: formatMoney(tax, currency) },
    { label: t('price.invoiceTotal'), value: formatMoney(gross, currency) },
  ];
}
