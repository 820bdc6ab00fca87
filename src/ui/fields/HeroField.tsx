import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { Text } from '../Text';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { useFittedFontSize } from '../useFittedFontSize';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 34;

/** A longer value takes the full width, and the accessory moves below it. */
const MAX_INLINE_VALUE_LENGTH = 13;

interface HeroFieldProps extends Omit<InputProps, 'ref' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  /** Buttons at the end of the field. */
  accessory?: ReactNode;
  errorMessage?: string;
  hint?: string;
}

/** The large input of a tool that has only one. */
export function HeroField({
  label,
  value,
  accessory,
  errorMessage,
  hint,
  ...inputProps
}: HeroFieldProps): ReactElement {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, onLayout } = useFittedFontSize(
    value || (inputProps.placeholder ?? ''),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const validBorderColor = isFocused ? colors.primary : colors.surface;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;
  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}
      >
        <View style={[styles.content, value.length > MAX_INLINE_VALUE_LENGTH && styles.fullWidth]}>
          <Text aria-hidden variant="caption" color="textMuted">
            {label}
          </Text>
          <Input
            ref={input}
            label={label}
            value={value}
            variant="result"
            allowFontScaling={false}
            placeholderTextColor={colors.control}
            accessibilityHint={errorMessage}
            onLayout={onLayout}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { fontSize }]}
            {...inputProps}
          />
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Pressable>
      <FieldMessage errorMessage={errorMessage} hint={hint} style={styles.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  // React Native ignores a change of `flexBasis` after the first layout, so these set `width`.
  content: { flexGrow: 1, width: 100, minWidth: 0 },
  fullWidth: { width: '100%' },
  input: { width: '100%', minHeight: 44 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { paddingTop: 6, paddingHorizontal: 16 },
});
