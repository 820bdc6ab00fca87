import type { ReactElement } from 'react';

import { isRightToLeft, type WordsLanguage } from '../../domain/languages/Language';
import { Text, type TextProps } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';

/** Text that follows the direction and pronunciation of `language`, not those of the interface. */
export function WordsText({
  language,
  style,
  ...textProps
}: TextProps & { language: WordsLanguage }): ReactElement {
  const theme = useTheme();
  const isTextRightToLeft = isRightToLeft(language);
  return (
    <Text
      accessibilityLanguage={language}
      align={isTextRightToLeft === theme.isRightToLeft ? 'start' : 'end'}
      style={[{ writingDirection: isTextRightToLeft ? 'rtl' : 'ltr' }, style]}
      {...textProps}
    />
  );
}
