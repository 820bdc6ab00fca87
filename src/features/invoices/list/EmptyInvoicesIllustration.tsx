import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS, LIGHT_COLORS } from '../../../ui/theme/colors';
import { useTheme } from '../../../ui/theme/ThemeContext';

const TEXT_LINE_COLOR = '#C7CBDF';

export function EmptyInvoicesIllustration(): ReactElement {
  const { colors, isDark } = useTheme();
  const paperColor = isDark ? DARK_COLORS.text : LIGHT_COLORS.surface;
  return (
    <View aria-hidden>
      <Svg width={180} height={180} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={90} fill={colors.primaryMuted} />
        <G transform="rotate(-6 90 88)" strokeLinecap="round">
          <Rect x={41} y={20} width={100} height={134} rx={13} fill={paperColor} />
          <Path d="M61 44h27" stroke={LIGHT_COLORS.primary} strokeWidth={10} />
          <Path d="M59 69h64M59 86h64M59 103h34" stroke={TEXT_LINE_COLOR} strokeWidth={6} />
        </G>
        <Circle cx={141} cy={136} r={24} fill={colors.accent} />
        <Path
          d="M141 125v22M130 136h22"
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
