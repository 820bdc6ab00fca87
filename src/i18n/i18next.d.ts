import 'i18next';

import type { Translations } from './loadTranslations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
