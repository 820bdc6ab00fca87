import './pluralRulesPolyfill';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/languages/Language';
import { loadTranslations } from './loadTranslations';

/** Returns an initialised i18next instance. Only `language` and English are evaluated. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    resources: {
      en: { translation: loadTranslations('en') },
      [language]: { translation: loadTranslations(language) },
    },
    initAsync: false,
    // React Native renders text as text, and the `html` template tag escapes it for PDFs.
    interpolation: { escapeValue: false },
  });
  return instance;
}
