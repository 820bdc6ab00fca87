import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { FONT_FAMILY, getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';

export interface InputProps extends TextInputProps {
  /** The name that a screen reader speaks. */
  label: string;
  variant?: TextVariant;
  align?: 'start' | 'center' | 'end';
  ref?: Ref<TextInput>;
}

/** An unframed, themed text input: the base of every field. */
export function Input({
  label,
  variant = 'body',
  align = 'start',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, isDark, isRightToLeft } = useTheme();
  // `lineHeight` is omitted because it shifts single-line input text off centre on iOS.
  const { fontSize, fontWeight } = TYPOGRAPHY[variant];
  // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
  const physicalEdge = (align === 'start') === isRightToLeft ? 'right' : 'left';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[
        styles.input,
        {
          fontSize,
          fontWeight,
          color: colors.text,
          textAlign: align === 'center' ? align : physicalEdge,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILY,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
