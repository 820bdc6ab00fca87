import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { useSettings } from '../../common/settings/SettingsContext';
import type { CalculatorState } from '../../domain/calculator/CalculatorState';
import {
  joinGlyphs,
  listGlyphs,
  splitIntoWords,
  type Word,
} from '../../domain/expression/formatExpression';
import { Caret } from '../../ui/keypad/Caret';
import { useFittedFontSize } from '../../ui/useFittedFontSize';
import { LINE_HEIGHT_RATIO } from './ExpressionGlyph';
import { ExpressionWord } from './ExpressionWord';

const MIN_FONT_SIZE = 18;
const MAX_FONT_SIZE = 28;
const CURSOR_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ExpressionLineProps {
  state: CalculatorState;
  onCursorMove: (cursorIndex: number) => void;
}

/** The editable expression. It is not a text input, so the system keyboard cannot open. */
export function ExpressionLine({
  state: { expression, cursorIndex, isCommitted },
  onCursorMove,
}: ExpressionLineProps): ReactElement {
  const { t } = useTranslation();
  const glyphs = listGlyphs(expression, useSettings().numberFormat);
  const { fontSize, onLayout } = useFittedFontSize(
    joinGlyphs(glyphs),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const scrollView = useRef<ScrollView>(null);
  const hasCaret = ({ text, startIndex }: Word) =>
    !isCommitted && startIndex < cursorIndex && cursorIndex <= startIndex + text.length;

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const isForward = nativeEvent.actionName === 'increment';
    const glyph = glyphs.find(
      ({ startIndex, endIndex }) => (isForward ? startIndex : endIndex) === cursorIndex,
    );
    if (glyph !== undefined) {
      onCursorMove(isForward ? glyph.endIndex : glyph.startIndex);
    }
  }

  function revealCursorAtEnd() {
    if (cursorIndex === expression.length) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={revealCursorAtEnd}
      onLayout={revealCursorAtEnd}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View
        accessible
        // iOS does not make `role="slider"` adjustable.
        accessibilityRole="adjustable"
        aria-label={t('calculator.expression')}
        aria-valuetext={joinGlyphs(glyphs.filter(({ endIndex }) => endIndex <= cursorIndex))}
        accessibilityActions={CURSOR_ACTIONS}
        onAccessibilityAction={stepCursor}
        onLayout={onLayout}
        style={styles.words}
      >
        {cursorIndex === 0 && !isCommitted && <Caret height={fontSize * LINE_HEIGHT_RATIO} />}
        {splitIntoWords(expression).map((word, wordIndex) => (
          <ExpressionWord
            key={wordIndex}
            {...word}
            caretIndex={hasCaret(word) ? cursorIndex : null}
            color={isCommitted ? 'textMuted' : 'text'}
            fontSize={fontSize}
            onCursorMove={onCursorMove}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 2, justifyContent: 'flex-end' },
  words: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
