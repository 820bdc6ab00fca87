// prettier-ignore
export const LANGUAGES = [
  'ar', 'az', 'bn', 'ca', 'cs', 'da', 'de', 'el', 'en', 'es', 'fa', 'fi', 'fr', 'he',
  'hi', 'hr', 'hu', 'id', 'it', 'ja', 'kk', 'ko', 'lt', 'ms', 'nb', 'nl', 'pl', 'pt',
  'ro', 'ru', 'sk', 'sr', 'sv', 'th', 'tr', 'uk', 'ur', 'vi', 'zh-Hans', 'zh-Hant',
] as const;

/** `pt` is Brazilian Portuguese and `sr` is Serbian in Latin script. */
export type Language = (typeof LANGUAGES)[number];

/** The languages of Number to Words: every interface language and three regional variants. */
export const WORDS_LANGUAGES = [...LANGUAGES, 'en-GB', 'en-IN', 'pt-PT'] as const;

export type WordsLanguage = (typeof WORDS_LANGUAGES)[number];

const RIGHT_TO_LEFT_LANGUAGES: readonly WordsLanguage[] = ['ar', 'fa', 'he', 'ur'];

export function isRightToLeft(language: WordsLanguage): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

export function getBaseLanguage(language: WordsLanguage): Language {
  if (language === 'en-GB' || language === 'en-IN') {
    return 'en';
  }
  return language === 'pt-PT' ? 'pt' : language;
}
