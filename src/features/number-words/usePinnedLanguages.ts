import { definePreference, usePreference } from '../../common/settings/usePreference';
import type { WordsLanguage } from '../../domain/languages/Language';
import { wordsLanguageSchema } from '../../domain/schemas';

const PINNED_LANGUAGES_PREFERENCE = definePreference({
  key: 'words.pinnedLanguages',
  schema: wordsLanguageSchema.array(),
  defaultValue: [],
});

/** Returns the languages of "Also in", and a function that pins or unpins one. */
export function usePinnedLanguages(): [WordsLanguage[], (language: WordsLanguage) => void] {
  const [pinnedLanguages, setPinnedLanguages] = usePreference(PINNED_LANGUAGES_PREFERENCE);
  const togglePin = (language: WordsLanguage) =>
    setPinnedLanguages(
      pinnedLanguages.includes(language)
        ? pinnedLanguages.filter((pinnedLanguage) => pinnedLanguage !== language)
        : [...pinnedLanguages, language],
    );
  return [pinnedLanguages, togglePin];
}
