const HEBREW_OR_ARABIC_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3]/;

/** Text without such a letter is a formula, which reads left to right in every language. */
export function isRightToLeftText(text: string): boolean {
  return HEBREW_OR_ARABIC_LETTER.test(text);
}
