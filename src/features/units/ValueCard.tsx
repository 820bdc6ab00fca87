import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatRoundingHint } from '../../common/number-input/formatRoundingHint';
import { formatUnitDefinition } from '../../common/units/formatUnitDefinition';
import { UnitButton } from '../../common/units/UnitButton';
import { useUnitNames } from '../../common/units/useUnitNames';
import { hasArithmetic, type KeypadInput } from '../../domain/units/keypad/KeypadInput';
import type { UnitId } from '../../domain/units/units';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { InputLine } from './InputLine';
import { valueLineStyles } from './valueLineStyles';

interface ValueCardProps {
  input: KeypadInput;
  /** The value of `input`, when it has one. */
  value?: string;
  hasError: boolean;
  unitId: UnitId;
  onUnitPress: () => void;
}

/** The value that the keypad edits, and its unit. */
export function ValueCard({
  input,
  value,
  hasError,
  unitId,
  onUnitPress,
}: ValueCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { getUnitName } = useUnitNames();

  function getNote() {
    if (input.unroundedValue !== undefined) {
      return formatRoundingHint(input.unroundedValue, { ...formatters, t });
    }
    return value !== undefined && hasArithmetic(input.expression)
      ? formatters.formatMath(`= ${formatters.formatNumber(value)}`)
      : formatUnitDefinition(unitId, formatters);
  }

  return (
    <Card style={[styles.card, { borderColor: hasError ? colors.danger : colors.primary }]}>
      <View style={styles.labelLine}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {getUnitName(unitId)}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {getNote()}
        </Text>
      </View>
      <View style={[valueLineStyles.line, styles.valueLine]}>
        <InputLine input={input} />
        <UnitButton label={t('units.fromUnit')} unitId={unitId} onPress={onUnitPress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 14, paddingHorizontal: 18, borderWidth: 2, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { maxWidth: '100%' },
  valueLine: { minHeight: 42 },
});
