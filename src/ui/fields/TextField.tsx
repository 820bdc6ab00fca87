import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { GUTTER } from '../theme/metrics';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  errorMessage?: string;
  hint?: string;
}

/** A `RowGroup` row for free text, with its label above the input. */
export function TextField({
  label,
  errorMessage,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color={isFocused ? 'primary' : 'textMuted'}>
        {label}
      </Text>
      <Input
        label={label}
        accessibilityHint={errorMessage}
        hitSlop={{ top: 24, bottom: 6 }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputProps.multiline ? styles.multilineInput : styles.input}
        {...inputProps}
      />
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 6 },
  input: { minHeight: 32 },
  multilineInput: { minHeight: 68, paddingVertical: 6, textAlignVertical: 'top' },
});
