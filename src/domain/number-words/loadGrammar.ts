import type { WordsLanguage } from '../languages/Language';
import type { Grammar } from './Grammar';

const LOADERS: Record<WordsLanguage, () => Grammar> = {
  ar: () => require('./languages/arabic').arabic,
  az: () => require('./languages/azerbaijani').azerbaijani,
  bn: () => require('./languages/bengali').bengali,
  ca: () => require('./languages/catalan').catalan,
  cs: () => require('./languages/czech').czech,
  da: () => require('./languages/danish').danish,
  de: () => require('./languages/german').german,
  el: () => require('./languages/greek').greek,
  en: () => require('./languages/english').english,
  'en-GB': () => require('./languages/britishEnglish').britishEnglish,
  'en-IN': () => require('./languages/indianEnglish').indianEnglish,
  es: () => require('./languages/spanish').spanish,
  fa: () => require('./languages/persian').persian,
  fi: () => require('./languages/finnish').finnish,
  fr: () => require('./languages/french').french,
  he: () => require('./languages/hebrew').hebrew,
  hi: () => require('./languages/hindi').hindi,
  hr: () => require('./languages/croatian').croatian,
  hu: () => require('./languages/hungarian').hungarian,
  id: () => require('./languages/indonesian').indonesian,
  it: () => require('./languages/italian').italian,
  ja: () => require('./languages/japanese').japanese,
  kk: () => require('./languages/kazakh').kazakh,
  ko: () => require('./languages/korean').korean,
  lt: () => require('./languages/lithuanian').lithuanian,
  ms: () => require('./languages/malay').malay,
  nb: () => require('./languages/norwegian').norwegian,
  nl: () => require('./languages/dutch').dutch,
  pl: () => require('./languages/polish').polish,
  pt: () => require('./languages/portuguese').portuguese,
  'pt-PT': () => require('./languages/europeanPortuguese').europeanPortuguese,
  ro: () => require('./languages/romanian').romanian,
  ru: () => require('./languages/russian').russian,
  sk: () => require('./languages/slovak').slovak,
  sr: () => require('./languages/serbian').serbian,
  sv: () => require('./languages/swedish').swedish,
  th: () => require('./languages/thai').thai,
  tr: () => require('./languages/turkish').turkish,
  uk: () => require('./languages/ukrainian').ukrainian,
  ur: () => require('./languages/urdu').urdu,
  vi: () => require('./languages/vietnamese').vietnamese,
  'zh-Hans': () => require('./languages/simplifiedChinese').simplifiedChinese,
  'zh-Hant': () => require('./languages/traditionalChinese').traditionalChinese,
};

const loadedGrammars: Partial<Record<WordsLanguage, Grammar>> = {};

/** A language's module is evaluated on first use. */
export function loadGrammar(language: WordsLanguage): Grammar {
  loadedGrammars[language] ??= LOADERS[language]();
  return loadedGrammars[language];
}
