import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../common/settings/SettingsContext';
import { splitIntoGlyphs, type Word } from '../../domain/expression/formatExpression';
import { Caret } from '../../ui/keypad/Caret';
import type { ColorName } from '../../ui/theme/colors';
import { ExpressionGlyph, LINE_HEIGHT_RATIO } from './ExpressionGlyph';

interface ExpressionWordProps extends Word {
  /** Null unless the caret follows one of this word's glyphs. */
  caretIndex: number | null;
  color: ColorName;
  fontSize: number;
  onCursorMove: (cursorIndex: number) => void;
}

/** Memoised, so that a key press renders only the words that it changed or moved. */
export const ExpressionWord = memo(function ExpressionWord({
  caretIndex,
  color,
  fontSize,
  onCursorMove,
  ...word
}: ExpressionWordProps) {
  const glyphs = splitIntoGlyphs(word, useSettings().numberFormat);
  return (
    <View style={styles.word}>
      {glyphs.map(({ isOperator, ...glyph }, glyphIndex) => (
        <Fragment key={glyphIndex}>
          <ExpressionGlyph
            {...glyph}
            color={isOperator ? 'primary' : color}
            fontSize={fontSize}
            onCursorMove={onCursorMove}
          />
          {glyph.endIndex === caretIndex && <Caret height={fontSize * LINE_HEIGHT_RATIO} />}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
