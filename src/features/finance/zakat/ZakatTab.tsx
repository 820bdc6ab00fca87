import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { createMoneyResult } from '../../../common/money/createMoneyResult';
import { MoneyToolScreen } from '../../../common/money/MoneyToolScreen';
import { calculateZakat } from '../../../domain/zakat/calculateZakat';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { StepList } from '../../../ui/StepList';
import { createZakatReport } from './createZakatReport';
import { listZakatSteps } from './listZakatSteps';
import type { ZakatForm } from './useZakatForm';
import { ZakatFields } from './ZakatFields';
import { ZakatOptions } from './ZakatOptions';
import { ZakatResultCard } from './ZakatResultCard';

export function ZakatTab({ form, tabs }: { form: ZakatForm; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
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

  return (
    <MoneyToolScreen
      title={t('tools.finance')}
      tabs={tabs}
      resultLabel={t('zakat.due')}
      result={result}
      currency={inputs.currency}
      onReset={form.clearAmounts}
    >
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
    </MoneyToolScreen>
  );
}
