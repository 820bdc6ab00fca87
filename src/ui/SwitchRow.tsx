import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { LIGHT_COLORS } from './theme/colors';
import { RADII, TRANSITION_DURATION_MS } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, caption, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors, isRightToLeft } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const onOffset = isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={caption}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <View style={rowStyles.fill}>
        <Text>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.control }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? onOffset : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.surface },
});
