import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';
import { useSwipeToReveal } from './useSwipeToReveal';

const ACTION_WIDTH = 84;

export interface SwipeAction {
  label: string;
  icon: IconSource;
  color: 'primary' | 'danger';
  onPress: () => void;
}

export type RowAccessibilityProps = Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
>;

interface SwipeableRowProps {
  /** In a recycled list, the ID of the item shown. The row closes when it changes. */
  itemId?: string;
  actions: SwipeAction[];
  /** Spread `accessibilityProps` on the row's control, so that a screen reader offers the actions. */
  children: (accessibilityProps: RowAccessibilityProps) => ReactElement;
}

function ActionButton({ label, icon, color, onPress }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[color] }]}
    >
      <Icon source={icon} color="onPrimary" size={20} />
      <Text variant="tab" color="onPrimary" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Reveals `actions` on a swipe toward the start edge.
 * Gesture Handler 2's Swipeable is not used: on Android its left actions, which a right-to-left
 * layout needs, receive no taps.
 */
export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const { gesture, rowStyle, isOpen, closeRow } = useSwipeToReveal(
    actions.length * ACTION_WIDTH,
    itemId,
  );

  const runAction = (action: SwipeAction | undefined) => {
    closeRow();
    action?.onPress();
  };
  const accessibilityProps: RowAccessibilityProps = {
    disabled: isOpen,
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      runAction(actions.find(({ label }) => label === nativeEvent.actionName)),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isOpen && (
          <View style={[StyleSheet.absoluteFill, styles.actions]}>
            {actions.map((action) => (
              <ActionButton key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          {children(accessibilityProps)}
          {isOpen && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
