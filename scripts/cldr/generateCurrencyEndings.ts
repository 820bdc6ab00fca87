import type { Language, WordsLanguage } from '../../src/domain/languages/Language';
import { buildCurrencyNames } from './generateCurrencyData';
import { readCldrCurrencies, type CldrCurrency } from './readCldrCurrencies';
import { writeLanguageTables } from './writeGeneratedFiles';

/** In these languages CLDR's "other" is for fractions, and integers such as 5 take "many". */
const LANGUAGES_WITH_INTEGER_MANY: WordsLanguage[] = ['pl', 'ru', 'uk'];

/** Returns the forms for one, few and other, without the trailing forms that repeat. */
function listForms(currency: CldrCurrency, displayName: string, language: WordsLanguage): string[] {
  const getForm = (category: string) =>
    currency[`displayName-count-${category}`] ?? currency['displayName-count-other'] ?? displayName;
  const one = getForm('one');
  const few = getForm('few');
  const other = getForm(LANGUAGES_WITH_INTEGER_MANY.includes(language) ? 'many' : 'other');
  if (other !== few) {
    return [one, few, other];
  }
  return few === one ? [one] : [one, few];
}

function encodeWord(word: string, displayWord: string): string {
  let stemLength = displayWord.length;
  while (!word.startsWith(displayWord.slice(0, stemLength))) {
    stemLength -= 1;
  }
  return stemLength === 0 ? word : `${displayWord.length - stemLength}${word.slice(stemLength)}`;
}

function encodeForm(form: string, displayName: string): string {
  const displayWords = displayName.split(' ');
  return form
    .split(' ')
    .map((word, index) => encodeWord(word, displayWords[index] ?? ''))
    .join(' ');
}

function buildEndings(language: WordsLanguage, baseLanguage: Language): Record<string, string> {
  const currencies = readCldrCurrencies(language);
  const endings: Record<string, string> = {};
  for (const [code, displayName = code] of Object.entries(buildCurrencyNames(baseLanguage))) {
    const forms = listForms(currencies[code] ?? {}, displayName, language);
    if (forms.some((form) => form !== displayName)) {
      endings[code] = forms.map((form) => encodeForm(form, displayName)).join('|');
    }
  }
  return endings;
}

/** Writes the format that `getCldrCurrencyNoun` reads. Run it after `generateCurrencyData`. */
export function generateCurrencyEndings(): void {
  writeLanguageTables('CurrencyEndings', 'Record<string, Record<string, string>>', (language) => {
    const variants: WordsLanguage[] = language === 'pt' ? ['pt', 'pt-PT'] : [language];
    return Object.fromEntries(
      variants.map((variant) => [variant, buildEndings(variant, language)]),
    );
  });
}
