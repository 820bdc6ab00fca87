import { removeDirectionMarks } from '../text/directionMarks';

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const NON_ASCII_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙０-９]/g;
const ZERO_CODE_POINTS_DESCENDING = [0xff10, 0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];
const NON_ASCII_CHARACTER = /[^ -~]/;

/** Tabs and line breaks are not included: they separate numbers and never group digits. */
const NON_ASCII_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS_DESCENDING.find((zero) => zero <= codePoint) ?? codePoint;
  return String(codePoint - zeroCodePoint);
}

/**
 * Maps digits, signs, spaces and full-width marks to ASCII. The Arabic decimal and thousands
 * separators (U+066B, U+066C) are kept, because mapping them to "." and "," makes them ambiguous.
 */
export function normalizeDigits(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text;
  }
  return removeDirectionMarks(text)
    .replace(NON_ASCII_DIGIT, convertDigit)
    .replace(/[−–—‐‑－]/g, '-')
    .replace(/＋/g, '+')
    .replace(/[．。]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/[٪％]/g, '%')
    .replace(NON_ASCII_SPACE, ' ');
}
