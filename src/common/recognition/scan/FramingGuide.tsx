import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEFT_TO_RIGHT, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];
const TOP_LEFT_BRACKET = {
  position: 'absolute',
  width: 44,
  height: 44,
  borderTopWidth: 4,
  borderLeftWidth: 4,
  borderTopLeftRadius: RADII.card,
} as const;

/** Four corner brackets over the viewfinder. Touches pass through them, to focus and zoom. */
export function FramingGuide(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.guide, LEFT_TO_RIGHT]}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[TOP_LEFT_BRACKET, corner, { borderColor: colors.accent }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, margin: 24, pointerEvents: 'none' },
});
