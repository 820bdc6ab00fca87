import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Input, type InputProps } from './Input';

interface BoxedInputProps extends Omit<InputProps, 'ref' | 'style' | 'onFocus' | 'onBlur'> {
  /** Includes the system font scale. */
  fontSize: number;
  /** Marks the box and is spoken with it. The caller shows it in a `FieldMessage`. */
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An input in a filled box, for a blank in a sentence or a formula. */
export function BoxedInput({
  fontSize,
  errorMessage,
  leading,
  trailing,
  style,
  ...inputProps
}: BoxedInputProps): ReactElement {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceMuted;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[styles.box, { backgroundColor: colors.background, borderColor }, style]}
    >
      {leading}
      <Input
        ref={input}
        variant="header"
        allowFontScaling={false}
        placeholderTextColor={colors.control}
        accessibilityHint={errorMessage}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontSize }]}
        {...inputProps}
      />
      {trailing}
    </Pressable>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  box: {
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: { flex: 1, width: 0, minHeight: MIN_TOUCH_SIZE - 2 * BORDER_WIDTH },
});
