import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';

interface QuestionWordsProps {
  text: string;
  /** The texts on the same side of each input. The widest one sets the width, so inputs align. */
  columnTexts?: string[];
}

/** The words before or after an input of a question, or a line of words only. */
export function QuestionWords({ text, columnTexts = [] }: QuestionWordsProps): ReactElement | null {
  const otherTexts = columnTexts.filter((columnText) => columnText !== text);
  if (text === '' && otherTexts.length === 0) {
    return null;
  }
  return (
    <View style={styles.column}>
      {text !== '' && (
        <Text variant="heading" style={styles.words}>
          {text}
        </Text>
      )}
      {otherTexts.map((otherText) => (
        <Text
          key={otherText}
          aria-hidden
          variant="heading"
          style={[styles.words, styles.collapsed]}
        >
          {otherText}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  words: { fontWeight: '500' },
  collapsed: { height: 0, opacity: 0, overflow: 'hidden' },
});
