import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatExpression } from '../../domain/expression/formatExpression';
import type { KeypadInput } from '../../domain/units/keypad/KeypadInput';
import { Caret } from '../../ui/keypad/Caret';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useFittedFontSize } from '../../ui/useFittedFontSize';
import { valueLineStyles } from './valueLineStyles';

const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 34;
const LINE_HEIGHT_RATIO = 1.2;
const OPERATOR_PADDING_RATIO = 0.2;

/** Each number and operator is a separate text, so that the caret follows the last one on wrapping. */
export function InputLine({ input }: { input: KeypadInput }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { numberFormat, formatMath } = useFormatters();
  const text = formatExpression(input.expression, numberFormat).trim();
  const { fontSize, onLayout } = useFittedFontSize(text, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const hasSelection = input.isSelected && text !== '';
  return (
    <View
      accessible
      aria-label={t('units.value')}
      aria-valuetext={text}
      onLayout={onLayout}
      style={[valueLineStyles.value, styles.frame]}
    >
      <View
        style={[
          styles.words,
          LEFT_TO_RIGHT,
          hasSelection && { backgroundColor: colors.primaryMuted },
        ]}
      >
        {text.split(' ').map((word, index) => {
          const isOperator = index % 2 === 1;
          const paddingHorizontal = isOperator ? fontSize * OPERATOR_PADDING_RATIO : 1;
          return (
            <Text
              key={index}
              variant="header"
              color={isOperator ? 'primary' : 'text'}
              allowFontScaling={false}
              style={[styles.word, { fontSize, lineHeight, paddingHorizontal }]}
            >
              {formatMath(word)}
            </Text>
          );
        })}
        {!hasSelection && <Caret height={lineHeight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  words: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', borderRadius: 6 },
  word: { maxWidth: '100%' },
});
