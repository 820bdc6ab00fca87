import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../domain/languages/Language';
import { loadTranslations } from './loadTranslations';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDERS = ['{{count}}', '{{number}}'];
/** "5 kg in lb" is also German, Dutch and Italian. */
const UNIT_EXAMPLE_KEY = 'quickAnswers.examples.unit';
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

function flattenEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const english = new Map(flattenEntries(loadTranslations('en')));
const getEnglishText = (key) => english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

/** A plural form that serves a single count, such as the Arabic dual, may leave the count out. */
function listRequiredPlaceholders(text, key, language) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  const pluralRules = category && new Intl.PluralRules(language);
  const isCountOptional =
    pluralRules &&
    SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
  return (text.match(PLACEHOLDER) ?? [])
    .filter((name) => !isCountOptional || !COUNT_PLACEHOLDERS.includes(name))
    .sort();
}

describe.each(LANGUAGES)('language %s:', (language) => {
  const listKeys = (isSelected) =>
    flattenEntries(loadTranslations(language))
      .filter(([key, text]) => isSelected(key, text))
      .map(([key]) => key);

  test('has every key and plural form, and no others', () => {
    expect(listKeys(() => true).sort()).toEqual(listExpectedKeys(language));
  });

  test('keeps every placeholder', () => {
    const hasChangedPlaceholders = (key, text) =>
      String(listRequiredPlaceholders(text, key, language)) !==
      String(listRequiredPlaceholders(getEnglishText(key), key, language));

    expect(listKeys(hasChangedPlaceholders)).toEqual([]);
  });

  test('has no empty text', () => {
    expect(listKeys((_key, text) => text.trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'language %s: leaves no English sentence',
  (language) => {
    const countWords = (text) =>
      text.replace(PLACEHOLDER, '').match(/[A-Za-z]{2,}(?= |\.|$)/g)?.length ?? 0;

    const englishEntries = flattenEntries(loadTranslations(language)).filter(
      ([key, text]) =>
        key !== UNIT_EXAMPLE_KEY && text === getEnglishText(key) && countWords(text) >= 3,
    );

    expect(englishEntries).toEqual([]);
  },
);

test('the source uses every key', () => {
  const sourcePaths = readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => path.join('src', filePath));
  const source = [...sourcePaths, 'app.config.ts']
    .map((filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'))
    .join('\n');
  // A template such as `tools.${tool}` uses every key that fits it.
  const templatePatterns = source
    .match(/(?<=`)\w+\.(?:[\w.]|\$\{[^}]+\})+(?=`)/g)
    .map((template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '[\\w-]+')}$`));

  const unusedKeys = [...english.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter(
      (key) =>
        !new RegExp(`\\b${key}['",]`).test(source) &&
        !templatePatterns.some((pattern) => pattern.test(key)),
    );

  expect(unusedKeys).toEqual([]);
});
