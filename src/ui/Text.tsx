import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { TEXT_ALIGNMENTS } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import {
  getMaxFontScale,
  TALL_LINE_HEIGHT_RATIO,
  TALL_SCRIPT,
  TYPOGRAPHY,
  type TextVariant,
} from './theme/typography';

const SOFT_HYPHEN = '\u00ad';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Gives every digit the same width, for columns of figures. */
  isTabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize = 0 } = StyleSheet.flatten([TYPOGRAPHY[variant], style]);
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const isTallScript = TALL_SCRIPT.test(text);
  return (
    <NativeText
      // Android breaks at a soft hyphen only while hyphenation is on.
      android_hyphenationFrequency={text.includes(SOFT_HYPHEN) ? 'normal' : 'none'}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[
        TYPOGRAPHY[variant],
        TEXT_ALIGNMENTS[align],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
        isTallScript && {
          letterSpacing: 0,
          lineHeight: Math.round(fontSize * TALL_LINE_HEIGHT_RATIO),
        },
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
