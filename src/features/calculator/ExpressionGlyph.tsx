import { memo } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';

import { estimateTextWidth } from '../../ui/fitFontSize';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';

export const LINE_HEIGHT_RATIO = 1.25;

interface ExpressionGlyphProps {
  text: string;
  startIndex: number;
  endIndex: number;
  color: ColorName;
  fontSize: number;
  onCursorMove: (cursorIndex: number) => void;
}

/** A tap puts the cursor at the nearer edge of the glyph. */
export const ExpressionGlyph = memo(function ExpressionGlyph({
  text,
  startIndex,
  endIndex,
  color,
  fontSize,
  onCursorMove,
}: ExpressionGlyphProps) {
  const moveCursor = ({ nativeEvent }: GestureResponderEvent) =>
    onCursorMove(
      nativeEvent.locationX < estimateTextWidth(text, fontSize) / 2 ? startIndex : endIndex,
    );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={moveCursor}>
      <Text
        color={color}
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
      >
        {/* iOS does not measure trailing spaces, but does measure no-break spaces. */}
        {text.replace(/ /g, '\u00a0')}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  text: { writingDirection: 'ltr' },
});
