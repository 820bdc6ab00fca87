import type { ParseKeys, TFunction } from 'i18next';

/** Joins the translation of `key` and its English text with a comma: English always matches. */
export function translateWithEnglish(key: ParseKeys, t: TFunction): string {
  return `${t(key)},${t(key, { lng: 'en' })}`;
}
