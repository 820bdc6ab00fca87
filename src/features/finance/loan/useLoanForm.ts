import { type } from 'arktype';

import { getAmountRules, PERCENT_RULES } from '../../../common/money/moneyFieldRules';
import { useToolCurrency } from '../../../common/money/useToolCurrency';
import { hasInvalidField } from '../../../common/number-input/hasInvalidField';
import { useNumberField, type NumberField } from '../../../common/number-input/useNumberField';
import { definePreference } from '../../../common/settings/usePreference';
import { useRememberedChoice } from '../../../common/settings/useRememberedChoice';
import { LOAN_MODES, type LoanInputs, type LoanMode } from '../../../domain/loan/LoanInputs';

const MODE_PREFERENCE = definePreference({
  key: 'loan.mode',
  schema: type.enumerated(...LOAN_MODES),
  defaultValue: 'interest',
});

export interface LoanForm {
  mode: LoanMode;
  currency: string;
  fields: Record<'principal' | 'annualRatePercent' | 'profit' | 'monthCount', NumberField>;
  isInvalid: boolean;
  /** Null while a field of the current mode is empty or invalid. */
  inputs: LoanInputs | null;
  setMode: (mode: LoanMode) => void;
  setCurrency: (currency: string) => void;
  clearAmounts: () => void;
}

export function useLoanForm(initialInputs: LoanInputs | undefined): LoanForm {
  const [mode, setMode] = useRememberedChoice(MODE_PREFERENCE, initialInputs?.mode);
  const [currency, setCurrency] = useToolCurrency('loan.currency', initialInputs?.currency);
  const initialRate = initialInputs?.mode === 'interest' ? initialInputs.annualRatePercent : null;
  const initialProfit = initialInputs?.mode === 'fixedProfit' ? initialInputs.profit : null;
  const fields = {
    principal: useNumberField(initialInputs?.principal, getAmountRules(currency)),
    annualRatePercent: useNumberField(initialRate, PERCENT_RULES),
    profit: useNumberField(initialProfit, getAmountRules(currency)),
    monthCount: useNumberField(initialInputs?.monthCount, { maxFractionDigits: 0 }),
  };
  const chargeField = mode === 'interest' ? fields.annualRatePercent : fields.profit;

  function readInputs(): LoanInputs | null {
    const principal = fields.principal.value;
    const monthCount = fields.monthCount.value;
    if (principal === null || monthCount === null || chargeField.value === null) {
      return null;
    }
    return mode === 'interest'
      ? { mode, principal, annualRatePercent: chargeField.value, monthCount, currency }
      : { mode, principal, profit: chargeField.value, monthCount, currency };
  }

  return {
    mode,
    currency,
    fields,
    isInvalid: hasInvalidField([fields.principal, chargeField, fields.monthCount]),
    inputs: readInputs(),
    setMode,
    setCurrency,
    clearAmounts: () => Object.values(fields).forEach((field) => field.setValue(null)),
  };
}
