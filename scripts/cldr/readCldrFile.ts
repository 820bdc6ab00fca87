import { readFileSync } from 'node:fs';

import type { WordsLanguage } from '../../src/domain/languages/Language';

const CLDR_LOCALES: Partial<Record<WordsLanguage, string>> = {
  nb: 'no',
  sr: 'sr-Latn',
  'zh-Hans': 'zh',
};

/** Reads a JSON file from a `cldr-*` package, for example "cldr-core/supplemental/weekData.json". */
export function readCldrFile<Content>(modulePath: string): Content {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8')) as Content;
}

/** Returns the content under `main.<locale>` in the file of `language`. */
export function readCldrLocaleFile<Content>(
  packageName: string,
  language: WordsLanguage,
  fileName: string,
): Content {
  const locale = CLDR_LOCALES[language] ?? language;
  const modulePath = `${packageName}/main/${locale}/${fileName}`;
  const content = readCldrFile<{ main: Record<string, Content> }>(modulePath).main[locale];
  if (content === undefined) {
    throw new Error(`"${modulePath}" has no locale "${locale}"`);
  }
  return content;
}
