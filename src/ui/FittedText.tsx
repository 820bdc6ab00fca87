import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { TYPOGRAPHY } from './theme/typography';
import { useFittedFontSize } from './useFittedFontSize';

const DEFAULT_MIN_SIZE_RATIO = 0.5;

interface FittedTextProps extends TextProps {
  children: string;
  minFontSize?: number;
}

/**
 * Text that shrinks to fit its width and then wraps. `adjustsFontSizeToFit` is not used because it
 * truncates at its minimum size. In a row, give it `flex: 1`.
 */
export function FittedText({
  variant = 'result',
  minFontSize,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const base = TYPOGRAPHY[variant];
  const { fontSize, onLayout } = useFittedFontSize(
    textProps.children,
    minFontSize ?? base.fontSize * DEFAULT_MIN_SIZE_RATIO,
    base.fontSize,
  );
  const ratio = fontSize / base.fontSize;
  const sizeStyle = {
    fontSize,
    lineHeight: Math.round(base.lineHeight * ratio),
    letterSpacing: base.letterSpacing * ratio,
  };
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      onLayout={onLayout}
      style={[sizeStyle, style]}
      {...textProps}
    />
  );
}
