import { normalizeSearchText } from '../text/normalizeSearchText';

/** Also folds punctuation, so that "st johns" equals "St. John’s". */
export function normalizeLocationName(name: string): string {
  return normalizeSearchText(name)
    .replace(/[.']/g, '')
    .replace(/[-_/,() ]+/g, ' ')
    .trim();
}
