import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { createMoneyResult } from '../../../common/money/createMoneyResult';
import { MoneyToolScreen } from '../../../common/money/MoneyToolScreen';
import { calculateLoan, MAX_MONTH_COUNT } from '../../../domain/loan/calculateLoan';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { StepList } from '../../../ui/StepList';
import { createLoanReport } from './createLoanReport';
import { listLoanSteps } from './listLoanSteps';
import { LoanFields } from './LoanFields';
import { LoanResultCard } from './LoanResultCard';
import { ScheduleSection } from './ScheduleSection';
import type { LoanForm } from './useLoanForm';

export function LoanTab({ form, tabs }: { form: LoanForm; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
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

  return (
    <MoneyToolScreen
      title={t('tools.finance')}
      tabs={tabs}
      resultLabel={t('loan.monthlyPayment')}
      result={result}
      currency={form.currency}
      onReset={form.clearAmounts}
    >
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
    </MoneyToolScreen>
  );
}
