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
        <View style={styles.values}>
          <FittedText>{valueText ?? ' '}</FittedText>
          {hasMoreDigits && (
            <Text variant="caption" color="textMuted" style={styles.tenDigitValue}>
              {context.formatNumber(roundToTenDigits(target))}
            </Text>
          )}
        </View>
        {form.rearrangement.after.map(({ outputId }) => (
          <OutputRow key={outputId} quantityId={outputId} form={form} solution={solution} />
        ))}
      </View>
      {calculatorId === 'oee' && <LossBar solution={solution} />}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  // Fits both values, so that the fields below do not move when the ten-digit one appears.
  values: { minHeight: 64, justifyContent: 'center' },
  tenDigitValue: { marginBottom: -4 },
});
