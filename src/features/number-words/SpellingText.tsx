import type { ReactElement } from 'react';

import type { WordsLanguage } from '../../domain/languages/Language';
import { insertSoftHyphens } from '../../domain/number-words/insertSoftHyphens';
import type { TextProps } from '../../ui/Text';
import { WordsText } from './WordsText';

interface SpellingTextProps extends Omit<TextProps, 'children'> {
  words: string;
  language: WordsLanguage;
}

/** A number in words, whose compounds wrap between their parts. */
export function SpellingText({ words, language, ...textProps }: SpellingTextProps): ReactElement {
  const displayText = insertSoftHyphens(words, language);
  return (
    <WordsText
      language={language}
      aria-label={words}
      // The system's selection menu would copy the soft hyphens.
      selectable={displayText === words}
      // Android then hyphenates only a word that is wider than the line.
      textBreakStrategy="simple"
      {...textProps}
    >
      {displayText}
    </WordsText>
  );
}
