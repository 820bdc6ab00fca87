import type { TFunction } from 'i18next';

import type { SummaryContext } from '../../../common/history/ToolHistory';
import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import type { LoanInputs, LoanMode } from '../../../domain/loan/LoanInputs';
import type { Report } from '../../../domain/report/Report';
import { listLoanSteps } from './listLoanSteps';

function listColumnTitles(mode: LoanMode, t: TFunction): string[] {
  return [
    t('loan.month'),
    t('loan.payment'),
    t(`loan.${mode}.repaidPart`),
    t(`loan.${mode}.charge`),
    t('loan.balance'),
  ];
}

export function createLoanReport(
  inputs: LoanInputs,
  plan: RepaymentPlan,
  context: SummaryContext,
): Report {
  const { t, formatMoney, formatUnroundedMoney, formatNumber, formatPercent } = context;
  const { mode, currency } = inputs;
  // The amounts of a plan are already rounded, and a schedule has up to 4,800 of them.
  const formatAmount = (amount: string) => formatUnroundedMoney(amount, currency);
  return {
    title: mode === 'interest' ? t('finance.sections.loan') : t('loan.fixedProfit.mode'),
    inputs: [
      { label: t(`loan.${mode}.amount`), value: formatMoney(inputs.principal, currency) },
      mode === 'interest'
        ? { label: t('loan.annualRate'), value: formatPercent(inputs.annualRatePercent) }
        : { label: t('loan.agreedProfit'), value: formatMoney(inputs.profit, currency) },
      { label: t('loan.months'), value: formatNumber(inputs.monthCount) },
    ],
    results: [
      { label: t('loan.monthlyPayment'), value: formatAmount(plan.regularPayment) },
      {
        label: t('loan.lastPayment', { month: plan.schedule.length }),
        value: formatAmount(plan.lastPayment),
      },
      { label: t(`loan.${mode}.totalCharge`), value: formatAmount(plan.totalCharge) },
      { label: t('loan.totalPaid'), value: formatAmount(plan.totalPaid) },
    ],
    steps: listLoanSteps(inputs, plan, context),
    table: {
      title: t('loan.schedule'),
      columnTitles: listColumnTitles(mode, t),
      rows: plan.schedule.map(({ month, payment, principal, charge, balance }) => [
        String(month),
        ...[payment, principal, charge, balance].map(formatAmount),
      ]),
    },
  };
}
