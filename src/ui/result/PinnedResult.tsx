import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '../Text';
import { GUTTER, RADII, TRANSITION_DURATION_MS } from '../theme/metrics';
import { ResultThemeProvider, useTheme } from '../theme/ThemeContext';

export interface ResultSummary {
  label: string;
  /** Undefined while there is no result. The line keeps its place, so the form does not shift. */
  value: string | undefined;
}

/** The result card collapsed to one line, which stays in view while the keyboard is open. */
export function PinnedResult({ label, value }: ResultSummary): ReactElement {
  const { colors } = useTheme();
  return (
    <ResultThemeProvider>
      <Animated.View
        accessible
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.line, { backgroundColor: colors.result }]}
      >
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text variant="header" style={styles.value}>
          {value ?? '–'}
        </Text>
      </Animated.View>
    </ResultThemeProvider>
  );
}

const styles = StyleSheet.create({
  line: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADII.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
