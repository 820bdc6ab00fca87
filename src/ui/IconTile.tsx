import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import type { Hue } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

interface IconTileProps {
  hue: Hue;
  /** An icon, or up to three letters such as a client's initials. */
  content: IconSource | string;
}

export const IconTile = memo(function IconTile({ hue, content }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${hue}Muted`] }]}>
      {typeof content === 'string' ? (
        <Text variant="label" color={hue} allowFontScaling={false} style={styles.letters}>
          {content}
        </Text>
      ) : (
        <Icon source={content} color={hue} size={20} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letters: { fontWeight: '700' },
});
