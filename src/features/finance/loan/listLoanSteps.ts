import { createFormulaFormatter } from '../../../common/formatting/createFormulaFormatter';
import type { SummaryContext } from '../../../common/history/ToolHistory';
import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import type { LoanInputs } from '../../../domain/loan/LoanInputs';
import { Decimal } from '../../../domain/numbers/Decimal';
import type { ReportRow } from '../../../domain/report/Report';

function listPaymentSteps(
  inputs: LoanInputs,
  payment: string,
  context: SummaryContext,
): ReportRow[] {
  const { t } = context;
  const formatFormula = createFormulaFormatter(context);
  const { principal, monthCount } = inputs;
  const label = t('loan.monthlyPayment');
  if (inputs.mode === 'fixedProfit') {
    const value = formatFormula`(${principal} + ${inputs.profit}) ÷ ${monthCount} = ${payment}`;
    return [{ label, value }];
  }
  if (new Decimal(inputs.annualRatePercent).isZero()) {
    return [{ label, value: formatFormula`${principal} ÷ ${monthCount} = ${payment}` }];
  }
  return [
    { label: t('loan.monthlyRate'), value: formatFormula`r = ${inputs.annualRatePercent}% ÷ 12` },
    { label, value: formatFormula`${principal} × r ÷ (1 − (1 + r)^(−${monthCount})) = ${payment}` },
  ];
}

export function listLoanSteps(
  inputs: LoanInputs,
  { regularPayment, lastPayment, totalPaid, totalCharge, schedule }: RepaymentPlan,
  context: SummaryContext,
): ReportRow[] {
  const { t } = context;
  const formatFormula = createFormulaFormatter(context);
  const regularCount = String(schedule.length - 1);
  return [
    ...listPaymentSteps(inputs, regularPayment, context),
    {
      label: t('loan.totalPaid'),
      value: formatFormula`${regularCount} × ${regularPayment} + ${lastPayment} = ${totalPaid}`,
    },
    {
      label: t(`loan.${inputs.mode}.totalCharge`),
      value: formatFormula`${totalPaid} − ${inputs.principal} = ${totalCharge}`,
    },
  ];
}
