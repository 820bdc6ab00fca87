import { type } from 'arktype';

import { getAmountRules, PERCENT_RULES } from '../../../common/money/moneyFieldRules';
import { useToolCurrency } from '../../../common/money/useToolCurrency';
import { hasInvalidField } from '../../../common/number-input/hasInvalidField';
import { useNumberField, type NumberField } from '../../../common/number-input/useNumberField';
import { useRememberedNumberField } from '../../../common/number-input/useRememberedNumberField';
import { definePreference } from '../../../common/settings/usePreference';
import { useRememberedChoice } from '../../../common/settings/useRememberedChoice';
import { TAX_MODES, type TaxInputs } from '../../../domain/tax/TaxInputs';

const MODE_PREFERENCE = definePreference({
  key: 'tax.mode',
  schema: type.enumerated(...TAX_MODES),
  defaultValue: 'add',
});

export interface TaxForm {
  mode: TaxInputs['mode'];
  currency: string;
  amount: NumberField;
  ratePercent: NumberField;
  isInvalid: boolean;
  /** Null while a field is empty or invalid. */
  inputs: TaxInputs | null;
  setMode: (mode: TaxInputs['mode']) => void;
  setCurrency: (currency: string) => void;
  /** Keeps the remembered rate. */
  clearAmounts: () => void;
}

export function useTaxForm(initialInputs: Partial<TaxInputs>): TaxForm {
  const [mode, setMode] = useRememberedChoice(MODE_PREFERENCE, initialInputs.mode);
  const [currency, setCurrency] = useToolCurrency('tax.currency', initialInputs.currency);
  // A negative amount is a refund or a credit note.
  const amount = useNumberField(initialInputs.amount, {
    ...getAmountRules(currency),
    allowsNegative: true,
  });
  const ratePercent = useRememberedNumberField(
    'tax.ratePercent',
    initialInputs.ratePercent,
    PERCENT_RULES,
  );
  return {
    mode,
    currency,
    amount,
    ratePercent,
    isInvalid: hasInvalidField([amount, ratePercent]),
    inputs:
      amount.value === null || ratePercent.value === null
        ? null
        : { mode, amount: amount.value, ratePercent: ratePercent.value, currency },
    setMode,
    setCurrency,
    clearAmounts: () => amount.setValue(null),
  };
}
