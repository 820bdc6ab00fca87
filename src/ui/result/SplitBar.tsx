import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

export interface SplitBarPart {
  label: string;
  valueText: string;
  /** The relative width of the segment. A part of weight 0 appears in the legend only. */
  weight: number;
  color: ColorName;
}

/** A bar that divides a total into parts, with a legend. */
export function SplitBar({ parts }: { parts: SplitBarPart[] }): ReactElement {
  const { colors } = useTheme();
  const visibleParts = parts.filter(({ weight }) => weight > 0);
  const totalWeight = visibleParts.reduce((sum, { weight }) => sum + weight, 0);
  return (
    <View style={styles.container}>
      <View
        aria-hidden
        style={[styles.bar, totalWeight === 0 && { backgroundColor: colors.surfaceMuted }]}
      >
        {visibleParts.map(({ label, weight, color }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { flex: (100 * weight) / totalWeight, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, valueText, color }) => (
          <View
            key={label}
            accessible
            aria-label={label}
            aria-valuetext={valueText}
            style={[styles.legendItem, parts.length % 2 === 0 && styles.halfWidth]}
          >
            <View style={styles.legendLabel}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="caption" color="textMuted" style={styles.shrink}>
                {label}
              </Text>
            </View>
            <Text variant="bodyStrong">{valueText}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { height: 10, borderRadius: RADII.pill, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  legendItem: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { flexGrow: 0, minWidth: '46%' },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  shrink: { flexShrink: 1 },
});
