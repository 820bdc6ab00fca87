import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/languages/Language';
import { getLanguageName } from '../../../domain/languages/languageNames';
import { getDecimalSeparator } from '../../../domain/numbers/NumberFormat';
import type { SpeechLocale } from '../../../domain/speech/SpeechLocale';
import { useFeatureFlags } from '../../feature-flags/FeatureFlagsContext';
import { useSettings } from '../../settings/SettingsContext';

interface SpeechLanguage {
  language: Language;
  /** Undefined for English, which the parser knows. */
  locale: SpeechLocale | undefined;
  /** Tells the user which language to speak. */
  instruction: string;
}

/** Returns the interface language when the backend transcribes it, and otherwise English. */
export function useSpeechLanguage(): SpeechLanguage {
  const { t } = useTranslation();
  const { uiLanguage, numberFormat } = useSettings();
  const language = useFeatureFlags().speech_languages.includes(uiLanguage) ? uiLanguage : 'en';
  const uiLocale: SpeechLocale = {
    language: uiLanguage,
    getOperatorWords: (operatorName) => t(`voice.operatorWords.${operatorName}`),
    decimalSeparator: getDecimalSeparator(numberFormat),
  };
  return {
    language,
    locale: language === 'en' ? undefined : uiLocale,
    instruction: t('voice.speakIn', { language: getLanguageName(language, uiLanguage) }),
  };
}
