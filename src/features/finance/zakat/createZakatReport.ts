import type { SummaryContext } from '../../../common/history/ToolHistory';
import { Decimal } from '../../../domain/numbers/Decimal';
import type { Report, ReportRow, ReportTable } from '../../../domain/report/Report';
import type { ZakatAssessment } from '../../../domain/zakat/calculateZakat';
import { listHeldMetals } from '../../../domain/zakat/metalQuantities';
import type { Metal, ZakatInputs } from '../../../domain/zakat/ZakatInputs';
import { listZakatSteps } from './listZakatSteps';
import {
  getHoldingPeriodNote,
  getNisabRuleLabel,
  getNisabStatusLabel,
  getWeightSymbol,
} from './zakatLabels';

function formatHolding(metal: Metal, inputs: ZakatInputs, context: SummaryContext): string {
  const { t, formatMath, formatNumber } = context;
  const formatMeasure = (value: string, unit: string) =>
    formatMath(`${formatNumber(value)} ${unit}`);
  const weightText = formatMeasure(inputs[`${metal}Weight`], getWeightSymbol(inputs.weightUnit, t));
  return metal === 'gold'
    ? `${weightText} · ${formatMeasure(inputs.goldKarats, t('zakat.karats'))}`
    : weightText;
}

/** Lists the inputs that were entered. */
function listInputRows(
  inputs: ZakatInputs,
  { thresholds }: ZakatAssessment,
  context: SummaryContext,
): ReportRow[] {
  const { t, formatMath, formatMoney, formatUnroundedMoney } = context;
  const { prices, currency } = inputs;
  const priceSymbol = getWeightSymbol(inputs.priceUnit, t);
  return [
    ...(['cash', 'tradeGoods', 'receivables', 'debts'] as const)
      .filter((name) => !new Decimal(inputs[name]).isZero())
      .map((name) => ({ label: t(`zakat.${name}`), value: formatMoney(inputs[name], currency) })),
    ...listHeldMetals(inputs).map((metal) => ({
      label: t(`zakat.metals.${metal}`),
      value: formatHolding(metal, inputs, context),
    })),
    ...thresholds.map(({ metal }) => ({
      label: t(`zakat.prices.${metal}`),
      value: formatMath(`${formatUnroundedMoney(prices[metal], currency)} / ${priceSymbol}`),
    })),
    { label: t('zakat.nisabRule'), value: getNisabRuleLabel(inputs.nisabRule, t) },
  ];
}

function createStatementTable(
  { cash, tradeGoods, receivables, debts, currency }: ZakatInputs,
  { metalValues, totalAssets, netAssets }: ZakatAssessment,
  { t, formatMoney }: SummaryContext,
): ReportTable {
  const items: [label: string, amount: string][] = [
    [t('zakat.cash'), cash],
    [t('zakat.metals.gold'), metalValues.gold],
    [t('zakat.metals.silver'), metalValues.silver],
    [t('zakat.tradeGoods'), tradeGoods],
    [t('zakat.receivables'), receivables],
    [t('zakat.totalAssets'), totalAssets],
    [t('zakat.debts'), `-${debts}`],
    [t('zakat.netAssets'), netAssets],
  ];
  return {
    title: t('zakat.breakdown'),
    columnTitles: [t('zakat.item'), t('tax.amount')],
    rows: items.map(([label, amount]) => [label, formatMoney(amount, currency)]),
  };
}

export function createZakatReport(
  inputs: ZakatInputs,
  assessment: ZakatAssessment,
  context: SummaryContext,
): Report {
  const { t, formatMoney } = context;
  const { currency } = inputs;
  const { zakatDue, netAssets, nisab } = assessment;
  return {
    title: t('zakat.statement'),
    inputs: listInputRows(inputs, assessment, context),
    results: [
      { label: t('zakat.due'), value: formatMoney(zakatDue, currency) },
      { label: t('zakat.netAssets'), value: formatMoney(netAssets, currency) },
      { label: t(`zakat.nisabOf.${nisab.metal}`), value: formatMoney(nisab.amount, currency) },
      {
        label: getNisabStatusLabel(assessment, t),
        value: getHoldingPeriodNote(assessment, currency, context),
      },
    ],
    steps: listZakatSteps(inputs, assessment, context),
    table: createStatementTable(inputs, assessment, context),
  };
}
