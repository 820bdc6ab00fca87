import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryMuted', content: 'primary' },
  surface: { background: 'surface', content: 'text' },
  muted: { background: 'surfaceMuted', content: 'text' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'danger', content: 'onPrimary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon source={icon} color={content} />
      )}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
