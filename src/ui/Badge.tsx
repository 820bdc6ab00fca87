import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

interface BadgeProps {
  text: string;
  tone?: 'neutral' | 'primary' | 'success' | 'danger';
  icon?: IconSource;
}

/** A status label that is not a control. */
export function Badge({ text, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = tone === 'neutral' ? 'text' : tone;
  const backgroundColor = tone === 'neutral' ? colors.surfaceMuted : colors[`${tone}Muted`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon source={icon} color={contentColor} size={14} />}
      <Text variant="captionStrong" color={contentColor} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  text: { flexShrink: 1 },
});
