import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import type { Expression, Term } from '../../domain/fractions/Equation';
import { formatEquation } from '../../domain/fractions/formatEquation';
import { Text, type TextProps } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';

const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a long integer wrap between its digit groups instead of inside one. */
function allowGroupBreaks(text: string): string {
  return text.replace(/[.,]/g, `$&${ZERO_WIDTH_SPACE}`);
}

interface StackedTermProps {
  term: Term;
  barThickness?: number;
  textProps?: TextProps;
}

/** An integer, or a fraction with its numerator above its denominator. */
export function StackedTerm({
  term,
  barThickness = 1.5,
  textProps,
}: StackedTermProps): ReactElement {
  const { colors } = useTheme();
  const { formatMath, numberFormat } = useFormatters();

  const renderExpression = (expression: Expression) => (
    <Text variant="bodyStrong" align="center" {...textProps}>
      {formatMath(allowGroupBreaks(formatEquation([expression].flat(), numberFormat)))}
    </Text>
  );

  if (typeof term === 'bigint') {
    return <View style={styles.column}>{renderExpression(term)}</View>;
  }
  return (
    <View style={[styles.term, LEFT_TO_RIGHT]}>
      {term.whole !== undefined && (
        <View style={styles.column}>{renderExpression(term.whole)}</View>
      )}
      <View style={styles.column}>
        <View style={styles.part}>{renderExpression(term.numerator)}</View>
        <View style={{ borderTopWidth: barThickness, borderColor: colors.text }} />
        <View style={styles.part}>{renderExpression(term.denominator)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  term: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
  column: { flexShrink: 1 },
  part: { paddingHorizontal: 3 },
});
