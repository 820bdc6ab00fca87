import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { KEY_GAP, RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Touchable } from '../Touchable';

const MAX_KEY_FONT_SCALE = 1.15;

export interface KeyProps {
  /** The name that a screen reader speaks. */
  label: string;
  content: string | IconSource;
  /** A "function" key has small text and no background. */
  variant?: ButtonVariant | 'function';
  fontSize?: number;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A keypad key that fills its share of a `KeyRow`. */
export function Key({
  label,
  content,
  variant = 'surface',
  fontSize = 26,
  isSelected,
  onPress,
  onLongPress,
}: KeyProps): ReactElement {
  const { colors } = useTheme();
  const effectiveVariant = isSelected ? 'secondary' : variant;
  const variantColors = effectiveVariant === 'function' ? null : BUTTON_COLORS[effectiveVariant];
  const contentColor = variantColors?.content ?? 'textMuted';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      hitSlop={KEY_GAP / 2}
      style={[styles.key, variantColors && { backgroundColor: colors[variantColors.background] }]}
    >
      {typeof content === 'string' ? (
        <Text
          color={contentColor}
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
          style={[styles.text, { fontSize, lineHeight: fontSize + 5 }]}
        >
          {content}
        </Text>
      ) : (
        <Icon source={content} color={contentColor} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, borderRadius: RADII.key, alignItems: 'center', justifyContent: 'center' },
  text: { fontWeight: '500', writingDirection: 'ltr' },
});
