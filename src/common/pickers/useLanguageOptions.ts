import { useMemo } from 'react';

import type { WordsLanguage } from '../../domain/languages/Language';
import { getLanguageName, getNativeLanguageName } from '../../domain/languages/languageNames';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import type { PickerOption } from '../../ui/overlays/OptionRow';
import { useSettings } from '../settings/SettingsContext';

/** Returns `languages` as picker options, labelled and sorted by their own names. */
export function useLanguageOptions<Value extends WordsLanguage>(
  languages: readonly Value[],
): PickerOption<Value>[] {
  const { uiLanguage } = useSettings();
  return useMemo(
    () =>
      languages
        .map((language) => ({
          value: language,
          label: getNativeLanguageName(language),
          caption: getLanguageName(language, uiLanguage),
          keywords: getLanguageName(language, 'en'),
        }))
        .sort((first, second) =>
          normalizeSearchText(first.label) < normalizeSearchText(second.label) ? -1 : 1,
        ),
    [languages, uiLanguage],
  );
}
