import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

/** The text cursor of a value that is edited by a keypad. It takes no width in its row. */
export function Caret({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.caret, { height, backgroundColor: colors.primary }]} />;
}

const styles = StyleSheet.create({
  caret: { width: 2, marginHorizontal: -1, borderRadius: 1 },
});
