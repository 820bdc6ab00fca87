import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { hasInvalidField } from '../../common/number-input/hasInvalidField';
import { ResultActions } from '../../common/result-actions/ResultActions';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { StackScreenProps } from '../../common/routes/routes';
import { toTerm } from '../../domain/fractions/Equation';
import { formatEquation } from '../../domain/fractions/formatEquation';
import { FRACTION_OPERATIONS, FRACTION_OPERATORS } from '../../domain/fractions/FractionProblem';
import { ExpandableSection } from '../../ui/ExpandableSection';
import { ResetButton } from '../../ui/ResetButton';
import { ResultCard } from '../../ui/result/ResultCard';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createFractionResult } from './createFractionResult';
import { FractionSteps } from './FractionSteps';
import { OperandsCard } from './OperandsCard';
import { ResultForms } from './ResultForms';
import { useFractionsForm } from './useFractionsForm';

const ZERO_RATIO = { numerator: 0n, denominator: 1n };

export function FractionsScreen({ route }: StackScreenProps<'fraction'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const form = useFractionsForm(route.params);
  const { problem, solution } = form;

  const result = solution ? createFractionResult(problem, solution, { ...formatters, t }) : null;
  const resultText =
    solution &&
    formatters.formatMath(formatEquation([toTerm(solution.ratio)], formatters.numberFormat));
  const blankPrompt =
    problem.operation === 'simplify' ? t('fractions.promptOne') : t('fractions.promptBoth');
  const prompt = hasInvalidField(form.visibleFields) ? t('common.invalidField') : blankPrompt;

  return (
    <ToolScreen
      title={t('tools.fraction')}
      resultSummary={{ label: t('common.result'), value: resultText }}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={form.clearFields} />
        </>
      }
    >
      <OperandsCard form={form} />
      <SegmentedControl
        options={FRACTION_OPERATIONS.map((value) =>
          value === 'simplify'
            ? { value, label: t('fractions.simplify') }
            : { value, label: FRACTION_OPERATORS[value], spokenLabel: t(`keys.${value}`) },
        )}
        value={problem.operation}
        onChange={form.setOperation}
      />
      <ResultCard
        label={t('common.result')}
        prompt={solution ? undefined : prompt}
        footer={<ResultActions result={result} />}
      >
        <ResultForms ratio={solution?.ratio ?? ZERO_RATIO} />
      </ResultCard>
      {solution && (
        <ExpandableSection title={t('common.steps')} isInitiallyExpanded>
          <FractionSteps steps={solution.steps} />
        </ExpandableSection>
      )}
    </ToolScreen>
  );
}
