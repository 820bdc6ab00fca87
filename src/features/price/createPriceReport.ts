import type { SummaryContext } from '../../common/history/ToolHistory';
import { padAmount } from '../../domain/money/padAmount';
import type { Pricing } from '../../domain/price/calculatePrice';
import type { PriceInputs } from '../../domain/price/PriceInputs';
import type { Report } from '../../domain/report/Report';
import { listPriceSteps } from './listPriceSteps';
import { getUnitProfitLabel, listBatchRows, listPercentRows } from './pricingRows';

export function createPriceReport(
  inputs: PriceInputs,
  pricing: Pricing,
  context: SummaryContext,
): Report {
  const { t, formatMoney, formatUnroundedMoney, formatNumber, formatPercent } = context;
  const { currency } = inputs;
  const { unit } = pricing;
  const unitCost = padAmount(inputs.unitCost, unit.net);
  return {
    title: t('tools.price'),
    inputs: [
      { label: t('price.unitCost'), value: formatUnroundedMoney(unitCost, currency) },
      { label: t('price.extraCosts'), value: formatMoney(inputs.extraCosts, currency) },
      { label: t('price.quantity'), value: formatNumber(inputs.quantity) },
      { label: t(`price.modes.${inputs.mode}`), value: formatPercent(inputs.profitPercent) },
      { label: t('tax.rate'), value: formatPercent(inputs.taxPercent) },
    ],
    results: [
      { label: t('price.sellingPrice'), value: formatMoney(unit.net, currency) },
      { label: t('price.priceWithTax'), value: formatMoney(unit.gross, currency) },
      { label: getUnitProfitLabel(pricing, t), value: formatMoney(unit.profit, currency) },
      ...listPercentRows(pricing, context),
      ...listBatchRows(pricing, currency, context),
    ],
    steps: listPriceSteps(inputs, pricing, context),
  };
}
