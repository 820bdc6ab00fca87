import type { SummaryContext } from '../../../common/history/ToolHistory';
import { createMoneyResult } from '../../../common/money/createMoneyResult';
import { calculateZakat } from '../../../domain/zakat/calculateZakat';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { StepList } from '../../../ui/StepList';
import type { FinanceTab } from '../FinanceTab';
import { createZakatReport } from './createZakatReport';
import { listZakatSteps } from './listZakatSteps';
import type { ZakatForm } from './useZakatForm';
import { ZakatFields } from './ZakatFields';
import { ZakatOptions } from './ZakatOptions';
import { ZakatResultCard } from './ZakatResultCard';

export function createZakatTab(form: ZakatForm, context: SummaryContext): FinanceTab {
  const { t } = context;
  const { inputs } = form;
  const outcome = form.isInvalid ? null : calculateZakat(inputs);
  const assessment = outcome?.status === 'ok' ? outcome.value : null;
  const errorCode = outcome?.status === 'error' ? outcome.code : undefined;
  const isPriceMissing = errorCode !== undefined && errorCode !== 'karatsOutOfRange';
  const result =
    assessment &&
    createMoneyResult(
      { tool: 'finance', inputs: { section: 'zakat', ...inputs }, result: assessment.zakatDue },
      () => createZakatReport(inputs, assessment, context),
      context,
    );

  return {
    resultLabel: t('zakat.due'),
    result,
    currency: inputs.currency,
    onReset: form.clearAmounts,
    content: (
      <>
        <ZakatResultCard
          assessment={assessment}
          currency={inputs.currency}
          prompt={isPriceMissing ? t(`zakat.errors.${errorCode}`) : t('common.invalidField')}
          result={result}
        />
        <ZakatFields form={form} assessment={assessment} errorCode={errorCode} />
        <ZakatOptions form={form} />
        {assessment && (
          <ExpandableSection title={t('common.steps')}>
            <StepList steps={listZakatSteps(inputs, assessment, context)} />
          </ExpandableSection>
        )}
      </>
    ),
  };
}
