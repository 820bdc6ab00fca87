import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { getChosenUnitId, type QuantityId } from '../../domain/engineering/quantities';
import type { Solution } from '../../domain/engineering/solveProblem';
import { roundToSixDigits } from '../../domain/units/unitRounding';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { formatQuantityLabel } from './formatQuantityLabel';
import { QuantityUnitChip } from './QuantityUnitChip';
import type { EngineeringForm } from './useEngineeringForm';

interface OutputRowProps {
  quantityId: QuantityId;
  form: EngineeringForm;
  solution?: Solution;
}

/** A calculated quantity other than the target, with its unit picker. */
export function OutputRow({ quantityId, form, solution }: OutputRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const label = formatQuantityLabel(quantityId, { ...formatters, t });
  const unitId = getChosenUnitId(form.problem.unitIds, quantityId);
  const formatValue = unitId === 'percent' ? formatters.formatPercent : formatters.formatNumber;
  const valueText = solution && formatValue(roundToSixDigits(solution.values[quantityId]));
  return (
    <View style={styles.row}>
      <View accessible aria-label={label} aria-valuetext={valueText} style={styles.content}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong">{valueText ?? '–'}</Text>
      </View>
      <QuantityUnitChip
        quantityId={quantityId}
        unitId={unitId}
        onChange={(nextUnitId) => form.setUnitId(quantityId, nextUnitId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { flexGrow: 1, flexBasis: 100 },
});
