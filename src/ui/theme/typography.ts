import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_FAMILY = 'Inter';

/** Arabic, Devanagari, Bengali and Thai need a taller line and no letter spacing. */
export const TALL_SCRIPT = /[\u0600-\u06ff\u0900-\u09ff\u0e00-\u0e7f]/;
export const TALL_LINE_HEIGHT_RATIO = 1.6;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
) {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const TYPOGRAPHY = StyleSheet.create({
  result: createTextStyle(42, 50, '600', -1),
  title: createTextStyle(30, 38, '700', -0.6),
  words: createTextStyle(23, 30, '500', -0.2),
  heading: createTextStyle(20, 26, '600', -0.2),
  header: createTextStyle(18, 24, '600'),
  body: createTextStyle(16, 22, '400'),
  bodyStrong: createTextStyle(16, 22, '600'),
  label: createTextStyle(14, 18, '600'),
  caption: createTextStyle(13, 18, '400'),
  captionStrong: createTextStyle(13, 18, '600'),
  tab: createTextStyle(11, 14, '500'),
});

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Body text scales to 200%. Text that is already large scales less, as it does in system apps. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= 28 ? 1.3 : 2;
}
