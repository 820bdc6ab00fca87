import type { SummaryContext } from '../../../common/history/ToolHistory';
import { createMoneyResult } from '../../../common/money/createMoneyResult';
import { calculateLoan, MAX_MONTH_COUNT } from '../../../domain/loan/calculateLoan';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { StepList } from '../../../ui/StepList';
import type { FinanceTab } from '../FinanceTab';
import { createLoanReport } from './createLoanReport';
import { listLoanSteps } from './listLoanSteps';
import { LoanFields } from './LoanFields';
import { LoanResultCard } from './LoanResultCard';
import { ScheduleSection } from './ScheduleSection';
import type { LoanForm } from './useLoanForm';

export function createLoanTab(form: LoanForm, context: SummaryContext): FinanceTab {
  const { t } = context;
  const { inputs } = form;
  const outcome = inputs && calculateLoan(inputs);
  const plan = outcome?.status === 'ok' ? outcome.value : null;
  const termErrorMessage =
    outcome?.status === 'error' && outcome.code !== 'principalMissing'
      ? t(`loan.errors.${outcome.code}`, { max: context.formatNumber(String(MAX_MONTH_COUNT)) })
      : undefined;
  const isInvalid = form.isInvalid || termErrorMessage !== undefined;
  const result =
    inputs &&
    plan &&
    createMoneyResult(
      { tool: 'finance', inputs: { section: 'loan', ...inputs }, result: plan.regularPayment },
      () => createLoanReport(inputs, plan, context),
      context,
    );

  return {
    resultLabel: t('loan.monthlyPayment'),
    result,
    currency: form.currency,
    onReset: form.clearAmounts,
    content: (
      <>
        <LoanResultCard
          form={form}
          plan={plan}
          prompt={isInvalid ? t('common.invalidField') : t(`loan.${form.mode}.prompt`)}
          result={result}
        />
        <LoanFields form={form} termErrorMessage={termErrorMessage} />
        {inputs && plan && (
          <>
            <ScheduleSection inputs={inputs} plan={plan} />
            <ExpandableSection title={t('common.steps')}>
              <StepList steps={listLoanSteps(inputs, plan, context)} />
            </ExpandableSection>
          </>
        )}
      </>
    ),
  };
}
