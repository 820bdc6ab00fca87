import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { Text } from '../Text';
import { GUTTER, MIN_ROW_HEIGHT, MIN_TOUCH_SIZE } from '../theme/metrics';
import { TYPOGRAPHY } from '../theme/typography';
import { useFittedFontSize } from '../useFittedFontSize';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';

const MIN_FONT_SIZE = 11;
const MIN_INPUT_WIDTH = 56;

export interface FieldRowProps extends Omit<InputProps, 'ref' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  /** A unit shown after the value, or a control such as a unit picker. */
  suffix?: ReactNode;
  /** An icon button at the end of the row. */
  accessory?: ReactNode;
  errorMessage?: string;
  hint?: string;
}

/** A `RowGroup` row with a label at the start and an editable value at the end, or below it when long. */
export function FieldRow({
  label,
  value,
  suffix,
  accessory,
  errorMessage,
  hint,
  ...inputProps
}: FieldRowProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [trailingWidth, setTrailingWidth] = useState(0);
  const variant = value === '' ? 'body' : 'header';
  const { fontSize, fullWidth, onLayout } = useFittedFontSize(
    value || (inputProps.placeholder ?? ''),
    MIN_FONT_SIZE,
    TYPOGRAPHY[variant].fontSize,
  );
  // Yoga gives a row that has a growing child all of the available width, unless its width is set.
  const valueLineWidth = Math.max(MIN_INPUT_WIDTH, fullWidth) + trailingWidth;
  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={styles.row}
      >
        <Text aria-hidden color={isFocused ? 'primary' : 'text'} style={styles.label}>
          {label}
        </Text>
        <View style={[styles.valueLine, { width: valueLineWidth }]}>
          <Input
            ref={input}
            label={label}
            value={value}
            variant={variant}
            align="end"
            allowFontScaling={false}
            accessibilityHint={errorMessage ?? (typeof suffix === 'string' ? suffix : undefined)}
            onLayout={onLayout}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { fontSize }]}
            {...inputProps}
          />
          <View
            onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
            style={Boolean(suffix || accessory) && styles.trailing}
          >
            {typeof suffix === 'string' ? (
              <Text aria-hidden variant="caption" color="textMuted">
                {suffix}
              </Text>
            ) : (
              suffix
            )}
            {accessory && <View style={styles.accessory}>{accessory}</View>}
          </View>
        </View>
      </Pressable>
      <FieldMessage errorMessage={errorMessage} hint={hint} style={styles.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
  row: {
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  label: { maxWidth: '100%', paddingVertical: 4 },
  valueLine: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  trailing: { paddingStart: 6, flexDirection: 'row', alignItems: 'center', gap: 6 },
  accessory: { marginStart: -4, marginEnd: -10 },
  input: { flex: 1, width: 0, minHeight: MIN_TOUCH_SIZE },
  message: { marginTop: -6, paddingBottom: 10 },
});
