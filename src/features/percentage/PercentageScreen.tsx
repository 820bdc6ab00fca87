import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { hasInvalidField } from '../../common/number-input/hasInvalidField';
import { CurrencyRow } from '../../common/pickers/CurrencyRow';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { StackScreenProps } from '../../common/routes/routes';
import { answerQuestion } from '../../domain/percentage/answerQuestion';
import { PERCENTAGE_FIELD_IDS, PERCENTAGE_MODES } from '../../domain/percentage/PercentageQuestion';
import { RowGroup } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { ExpandableSection } from '../../ui/ExpandableSection';
import { ResetButton } from '../../ui/ResetButton';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StepList } from '../../ui/StepList';
import { createPercentageResult, RESULT_LABEL_KEYS } from './createPercentageResult';
import { formatAnswer } from './formatAnswer';
import { PercentageResultCard } from './PercentageResultCard';
import { QuestionCard } from './QuestionCard';
import { readQuestion, usePercentageForm } from './usePercentageForm';

const OPERATIONS = ['add', 'subtract'] as const;
const ERROR_FIELD_IDS = { zeroBase: 'base', discountTooHigh: 'percent' } as const;

export function PercentageScreen({ route }: StackScreenProps<'percent'>): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const form = usePercentageForm(route.params);

  const question = readQuestion(form);
  const outcome = question && answerQuestion(question);
  const answer =
    question && outcome?.status === 'ok' ? formatAnswer(question, outcome.value, context) : null;
  const errorCode = outcome?.status === 'error' ? outcome.code : undefined;
  const result = question && answer && createPercentageResult(question, answer, context);
  const label = t(RESULT_LABEL_KEYS[form.mode]);
  const valueText = errorCode === 'zeroBase' ? t('percentage.undefined') : answer?.valueText;
  const fieldError = errorCode && {
    fieldId: ERROR_FIELD_IDS[errorCode],
    message: t(`percentage.errors.${errorCode}`),
  };
  const visibleFields = PERCENTAGE_FIELD_IDS[form.mode].map((fieldId) => form.fields[fieldId]);
  const hasError = errorCode !== undefined || hasInvalidField(visibleFields);

  return (
    <ToolScreen
      title={t('tools.percent')}
      resultSummary={{ label, value: valueText }}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={form.clearFields} />
        </>
      }
      tabs={
        <ChipGroup
          options={PERCENTAGE_MODES.map((value) => ({
            value,
            label: t(`percentage.modes.${value}`),
          }))}
          value={form.mode}
          onChange={form.setMode}
        />
      }
    >
      <QuestionCard form={form} fieldError={fieldError} />
      {form.mode === 'addSubtract' && (
        <SegmentedControl
          options={OPERATIONS.map((value) => ({ value, label: t(`keys.${value}`) }))}
          value={form.operation}
          onChange={form.setOperation}
        />
      )}
      <PercentageResultCard
        label={label}
        valueText={valueText}
        prompt={hasError ? t('common.invalidField') : t('percentage.prompt')}
        answer={answer}
        result={result}
      />
      {form.mode === 'discount' && (
        <RowGroup>
          <CurrencyRow
            label={t('common.currency')}
            currency={form.currency}
            onChange={form.setCurrency}
          />
        </RowGroup>
      )}
      {answer && (
        <ExpandableSection title={t('common.steps')} isInitiallyExpanded>
          <StepList steps={answer.steps} />
        </ExpandableSection>
      )}
    </ToolScreen>
  );
}
