import { createFormulaFormatter } from '../../../common/formatting/createFormulaFormatter';
import type { SummaryContext } from '../../../common/history/ToolHistory';
import { toMoneyString } from '../../../domain/money/roundMoney';
import { Decimal } from '../../../domain/numbers/Decimal';
import type { ReportRow } from '../../../domain/report/Report';
import { ZAKAT_PERCENT, type ZakatAssessment } from '../../../domain/zakat/calculateZakat';
import {
  getHeldQuantity,
  getNisabQuantity,
  GRAMS_PER_UNIT,
  listHeldMetals,
  PURE_KARATS,
  type MetalQuantity,
} from '../../../domain/zakat/metalQuantities';
import type { ZakatInputs } from '../../../domain/zakat/ZakatInputs';
import { getNisabStatusLabel } from './zakatLabels';

/** Writes "weight × purity × unit conversion × price = amount" without the factors that are 1. */
function formatValuation(
  { metal, weight, unit, karats }: MetalQuantity,
  amount: string,
  { prices, priceUnit }: ZakatInputs,
  { formatMath, formatNumber }: SummaryContext,
): string {
  const isConverted = unit !== priceUnit;
  const terms = [
    formatNumber(weight),
    karats !== PURE_KARATS && `× ${formatNumber(karats)}/${PURE_KARATS}`,
    isConverted && unit !== 'gram' && `× ${formatNumber(GRAMS_PER_UNIT[unit])}`,
    isConverted && priceUnit !== 'gram' && `÷ ${formatNumber(GRAMS_PER_UNIT[priceUnit])}`,
    `× ${formatNumber(prices[metal])} = ${formatNumber(amount)}`,
  ];
  return formatMath(terms.filter(Boolean).join(' '));
}

function formatAssetSum(
  { cash, tradeGoods, receivables, currency }: ZakatInputs,
  { metalValues }: ZakatAssessment,
  { formatNumber }: SummaryContext,
): string {
  const terms = [cash, metalValues.gold, metalValues.silver, tradeGoods, receivables]
    .filter((amount) => !new Decimal(amount).isZero())
    .map((amount) => formatNumber(toMoneyString(amount, currency)));
  return terms.join(' + ') || '0';
}

export function listZakatSteps(
  inputs: ZakatInputs,
  assessment: ZakatAssessment,
  context: SummaryContext,
): ReportRow[] {
  const { t, formatMath } = context;
  const formatFormula = createFormulaFormatter(context);
  const { metalValues, thresholds, nisab, netAssets, isNisabMet, zakatDue } = assessment;
  const debts = toMoneyString(inputs.debts, inputs.currency);

  const holdingSteps = listHeldMetals(inputs).map((metal) => ({
    label: t(`zakat.metals.${metal}`),
    value: formatValuation(getHeldQuantity(metal, inputs), metalValues[metal], inputs, context),
  }));
  const thresholdSteps = thresholds.map(({ metal, amount }) => ({
    label: t(`zakat.nisabOf.${metal}`),
    value: formatValuation(getNisabQuantity(metal), amount, inputs, context),
  }));
  const assetSum = formatAssetSum(inputs, assessment, context);
  return [
    ...holdingSteps,
    {
      label: t('zakat.netAssets'),
      value: formatMath(assetSum + formatFormula` − ${debts} = ${netAssets}`),
    },
    ...thresholdSteps,
    {
      label: getNisabStatusLabel(assessment, t),
      value: isNisabMet
        ? formatFormula`${netAssets} ≥ ${nisab.amount}`
        : formatFormula`${netAssets} < ${nisab.amount}`,
    },
    {
      label: t('zakat.due'),
      value: isNisabMet
        ? formatFormula`${netAssets} × ${ZAKAT_PERCENT}% = ${zakatDue}`
        : formatFormula`${zakatDue}`,
    },
  ];
}
