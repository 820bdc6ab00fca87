import { loadLanguageNames } from '../cldr/loadLanguageNames';
import { NATIVE_LANGUAGE_NAMES } from '../cldr/nativeLanguageNames';
import type { Language, WordsLanguage } from './Language';

/** Returns the name of `language` in that language, for example "Français". */
export function getNativeLanguageName(language: WordsLanguage): string {
  return NATIVE_LANGUAGE_NAMES[language] ?? language;
}

export function getLanguageName(language: WordsLanguage, displayLanguage: Language): string {
  return loadLanguageNames(displayLanguage)[language] ?? language;
}
