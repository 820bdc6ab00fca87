import { type } from 'arktype';
import { useState } from 'react';

import {
  wordsStyleSchema,
  type NumberWordsInputs,
} from '../../common/history/tools/numberWordsHistory';
import { useDeviceLocale } from '../../common/settings/DeviceLocaleContext';
import { useSettings } from '../../common/settings/SettingsContext';
import { definePreference, usePreference } from '../../common/settings/usePreference';
import { getRegionalLanguage } from '../../domain/languages/getRegionalLanguage';
import type { WordsLanguage } from '../../domain/languages/Language';
import { listStyles } from '../../domain/number-words/listStyles';
import type { WordsStyle } from '../../domain/number-words/WordsStyle';
import { currencySchema, wordsLanguageSchema } from '../../domain/schemas';

export interface WordsChoices {
  language: WordsLanguage;
  isCurrencyMode: boolean;
  currency: string;
  style: WordsStyle;
}

/** Holds only what the user has chosen, so that every other choice follows Settings. */
const CHOICES_PREFERENCE = definePreference({
  key: 'words.choices',
  schema: type({
    'language?': wordsLanguageSchema,
    'isCurrencyMode?': 'boolean',
    'currency?': currencySchema,
    'style?': wordsStyleSchema,
  }),
  defaultValue: {},
});

function restoreChoices({ language, currency, style }: NumberWordsInputs): Partial<WordsChoices> {
  return currency === null
    ? { language, style, isCurrencyMode: false }
    : { language, style, isCurrencyMode: true, currency };
}

function isStyleApplicable({ language, isCurrencyMode, style }: WordsChoices): boolean {
  return listStyles(language).includes(style) && (isCurrencyMode || style !== 'cheque');
}

/** Returns the current choices, and a function that changes and remembers some of them. */
export function useWordsChoices(
  restoredInputs: NumberWordsInputs | undefined,
): [WordsChoices, (changes: Partial<WordsChoices>) => void] {
  const { uiLanguage, defaultCurrency } = useSettings();
  const { regionCode } = useDeviceLocale();
  const [rememberedChoices, rememberChoices] = usePreference(CHOICES_PREFERENCE);
  const [choices, setChoices] = useState<WordsChoices>(() => ({
    language: getRegionalLanguage(uiLanguage, regionCode),
    isCurrencyMode: false,
    currency: defaultCurrency,
    style: 'lower',
    ...rememberedChoices,
    ...(restoredInputs && restoreChoices(restoredInputs)),
  }));

  const changeChoices = (changes: Partial<WordsChoices>) => {
    setChoices({ ...choices, ...changes });
    rememberChoices({ ...rememberedChoices, ...changes });
  };

  return [isStyleApplicable(choices) ? choices : { ...choices, style: 'lower' }, changeChoices];
}
