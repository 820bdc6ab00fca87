import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { KEY_GAP, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';
import type { LineAction } from './useLineActions';

/** A disabled move keeps its position, so that repeated taps never land on Delete. */
export function LineActionButtons({ actions }: { actions: LineAction[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {actions.map(({ isDisabled, ...action }) => (
        <IconButton
          key={action.label}
          {...action}
          disabled={isDisabled}
          style={[styles.button, { backgroundColor: colors.surface }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  button: { flexGrow: 1, borderRadius: RADII.button },
});
