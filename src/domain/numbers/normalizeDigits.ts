import { removeDirectionMarks } from '../text/directionMarks';

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const DIGIT_SETS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '๐๑๒๓๔๕๖๗๘๙',
  '０１２３４５６７８９',
];

/** Tabs and line breaks are not spaces here: they separate numbers and never group digits. */
const MARK_VARIANTS = {
  '-': '−–—‐‑－',
  '+': '＋',
  '.': '．。',
  ',': '，،',
  "'": '’‘ʼ',
  '%': '٪％',
  ' ': '\u00a0\u2002\u2003\u2007\u2008\u2009\u200a\u202f\u205f\u3000',
};

const ASCII_EQUIVALENTS = new Map([
  ...DIGIT_SETS.flatMap((digits) =>
    Array.from(digits, (digit, value) => [digit, String(value)] as const),
  ),
  ...Object.entries(MARK_VARIANTS).flatMap(([mark, variants]) =>
    Array.from(variants, (variant) => [variant, mark] as const),
  ),
]);

/**
 * Maps digits, signs, spaces and full-width marks to ASCII. The Arabic decimal and thousands
 * separators (U+066B, U+066C) are kept, because mapping them to "." and "," makes them ambiguous.
 */
export function normalizeDigits(text: string): string {
  return text.replace(
    /[^ -~]/g,
    (character) => ASCII_EQUIVALENTS.get(character) ?? removeDirectionMarks(character),
  );
}
