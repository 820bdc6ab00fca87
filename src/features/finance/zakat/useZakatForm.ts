import { type } from 'arktype';

import { getAmountRules } from '../../../common/money/moneyFieldRules';
import { useToolCurrency } from '../../../common/money/useToolCurrency';
import { hasInvalidField } from '../../../common/number-input/hasInvalidField';
import { useNumberField, type NumberField } from '../../../common/number-input/useNumberField';
import { useRememberedNumberField } from '../../../common/number-input/useRememberedNumberField';
import { definePreference } from '../../../common/settings/usePreference';
import { useRememberedChoice } from '../../../common/settings/useRememberedChoice';
import { PURE_KARATS } from '../../../domain/zakat/metalQuantities';
import {
  NISAB_RULES,
  WEIGHT_UNITS,
  type Metal,
  type ZakatInputs,
} from '../../../domain/zakat/ZakatInputs';
import { useMetalPriceField, type MetalPriceField, type PriceBasis } from './useMetalPriceField';

const WEIGHT_RULES = { maxFractionDigits: 6 };
const KARAT_RULES = { maxFractionDigits: 3 };

const WEIGHT_UNIT_PREFERENCE = definePreference({
  key: 'zakat.weightUnit',
  schema: type.enumerated(...WEIGHT_UNITS),
  defaultValue: 'gram',
});
const PRICE_UNIT_PREFERENCE = { ...WEIGHT_UNIT_PREFERENCE, key: 'zakat.priceUnit' };
const NISAB_RULE_PREFERENCE = definePreference({
  key: 'zakat.nisabRule',
  schema: type.enumerated(...NISAB_RULES),
  defaultValue: 'lower',
});

type AmountName = 'cash' | `${Metal}Weight` | 'tradeGoods' | 'receivables' | 'debts';

export interface ZakatForm {
  amounts: Record<AmountName, NumberField>;
  prices: Record<Metal, MetalPriceField>;
  goldKarats: NumberField;
  isInvalid: boolean;
  /** An empty or invalid field has its default here, so check `isInvalid` too. */
  inputs: ZakatInputs;
  setNisabRule: (nisabRule: ZakatInputs['nisabRule']) => void;
  setWeightUnit: (weightUnit: ZakatInputs['weightUnit']) => void;
  setPriceUnit: (priceUnit: ZakatInputs['priceUnit']) => void;
  setCurrency: (currency: string) => void;
  /** Keeps the remembered prices and options. */
  clearAmounts: () => void;
}

export function useZakatForm(initialInputs: Partial<ZakatInputs>): ZakatForm {
  const [currency, setCurrency] = useToolCurrency('zakat.currency', initialInputs.currency);
  const [nisabRule, setNisabRule] = useRememberedChoice(
    NISAB_RULE_PREFERENCE,
    initialInputs.nisabRule,
  );
  const [weightUnit, setWeightUnit] = useRememberedChoice(
    WEIGHT_UNIT_PREFERENCE,
    initialInputs.weightUnit,
  );
  const [priceUnit, setPriceUnit] = useRememberedChoice(
    PRICE_UNIT_PREFERENCE,
    initialInputs.priceUnit,
  );
  const amountRules = getAmountRules(currency);
  const amounts = {
    cash: useNumberField(initialInputs.cash, amountRules),
    goldWeight: useNumberField(initialInputs.goldWeight, WEIGHT_RULES),
    silverWeight: useNumberField(initialInputs.silverWeight, WEIGHT_RULES),
    tradeGoods: useNumberField(initialInputs.tradeGoods, amountRules),
    receivables: useNumberField(initialInputs.receivables, amountRules),
    debts: useNumberField(initialInputs.debts, amountRules),
  };
  const prices = {
    gold: useMetalPriceField('gold', initialInputs.prices?.gold, { currency, priceUnit }),
    silver: useMetalPriceField('silver', initialInputs.prices?.silver, { currency, priceUnit }),
  };
  const goldKarats = useRememberedNumberField(
    'zakat.goldKarats',
    initialInputs.goldKarats,
    KARAT_RULES,
  );

  function changePriceBasis(basis: PriceBasis) {
    prices.gold.changeBasis(basis);
    prices.silver.changeBasis(basis);
  }

  return {
    amounts,
    prices,
    goldKarats,
    isInvalid: hasInvalidField([...Object.values(amounts), ...Object.values(prices), goldKarats]),
    inputs: {
      cash: amounts.cash.value ?? '0',
      goldWeight: amounts.goldWeight.value ?? '0',
      goldKarats: goldKarats.value ?? PURE_KARATS,
      silverWeight: amounts.silverWeight.value ?? '0',
      tradeGoods: amounts.tradeGoods.value ?? '0',
      receivables: amounts.receivables.value ?? '0',
      debts: amounts.debts.value ?? '0',
      prices: { gold: prices.gold.value ?? '0', silver: prices.silver.value ?? '0' },
      priceUnit,
      weightUnit,
      nisabRule,
      currency,
    },
    setNisabRule,
    setWeightUnit,
    setPriceUnit(nextUnit) {
      setPriceUnit(nextUnit);
      changePriceBasis({ currency, priceUnit: nextUnit });
    },
    setCurrency(nextCurrency) {
      setCurrency(nextCurrency);
      changePriceBasis({ currency: nextCurrency, priceUnit });
    },
    clearAmounts: () => Object.values(amounts).forEach((field) => field.setValue(null)),
  };
}
