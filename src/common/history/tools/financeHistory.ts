import { type } from 'arktype';

import type { LoanInputs } from '../../../domain/loan/LoanInputs';
import { currencySchema, decimalSchema } from '../../../domain/schemas';
import { TAX_MODES, type TaxInputs } from '../../../domain/tax/TaxInputs';
import { calculateZakat } from '../../../domain/zakat/calculateZakat';
import { NISAB_RULES, WEIGHT_UNITS, type ZakatInputs } from '../../../domain/zakat/ZakatInputs';
import { defineToolHistory, type SummaryContext } from '../ToolHistory';

const zakatSchema = type({
  section: "'zakat'",
  cash: decimalSchema,
  goldWeight: decimalSchema,
  goldKarats: decimalSchema,
  silverWeight: decimalSchema,
  tradeGoods: decimalSchema,
  receivables: decimalSchema,
  debts: decimalSchema,
  prices: { gold: decimalSchema, silver: decimalSchema },
  priceUnit: type.enumerated(...WEIGHT_UNITS),
  weightUnit: type.enumerated(...WEIGHT_UNITS),
  nisabRule: type.enumerated(...NISAB_RULES),
  currency: currencySchema,
});

const taxSchema = type({
  section: "'tax'",
  mode: type.enumerated(...TAX_MODES),
  amount: decimalSchema,
  ratePercent: decimalSchema,
  currency: currencySchema,
});

const loanSchema = type({
  section: "'loan'",
  principal: decimalSchema,
  monthCount: decimalSchema,
  currency: currencySchema,
}).and(
  type.or(
    { mode: "'interest'", annualRatePercent: decimalSchema },
    { mode: "'fixedProfit'", profit: decimalSchema },
  ),
);

const inputsSchema = type.or(zakatSchema, taxSchema, loanSchema);

function describeZakat(inputs: ZakatInputs, { t, formatMoney }: SummaryContext): string {
  const outcome = calculateZakat(inputs);
  return outcome.status === 'ok'
    ? t('zakat.summary', { amount: formatMoney(outcome.value.netAssets, inputs.currency) })
    : t('finance.sections.zakat');
}

function describeTax(inputs: TaxInputs, { t, formatMoney, formatPercent }: SummaryContext): string {
  return t(`tax.summaries.${inputs.mode}`, {
    amount: formatMoney(inputs.amount, inputs.currency),
    percent: formatPercent(inputs.ratePercent),
  });
}

function describeLoan(
  inputs: LoanInputs,
  { t, formatMoney, formatPercent }: SummaryContext,
): string {
  const chargeText =
    inputs.mode === 'interest'
      ? formatPercent(inputs.annualRatePercent)
      : formatMoney(inputs.profit, inputs.currency);
  return t(`loan.${inputs.mode}.summary`, {
    amount: formatMoney(inputs.principal, inputs.currency),
    charge: chargeText,
    term: t('loan.monthCount', { count: Number(inputs.monthCount) }),
  });
}

export const financeHistory = defineToolHistory({
  inputsSchema,
  createSummary(inputs, result, context) {
    const amount = context.formatMoney(result, inputs.currency);
    switch (inputs.section) {
      case 'zakat':
        return { title: amount, subtitle: describeZakat(inputs, context) };
      case 'tax':
        return { title: amount, subtitle: describeTax(inputs, context) };
      case 'loan':
        return {
          title: context.t('loan.perMonth', { amount }),
          subtitle: describeLoan(inputs, context),
        };
    }
  },
});
