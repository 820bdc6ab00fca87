import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './theme/colors';
import { ICON_SIZE } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = ICON_SIZE,
  isDirectional = false,
}: IconProps) {
  const { colors, isRightToLeft } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && styles.mirrored}>
      <Source color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
