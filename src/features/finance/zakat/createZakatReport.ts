import type { SummaryContext } from '../../../common/history/ToolHistory';
import { padAmount } from '../../../domain/money/padAmount';
import { Decimal } from '../../../domain/numbers/Decimal';
import type { Report, ReportRow } from '../../../domain/report/Report';
import type { ZakatAssessment } from '../../../domain/zakat/calculateZakat';
import { listHeldMetals } from '../../../domain/zakat/metalQuantities';
import type { Metal, WeightUnit, ZakatInputs } from '../../../domain/zakat/ZakatInputs';
import { listZakatSteps } from './listZakatSteps';
import {
  getHoldingPeriodNote,
  getNisabRuleLabel,
  getNisabStatusLabel,
  getWeightSymbol,
} from './zakatLabels';

/** A Latin symbol stays to the right of `text`. "Tola" is a word, which follows it in reading order. */
function appendWeightSymbol(
  text: string,
  unit: WeightUnit,
  { t, formatMath }: SummaryContext,
): string {
  const textWithSymbol = `${text} ${getWeightSymbol(unit, t)}`;
  return unit === 'tola' ? textWithSymbol : formatMath(textWithSymbol);
}

function listHoldingRows(metal: Metal, inputs: ZakatInputs, context: SummaryContext): ReportRow[] {
  const { t, formatNumber } = context;
  const weightRow = {
    label: t(`zakat.metals.${metal}`),
    value: appendWeightSymbol(formatNumber(inputs[`${metal}Weight`]), inputs.weightUnit, context),
  };
  const purityRow = {
    label: t('zakat.goldPurity'),
    value: `${formatNumber(inputs.goldKarats)} ${t('zakat.karats')}`,
  };
  return metal === 'gold' ? [weightRow, purityRow] : [weightRow];
}

/** Lists the weights, prices and rule. The amounts that were entered are statement rows. */
function listInputRows(
  inputs: ZakatInputs,
  { thresholds }: ZakatAssessment,
  context: SummaryContext,
): ReportRow[] {
  const { t, formatUnroundedMoney } = context;
  const holdingRows = listHeldMetals(inputs).flatMap((metal) =>
    listHoldingRows(metal, inputs, context),
  );
  const priceRows = thresholds.map(({ metal, amount }) => {
    const priceText = formatUnroundedMoney(
      padAmount(inputs.prices[metal], amount),
      inputs.currency,
    );
    return {
      label: t(`zakat.prices.${metal}`),
      value: appendWeightSymbol(`${priceText} /`, inputs.priceUnit, context),
    };
  });
  const ruleRow = { label: t('zakat.nisabRule'), value: getNisabRuleLabel(inputs.nisabRule, t) };
  return [...holdingRows, ...priceRows, ruleRow];
}

/** Lists each asset that is held, then the totals and the nisab. */
function listStatementRows(
  { cash, tradeGoods, receivables, debts, currency }: ZakatInputs,
  { metalValues, totalAssets, netAssets, nisab }: ZakatAssessment,
  { t, formatMoney }: SummaryContext,
): ReportRow[] {
  const assets = [
    { label: t('zakat.cash'), amount: cash },
    { label: t('zakat.metals.gold'), amount: metalValues.gold },
    { label: t('zakat.metals.silver'), amount: metalValues.silver },
    { label: t('zakat.tradeGoods'), amount: tradeGoods },
    { label: t('zakat.receivables'), amount: receivables },
  ];
  return [
    ...assets.filter(({ amount }) => !new Decimal(amount).isZero()),
    { label: t('zakat.totalAssets'), amount: totalAssets },
    { label: t('zakat.debts'), amount: `-${debts}` },
    { label: t('zakat.netAssets'), amount: netAssets },
    { label: t(`zakat.nisabOf.${nisab.metal}`), amount: nisab.amount },
  ].map(({ label, amount }) => ({ label, value: formatMoney(amount, currency) }));
}

export function createZakatReport(
  inputs: ZakatInputs,
  assessment: ZakatAssessment,
  context: SummaryContext,
): Report {
  const { t, formatMoney } = context;
  const { currency } = inputs;
  return {
    title: t('zakat.statement'),
    inputs: listInputRows(inputs, assessment, context),
    results: [
      { label: t('zakat.due'), value: formatMoney(assessment.zakatDue, currency) },
      ...listStatementRows(inputs, assessment, context),
      {
        label: getNisabStatusLabel(assessment, t),
        value: getHoldingPeriodNote(assessment, currency, context),
      },
    ],
    steps: listZakatSteps(inputs, assessment, context),
  };
}
