import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { useSettings } from '../../common/settings/SettingsContext';
import { getExactFraction } from '../../domain/calculator/getCalculatorOutcome';
import { usesAngles } from '../../domain/expression/usesAngles';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT, MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { createCalculatorResult } from './createCalculatorResult';
import { ExpressionLine } from './ExpressionLine';
import { ResultChips } from './ResultChips';
import { ResultLine } from './ResultLine';
import type { Calculator } from './useCalculator';
import { usePasteExpression } from './usePasteExpression';

export function CalculatorDisplay({ calculator }: { calculator: Calculator }): ReactElement {
  const { t } = useTranslation();
  const { angleMode } = useSettings();
  const formatters = useFormatters();
  const pasteExpression = usePasteExpression(calculator.insertExpression);
  const { state, outcome, mode } = calculator;
  return (
    <View style={[styles.display, LEFT_TO_RIGHT]}>
      <ExpressionLine state={state} onCursorMove={calculator.moveCursor} />
      <ResultLine outcome={outcome} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScrollView}
        contentContainerStyle={[styles.chips, outcome.status === 'error' && styles.fill]}
      >
        {(mode === 'scientific' || usesAngles(state.expression)) && (
          <Chip
            size="small"
            variant="secondary"
            text={angleMode.toUpperCase()}
            label={`${t('calculator.angleUnit')}, ${t(`calculator.angleModes.${angleMode}`)}`}
            onPress={calculator.toggleAngleMode}
          />
        )}
        <Chip
          size="small"
          endIcon={ClipboardPaste}
          label={t('common.paste')}
          onPress={pasteExpression}
        />
        <Text
          variant="caption"
          color="danger"
          align="end"
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {outcome.status === 'error' ? t(`calculator.errors.${outcome.code}`) : ''}
        </Text>
        {outcome.status === 'ok' && (
          <ResultChips
            result={createCalculatorResult({ ...state, angleMode, mode }, outcome, {
              ...formatters,
              t,
            })}
            fraction={getExactFraction(outcome.real)}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, paddingTop: 6, paddingHorizontal: 20 },
  chipScrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
