import { createFormulaFormatter } from '../../common/formatting/createFormulaFormatter';
import type { SummaryContext } from '../../common/history/ToolHistory';
import type { Pricing } from '../../domain/price/calculatePrice';
import { calculateCostPerUnit } from '../../domain/price/costs';
import type { PriceInputs } from '../../domain/price/PriceInputs';
import type { ReportRow } from '../../domain/report/Report';
import { getBatchProfitLabel, getUnitProfitLabel } from './pricingRows';

/** The price comes from the unrounded cost, so the steps show more of it than the minor unit. */
const COST_FRACTION_DIGITS = 6;

export function listPriceSteps(
  inputs: PriceInputs,
  pricing: Pricing,
  context: SummaryContext,
): ReportRow[] {
  const { t } = context;
  const formatFormula = createFormulaFormatter(context);
  const { mode, unitCost, extraCosts, quantity, profitPercent, taxPercent } = inputs;
  const { unit, batch, marginPercent, markupPercent } = pricing;
  const price = unit.net;
  const cost = calculateCostPerUnit(inputs).toDecimalPlaces(COST_FRACTION_DIGITS).toFixed();
  const priceFormula =
    mode === 'markup'
      ? formatFormula`${cost} × (1 + ${profitPercent}%) = ${price}`
      : formatFormula`${cost} ÷ (1 − ${profitPercent}%) = ${price}`;

  const steps = [
    {
      label: t('price.cost'),
      value: formatFormula`${unitCost} + ${extraCosts} ÷ ${quantity} = ${cost}`,
    },
    { label: t('price.sellingPrice'), value: priceFormula },
    {
      label: t('price.priceWithTax'),
      value: formatFormula`${price} × (1 + ${taxPercent}%) = ${unit.gross}`,
    },
    {
      label: getUnitProfitLabel(pricing, t),
      value: formatFormula`${price} − ${unit.cost} = ${unit.profit}`,
    },
    {
      label: getBatchProfitLabel(pricing, t),
      value: formatFormula`${quantity} × ${price} − ${batch.cost} = ${batch.profit}`,
    },
  ];
  if (marginPercent !== null) {
    const value = formatFormula`(${price} − ${cost}) ÷ ${price} = ${marginPercent}%`;
    steps.push({ label: t('price.margin'), value });
  }
  if (markupPercent !== null) {
    const value = formatFormula`(${price} − ${cost}) ÷ ${cost} = ${markupPercent}%`;
    steps.push({ label: t('price.modes.markup'), value });
  }
  return steps;
}
