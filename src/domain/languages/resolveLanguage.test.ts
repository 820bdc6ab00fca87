import { resolveLanguage } from './resolveLanguage';

test.each([
  [['de-AT'], 'de'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['no'], 'nb'],
  [['pt-PT'], 'pt'],
  [['iw-IL'], 'he'],
  [['sw-KE', 'fr-FR'], 'fr'],
  [['sw-KE'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
