import { WORDS_LANGUAGES, type WordsLanguage } from '../../src/domain/languages/Language';
import { readCldrLocaleFile } from './readCldrFile';
import { writeConstant, writeLanguageTables } from './writeGeneratedFiles';

export function readDisplayNames(
  language: WordsLanguage,
  kind: 'languages' | 'scripts' | 'territories',
): Record<string, string> {
  type Content = { localeDisplayNames: Record<typeof kind, Record<string, string>> };
  return readCldrLocaleFile<Content>('cldr-localenames-full', language, `${kind}.json`)
    .localeDisplayNames[kind];
}

function buildLanguageNames(displayLanguage: WordsLanguage): Record<string, string> {
  const languageNames = readDisplayNames(displayLanguage, 'languages');
  const regionNames = readDisplayNames(displayLanguage, 'territories');
  const scriptNames = readDisplayNames(displayLanguage, 'scripts');
  const buildName = (language: WordsLanguage) => {
    const [languageCode = '', subtag = ''] = language.split('-');
    const qualifiedName = `${languageNames[languageCode]} (${regionNames[subtag] ?? scriptNames[subtag]})`;
    // "English (India)" sorts beside "English", where CLDR's "British English" would not.
    const name = subtag in regionNames ? qualifiedName : (languageNames[language] ?? qualifiedName);
    return name.charAt(0).toLocaleUpperCase(displayLanguage) + name.slice(1);
  };
  return Object.fromEntries(WORDS_LANGUAGES.map((language) => [language, buildName(language)]));
}

export function generateLanguageNames(): void {
  const nativeNames = WORDS_LANGUAGES.map((language) => [
    language,
    buildLanguageNames(language)[language],
  ]);
  writeConstant('nativeLanguageNames', 'Record<string, string>', Object.fromEntries(nativeNames));
  writeLanguageTables('LanguageNames', 'Record<string, string>', buildLanguageNames);
}
