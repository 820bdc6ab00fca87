import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getNumberInputProps } from '../../common/number-input/getNumberInputProps';
import { SignButton } from '../../common/number-input/SignButton';
import type { NumberField } from '../../common/number-input/useNumberField';
import { BoxedInput } from '../../ui/fields/BoxedInput';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useFittedFontSize } from '../../ui/useFittedFontSize';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 24;

interface QuestionBlankProps {
  label: string;
  field: NumberField;
  /** A percent sign or currency code. */
  suffix?: string;
  errorMessage?: string;
  /** Takes a line of its own. */
  isWide: boolean;
}

/** A number input inside a question. Its sign, digits and suffix always run left to right. */
export function QuestionBlank({
  label,
  field,
  suffix,
  errorMessage,
  isWide,
}: QuestionBlankProps): ReactElement {
  const { isRightToLeft } = useTheme();
  const { fontSize, onLayout } = useFittedFontSize(field.text, MIN_FONT_SIZE, MAX_FONT_SIZE);
  return (
    <BoxedInput
      {...getNumberInputProps(field)}
      label={label}
      fontSize={fontSize}
      align={isRightToLeft ? 'start' : 'end'}
      errorMessage={errorMessage}
      onLayout={onLayout}
      style={[
        styles.blank,
        LEFT_TO_RIGHT,
        field.rules.allowsNegative && styles.signed,
        isWide && styles.wide,
      ]}
      leading={field.rules.allowsNegative && <SignButton field={field} fieldLabel={label} />}
      trailing={
        <Text
          aria-hidden
          variant={suffix === '%' ? 'header' : 'label'}
          color="textMuted"
          style={styles.suffix}
        >
          {suffix}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, width: '42%', minHeight: 52 },
  signed: { width: '50%' },
  wide: { width: '85%' },
  suffix: { paddingHorizontal: 7 },
});
