import type { Language } from '../domain/languages/Language';
import type english from './locales/en.json';

export type Translations = typeof english;

const LOADERS: Record<Language, () => Translations> = {
  ar: () => require('./locales/ar.json'),
  az: () => require('./locales/az.json'),
  bn: () => require('./locales/bn.json'),
  ca: () => require('./locales/ca.json'),
  cs: () => require('./locales/cs.json'),
  da: () => require('./locales/da.json'),
  de: () => require('./locales/de.json'),
  el: () => require('./locales/el.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fa: () => require('./locales/fa.json'),
  fi: () => require('./locales/fi.json'),
  fr: () => require('./locales/fr.json'),
  he: () => require('./locales/he.json'),
  hi: () => require('./locales/hi.json'),
  hr: () => require('./locales/hr.json'),
  hu: () => require('./locales/hu.json'),
  id: () => require('./locales/id.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  kk: () => require('./locales/kk.json'),
  ko: () => require('./locales/ko.json'),
  lt: () => require('./locales/lt.json'),
  ms: () => require('./locales/ms.json'),
  nb: () => require('./locales/nb.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
  ro: () => require('./locales/ro.json'),
  ru: () => require('./locales/ru.json'),
  sk: () => require('./locales/sk.json'),
  sr: () => require('./locales/sr.json'),
  sv: () => require('./locales/sv.json'),
  th: () => require('./locales/th.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
  ur: () => require('./locales/ur.json'),
  vi: () => require('./locales/vi.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

/** Evaluates the translations of `language` on first use. */
export function loadTranslations(language: Language): Translations {
  return LOADERS[language]();
}
