import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** Whether the system's font scale leaves too little width for two columns of text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
