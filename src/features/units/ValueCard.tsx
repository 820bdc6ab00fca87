import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatUnitDefinition } from '../../common/units/formatUnitDefinition';
import { UnitChip } from '../../common/units/UnitChip';
import { useUnitNames } from '../../common/units/useUnitNames';
import { formatExpression } from '../../domain/expression/formatExpression';
import { hasArithmetic, type KeypadInput } from '../../domain/units/keypad/KeypadInput';
import type { UnitId } from '../../domain/units/units';
import { Card } from '../../ui/Card';
import { Caret } from '../../ui/keypad/Caret';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useFittedFontSize } from '../../ui/useFittedFontSize';

const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 34;
const LINE_HEIGHT_RATIO = 1.2;

function InputLine({ input }: { input: KeypadInput }) {
  const { t } = useTranslation();
  const { colors, isRightToLeft } = useTheme();
  const { numberFormat, formatMath } = useFormatters();
  const text = formatExpression(input.expression, numberFormat).trim();
  const { fontSize, onLayout } = useFittedFontSize(text, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <View
      accessible
      aria-label={t('units.value')}
      aria-valuetext={text}
      onLayout={onLayout}
      style={[styles.inputLine, LEFT_TO_RIGHT, isRightToLeft && styles.mirroredInputLine]}
    >
      <Text
        variant="header"
        allowFontScaling={false}
        style={[
          styles.expression,
          { fontSize, lineHeight },
          input.isSelected && { backgroundColor: colors.primaryMuted },
        ]}
      >
        {formatMath(text)}
      </Text>
      <Caret height={lineHeight} />
    </View>
  );
}

interface ValueCardProps {
  input: KeypadInput;
  /** The value of `input`, when it has one. */
  value?: string;
  hasError: boolean;
  unitId: UnitId;
  onUnitChange: (unitId: UnitId) => void;
}

/** The value that the keypad edits, and its unit. */
export function ValueCard({
  input,
  value,
  hasError,
  unitId,
  onUnitChange,
}: ValueCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { getUnitName } = useUnitNames();
  const note =
    value !== undefined && hasArithmetic(input.expression)
      ? formatters.formatMath(`= ${formatters.formatNumber(value)}`)
      : formatUnitDefinition(unitId, formatters);
  return (
    <Card style={[styles.card, { borderColor: hasError ? colors.danger : colors.primary }]}>
      <View style={styles.labelLine}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {getUnitName(unitId)}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {note}
        </Text>
      </View>
      <View style={styles.valueLine}>
        <InputLine input={input} />
        <UnitChip label={t('units.fromUnit')} unitId={unitId} onChange={onUnitChange} />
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
  valueLine: { minHeight: 42, flexDirection: 'row', alignItems: 'center', gap: 8 },
  inputLine: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  mirroredInputLine: { justifyContent: 'flex-end' },
  expression: { flexShrink: 1 },
});
