import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconSource } from './Icon';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  /** Gives the button a filled circle. */
  variant?: ButtonVariant;
  /** The icon colour of a button without `variant`. */
  color?: ColorName;
  isDirectional?: boolean;
}

export function IconButton({
  icon,
  variant,
  color = 'text',
  isDirectional,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantColors = variant && BUTTON_COLORS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        variantColors && { backgroundColor: colors[variantColors.background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon source={icon} color={variantColors?.content ?? color} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
