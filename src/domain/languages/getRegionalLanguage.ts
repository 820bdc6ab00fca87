import { WORDS_LANGUAGES, type Language, type WordsLanguage } from './Language';

/** Returns the variant of `language` that spells numbers in `regionCode`, such as "en-IN". */
export function getRegionalLanguage(language: Language, regionCode: string | null): WordsLanguage {
  return WORDS_LANGUAGES.find((tag) => tag === `${language}-${regionCode}`) ?? language;
}
