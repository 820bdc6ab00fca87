import { getBaseLanguage, type WordsLanguage } from '../languages/Language';
import { resolveLanguage } from '../languages/resolveLanguage';

const PREFERRED_TAGS: Partial<Record<WordsLanguage, string>> = {
  de: 'de-DE',
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  nl: 'nl-NL',
  pt: 'pt-BR',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

/** Returns the BCP 47 tag among `voiceTags` that reads `language` best, or null when none does. */
export function selectVoiceLanguage(voiceTags: string[], language: WordsLanguage): string | null {
  const preferredTag = PREFERRED_TAGS[language] ?? language;
  if (voiceTags.includes(preferredTag)) {
    return preferredTag;
  }
  const baseLanguage = getBaseLanguage(language);
  // `resolveLanguage` maps an unsupported tag to English, so English is matched by its prefix.
  const isMatch = (tag: string) =>
    baseLanguage === 'en' ? tag.startsWith('en') : resolveLanguage([tag]) === baseLanguage;
  return voiceTags.find(isMatch) ?? null;
}
