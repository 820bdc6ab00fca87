import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { hasInvalidField } from '../../common/number-input/hasInvalidField';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { CalculatorId, EngineeringProblem } from '../../domain/engineering/EngineeringProblem';
import { formatMeasurement } from '../../domain/engineering/formatMeasurement';
import { getChosenUnitId } from '../../domain/engineering/quantities';
import { listTargetIds } from '../../domain/engineering/rearrangementChoices';
import { solveProblem } from '../../domain/engineering/solveProblem';
import { roundToSixDigits } from '../../domain/units/unitRounding';
import { ChipGroup } from '../../ui/ChipGroup';
import { ExpandableSection } from '../../ui/ExpandableSection';
import { ResetButton } from '../../ui/ResetButton';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';
import { createEngineeringResult, listSteps } from './createEngineeringResult';
import { EngineeringResultCard } from './EngineeringResultCard';
import { FormulaCard } from './FormulaCard';
import { InputRows } from './InputRows';
import { useEngineeringForm } from './useEngineeringForm';

interface CalculatorFormProps {
  calculatorId: CalculatorId;
  savedProblem?: EngineeringProblem;
}

export function CalculatorForm({ calculatorId, savedProblem }: CalculatorFormProps): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const form = useEngineeringForm(calculatorId, savedProblem);
  const { variantId, targetId, unitIds } = form.problem;

  const outcome = solveProblem(form.problem);
  // An unreadable optional field must not count as blank, and so as 0.
  const hasUnreadableField = hasInvalidField(form.inputFields);
  const solution = outcome.status === 'ok' && !hasUnreadableField ? outcome.value : undefined;
  const result = solution ? createEngineeringResult(solution, context) : null;
  const valueText =
    solution &&
    context.formatMath(
      formatMeasurement(
        roundToSixDigits(solution.values[targetId]),
        getChosenUnitId(unitIds, targetId),
        context.numberFormat,
      ),
    );
  const prompt =
    outcome.status === 'incomplete' && !hasUnreadableField
      ? t('engineering.prompt', { quantity: t(`engineering.quantities.${outcome.quantityId}`) })
      : t('common.invalidField');

  return (
    <ToolScreen
      title={t(`engineering.calculators.${calculatorId}`)}
      resultSummary={{ label: t(`engineering.quantities.${targetId}`), value: valueText }}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={form.clearFields} />
        </>
      }
    >
      <View style={styles.targets}>
        <Text role="heading" variant="caption" color="textMuted" style={styles.targetsLabel}>
          {t('engineering.solveFor')}
        </Text>
        <ChipGroup
          options={listTargetIds(calculatorId, variantId).map((value) => ({
            value,
            label: t(`engineering.quantities.${value}`),
          }))}
          value={targetId}
          onChange={(value) => form.rearrange({ targetId: value }, solution)}
        />
      </View>
      <EngineeringResultCard
        form={form}
        solution={solution}
        valueText={valueText}
        prompt={solution ? undefined : prompt}
        result={result}
      />
      <InputRows
        form={form}
        error={outcome.status === 'error' ? outcome : undefined}
        onVariantChange={(value) => form.rearrange({ variantId: value }, solution)}
      />
      <FormulaCard form={form} solution={solution} />
      {solution && (
        <ExpandableSection title={t('common.steps')} isInitiallyExpanded>
          <StepList steps={listSteps(solution, context)} />
        </ExpandableSection>
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  targets: { gap: 4 },
  targetsLabel: { paddingHorizontal: 4 },
});
