import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { estimateTextWidth, fitFontSize } from './fitFontSize';
import { getMaxFontScale } from './theme/typography';

interface FittedFontSize {
  /** Includes the system font scale, so set `allowFontScaling={false}` on the text. */
  fontSize: number;
  /** The width that the text needs at its largest size. */
  fullWidth: number;
  /** Attach to a view whose width does not depend on `fontSize`. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useFittedFontSize(
  text: string,
  minFontSize: number,
  maxFontSize: number,
): FittedFontSize {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const scale = Math.min(fontScale, getMaxFontScale(maxFontSize));
  return {
    fontSize: fitFontSize(text, availableWidth, {
      min: minFontSize,
      max: maxFontSize * scale,
    }),
    fullWidth: Math.ceil(estimateTextWidth(text, maxFontSize * scale)) + 1,
    // A screen that is covered by another one reports a width of 0.
    onLayout: (event) => setAvailableWidth(event.nativeEvent.layout.width || Infinity),
  };
}
