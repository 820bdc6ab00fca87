import { type } from 'arktype';

import {
  getAmountRules,
  PERCENT_RULES,
  UNIT_AMOUNT_RULES,
} from '../../common/money/moneyFieldRules';
import { useToolCurrency } from '../../common/money/useToolCurrency';
import { hasInvalidField } from '../../common/number-input/hasInvalidField';
import { useNumberField, type NumberField } from '../../common/number-input/useNumberField';
import { useRememberedNumberField } from '../../common/number-input/useRememberedNumberField';
import { definePreference } from '../../common/settings/usePreference';
import { useRememberedChoice } from '../../common/settings/useRememberedChoice';
import { PRICE_MODES, type PriceInputs } from '../../domain/price/PriceInputs';

export const DEFAULT_QUANTITY = '1';

const MODE_PREFERENCE = definePreference({
  key: 'price.mode',
  schema: type.enumerated(...PRICE_MODES),
  defaultValue: 'markup',
});

export interface PriceForm {
  fields: Record<Exclude<keyof PriceInputs, 'mode' | 'currency'>, NumberField>;
  isInvalid: boolean;
  /** Whether a cost and a markup or margin have been entered. */
  isComplete: boolean;
  /** An empty or invalid field has its default here, so check the two flags too. */
  inputs: PriceInputs;
  setMode: (mode: PriceInputs['mode']) => void;
  setCurrency: (currency: string) => void;
  /** Keeps the remembered tax rate. */
  clearAmounts: () => void;
}

export function usePriceForm(initialInputs: Partial<PriceInputs>): PriceForm {
  const [mode, setMode] = useRememberedChoice(MODE_PREFERENCE, initialInputs.mode);
  const [currency, setCurrency] = useToolCurrency('price.currency', initialInputs.currency);
  const unitCost = useNumberField(initialInputs.unitCost, UNIT_AMOUNT_RULES);
  const extraCosts = useNumberField(initialInputs.extraCosts, getAmountRules(currency));
  const quantity = useNumberField(initialInputs.quantity, { maxFractionDigits: 3 });
  const profitPercent = useNumberField(initialInputs.profitPercent, {
    ...PERCENT_RULES,
    allowsNegative: true,
  });
  const taxPercent = useRememberedNumberField(
    'price.taxPercent',
    initialInputs.taxPercent,
    PERCENT_RULES,
  );
  const fields = { unitCost, extraCosts, quantity, profitPercent, taxPercent };
  return {
    fields,
    isInvalid: hasInvalidField(Object.values(fields)),
    isComplete: !profitPercent.isEmpty && !(unitCost.isEmpty && extraCosts.isEmpty),
    inputs: {
      mode,
      unitCost: unitCost.value ?? '0',
      extraCosts: extraCosts.value ?? '0',
      quantity: quantity.value ?? DEFAULT_QUANTITY,
      profitPercent: profitPercent.value ?? '0',
      taxPercent: taxPercent.value ?? '0',
      currency,
    },
    setMode,
    setCurrency,
    clearAmounts: () =>
      [unitCost, extraCosts, quantity, profitPercent].forEach((field) => field.setValue(null)),
  };
}
