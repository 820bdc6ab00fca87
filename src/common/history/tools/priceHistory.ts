import { type } from 'arktype';

import { calculateCostPerUnit } from '../../../domain/price/costs';
import { PRICE_MODES } from '../../../domain/price/PriceInputs';
import { currencySchema, decimalSchema } from '../../../domain/schemas';
import { defineToolHistory } from '../ToolHistory';

export const priceHistory = defineToolHistory({
  inputsSchema: type({
    mode: type.enumerated(...PRICE_MODES),
    unitCost: decimalSchema,
    extraCosts: decimalSchema,
    quantity: decimalSchema,
    profitPercent: decimalSchema,
    taxPercent: decimalSchema,
    currency: currencySchema,
  }),
  createSummary: (inputs, result, { t, formatMoney, formatPercent }) => ({
    title: t('price.perUnit', { amount: formatMoney(result, inputs.currency) }),
    subtitle: t(`price.summaries.${inputs.mode}`, {
      cost: formatMoney(calculateCostPerUnit(inputs).toFixed(), inputs.currency),
      percent: formatPercent(inputs.profitPercent),
    }),
  }),
});
