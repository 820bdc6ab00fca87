import { normalizeDigits } from '../numbers/normalizeDigits';

const LATIN_AND_ARABIC_DIACRITICS = /[\u0300-\u036f\u064b-\u065f]/g;
const SEPARATOR_BETWEEN_DIGITS = /(\d)[.,٫٬'](?=\d|$)/g;

/** Folds case, accents, digit scripts and number separators. Apply it to both text and query. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_AND_ARABIC_DIACRITICS, '')
    .replace(/ı/g, 'i')
    .replace(/ς/g, 'σ')
    .replace(/ß/g, 'ss')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(SEPARATOR_BETWEEN_DIGITS, '$1');
}
