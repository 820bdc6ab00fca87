import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { ResultActions } from '../../common/result-actions/ResultActions';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { getChosenUnitId } from '../../domain/engineering/quantities';
import type { Solution } from '../../domain/engineering/solveProblem';
import { roundToSixDigits, roundToTenDigits } from '../../domain/units/unitRounding';
import { FittedText } from '../../ui/FittedText';
import { ResultCard } from '../../ui/result/ResultCard';
import { Text } from '../../ui/Text';
import { TYPOGRAPHY } from '../../ui/theme/typography';
import { formatQuantityLabel } from './formatQuantityLabel';
import { LossBar } from './LossBar';
import { OutputRow } from './OutputRow';
import { QuantityUnitChip } from './QuantityUnitChip';
import type { EngineeringForm } from './useEngineeringForm';

interface EngineeringResultCardProps {
  form: EngineeringForm;
  solution?: Solution;
  /** The target to six digits, with its unit. */
  valueText?: string;
  prompt?: string;
  result: ToolResult | null;
}

export function EngineeringResultCard({
  form,
  solution,
  valueText,
  prompt,
  result,
}: EngineeringResultCardProps): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const { calculatorId, targetId, unitIds } = form.problem;
  const target = solution?.values[targetId];
  const hasMoreDigits = target && roundToTenDigits(target) !== roundToSixDigits(target);

  return (
    <ResultCard
      label={formatQuantityLabel(targetId, context)}
      accessory={
        <QuantityUnitChip
          quantityId={targetId}
          unitId={getChosenUnitId(unitIds, targetId)}
          onChange={(unitId) => form.setUnitId(targetId, unitId)}
        />
      }
      prompt={prompt}
      footer={<ResultActions result={result} />}
    >
      <View>
        <FittedText style={styles.value}>{valueText ?? ' '}</FittedText>
        <Text variant="caption" color="textMuted">
          {hasMoreDigits ? context.formatNumber(roundToTenDigits(target)) : ' '}
        </Text>
        {form.rearrangement.after.map(({ outputId }) => (
          <OutputRow key={outputId} quantityId={outputId} form={form} solution={solution} />
        ))}
      </View>
      {calculatorId === 'oee' && <LossBar solution={solution} />}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  // The fields below stay still when a long value shrinks.
  value: { minHeight: TYPOGRAPHY.result.lineHeight },
});
