import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './Card';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

export interface Step {
  label: string;
  /** The formula with the user's values filled in. */
  value: ReactNode;
}

export function StepList({ steps }: { steps: readonly Step[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <RowGroup>
      {steps.map(({ label, value }, index) => (
        <View key={index} accessible role="listitem" style={[rowStyles.row, styles.step]}>
          <View style={[styles.number, { backgroundColor: colors.primaryMuted }]}>
            <Text variant="captionStrong" color="primary">
              {index + 1}
            </Text>
          </View>
          <View style={styles.content}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            {typeof value === 'string' ? <Text variant="bodyStrong">{value}</Text> : value}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: 10 },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 2 },
});
