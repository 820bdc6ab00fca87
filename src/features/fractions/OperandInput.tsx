import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getNumberInputProps } from '../../common/number-input/getNumberInputProps';
import { SignButton } from '../../common/number-input/SignButton';
import type { FractionParts, OperandId } from '../../domain/fractions/FractionProblem';
import { BoxedInput } from '../../ui/fields/BoxedInput';
import { estimateTextWidth, fitFontSize } from '../../ui/fitFontSize';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { getMaxFontScale } from '../../ui/theme/typography';
import type { OperandFields } from './useOperandFields';

const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 18;
const BOX_PADDING = 12;

/** The width that a narrow phone has for the whole number and the longer part, side by side. */
const MAX_DIGITS_WIDTH = 215;

interface OperandInputProps {
  operandId: OperandId;
  fields: OperandFields;
}

/** A whole number with a sign button, and a stacked fraction. Each box grows with its text. */
export function OperandInput({ operandId, fields }: OperandInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { whole, numerator, denominator } = fields;

  const scale = Math.min(fontScale, getMaxFontScale(MAX_FONT_SIZE));
  const longerPart = numerator.text.length > denominator.text.length ? numerator : denominator;
  const fontSize = fitFontSize(whole.text + longerPart.text, MAX_DIGITS_WIDTH, {
    min: MIN_FONT_SIZE * scale,
    max: MAX_FONT_SIZE * scale,
  });
  const getBoxWidth = (text: string) =>
    Math.max(MIN_TOUCH_SIZE, estimateTextWidth(text, fontSize) + BOX_PADDING);
  const stackWidth = Math.max(getBoxWidth(numerator.text), getBoxWidth(denominator.text));

  const renderPart = (part: keyof FractionParts) => (
    <BoxedInput
      {...getNumberInputProps(fields[part])}
      label={t(`fractions.${operandId}.${part}`)}
      placeholder={part === 'whole' ? '0' : undefined}
      align="center"
      fontSize={fontSize}
      errorMessage={fields[part].errorMessage}
    />
  );

  return (
    <View style={styles.operand}>
      <View style={[styles.column, styles.whole, { width: getBoxWidth(whole.text) }]}>
        {renderPart('whole')}
        <View style={styles.sign}>
          <SignButton
            field={numerator.value?.startsWith('-') ? numerator : whole}
            fieldLabel={t(`fractions.${operandId}.name`)}
          />
        </View>
      </View>
      <View style={[styles.column, styles.stack, { width: stackWidth }]}>
        {renderPart('numerator')}
        <View style={[styles.bar, { backgroundColor: colors.text }]} />
        {renderPart('denominator')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  operand: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  // Balances the sign button below the box, so that the box is level with the fraction bar.
  whole: { paddingTop: MIN_TOUCH_SIZE },
  sign: { alignSelf: 'center' },
  column: { maxWidth: '100%' },
  stack: { minWidth: 56, gap: 4 },
  bar: { height: 2, marginHorizontal: 2, borderRadius: 1 },
});
