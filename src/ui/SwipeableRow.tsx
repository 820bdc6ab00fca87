import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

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
  actions: SwipeAction[];
  /** Spread `accessibilityProps` on the row's control, so that a screen reader offers the actions. */
  children: (accessibilityProps: RowAccessibilityProps) => ReactElement;
}

/** Reveals `actions` on a swipe toward the start edge. In a recycled list, key it by row ID. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const { colors, isRightToLeft } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({ label, icon, color, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          style={[styles.action, { backgroundColor: colors[color] }]}
        >
          <Icon source={icon} color="onPrimary" size={20} />
          <Text variant="tab" color="onPrimary">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  const accessibilityProps: RowAccessibilityProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) =>
      actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
  };

  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children({ ...accessibilityProps, disabled: isOpen })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
