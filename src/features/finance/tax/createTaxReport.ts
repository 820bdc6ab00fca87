import { createFormulaFormatter } from '../../../common/formatting/createFormulaFormatter';
import type { SummaryContext } from '../../../common/history/ToolHistory';
import type { Report, ReportRow } from '../../../domain/report/Report';
import type { TaxBreakdown } from '../../../domain/tax/calculateTax';
import type { TaxInputs } from '../../../domain/tax/TaxInputs';

/** The amount that the user enters in each mode, and the one that is calculated from it. */
export const AMOUNT_ROLES = {
  add: { source: 'net', target: 'gross' },
  extract: { source: 'gross', target: 'net' },
} as const;

export function listTaxSteps(
  { mode, ratePercent }: TaxInputs,
  { net, tax, gross }: TaxBreakdown,
  context: SummaryContext,
): ReportRow[] {
  const { t } = context;
  const formatFormula = createFormulaFormatter(context);
  return [
    mode === 'add'
      ? { label: t('tax.gross'), value: formatFormula`${net} × (1 + ${ratePercent}%) = ${gross}` }
      : { label: t('tax.net'), value: formatFormula`${gross} ÷ (1 + ${ratePercent}%) = ${net}` },
    { label: t('tax.tax'), value: formatFormula`${gross} − ${net} = ${tax}` },
  ];
}

export function createTaxReport(
  inputs: TaxInputs,
  breakdown: TaxBreakdown,
  context: SummaryContext,
): Report {
  const { t, formatMoney, formatPercent } = context;
  const { source, target } = AMOUNT_ROLES[inputs.mode];
  const formatAmount = (amount: string) => formatMoney(amount, inputs.currency);
  return {
    title: t('finance.sections.tax'),
    inputs: [
      { label: t(`tax.${source}Amount`), value: formatAmount(breakdown[source]) },
      { label: t('tax.rate'), value: formatPercent(inputs.ratePercent) },
    ],
    results: [
      { label: t(`tax.${target}Amount`), value: formatAmount(breakdown[target]) },
      { label: t('tax.tax'), value: formatAmount(breakdown.tax) },
    ],
    steps: listTaxSteps(inputs, breakdown, context),
  };
}
