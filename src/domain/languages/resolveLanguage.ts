import { LANGUAGES, type Language } from './Language';

/** Macrolanguage codes, and the withdrawn codes that Android still reports. */
const LANGUAGE_ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode = '', scriptOrRegion = ''] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[languageCode] ?? LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
