import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../../../ui/theme/colors';
import { RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

/** A receipt inside a framing guide, with its total marked. */
export function ScanIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryMuted }]}>
      <Svg width={132} height={132} fill="none" strokeLinecap="round" strokeWidth={4}>
        <Path
          d="M2 26V14A12 12 0 0 1 14 2h12M106 2h12a12 12 0 0 1 12 12v12M130 106v12a12 12 0 0 1-12 12h-12M26 130H14a12 12 0 0 1-12-12v-12"
          stroke={colors.primary}
        />
        <Path
          d="M26 24a6 6 0 0 1 6-6h68a6 6 0 0 1 6 6v92l-10-6-10 6-10-6-10 6-10-6-10 6-10-6-10 6z"
          fill={LIGHT_COLORS.surface}
        />
        <Path d="M38 54h24M80 54h14M38 68h16M84 68h10" stroke={LIGHT_COLORS.border} />
        <Path d="M52 36h28M38 90h16M73 90h18" stroke={LIGHT_COLORS.text} />
        <Rect x={65} y={81} width={34} height={18} rx={5} stroke={colors.accent} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 24, borderRadius: RADII.card, alignItems: 'center' },
});
