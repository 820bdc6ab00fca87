import { loadCurrencyEndings } from '../cldr/loadCurrencyEndings';
import { getBaseLanguage, type WordsLanguage } from '../languages/Language';
import { getCurrencyName } from '../money/currencies';
import type { Grammar, Noun } from './Grammar';

const PARENTHESIZED_NOTE = / ?[(（].*?[)）]/;

/**
 * To keep the bundle small, a form is stored as one edit per word of the display name. "2их" cuts
 * 2 characters from the word and appends "их"; an edit without a count replaces the word.
 */
function decodeForm(edits: string, displayName: string): string {
  const displayWords = displayName.split(' ');
  const applyEdit = (edit: string, word = '') =>
    edit.replace(/^\d+/, (cutCount) => word.slice(0, word.length - Number(cutCount)));
  return edits
    .split(' ')
    .map((edit, index) => applyEdit(edit, displayWords[index]))
    .join(' ');
}

/** Returns the plural forms of CLDR's name for `currency`. */
export function getCldrCurrencyNoun(
  currency: string,
  language: WordsLanguage,
  { adaptCldrName = (name) => name }: Grammar,
): Noun {
  const baseLanguage = getBaseLanguage(language);
  const displayName = getCurrencyName(currency, baseLanguage);
  const tables = loadCurrencyEndings(baseLanguage);
  const endings = (tables[language] ?? tables[baseLanguage])?.[currency];
  const forms = endings?.split('|').map((edits) => decodeForm(edits, displayName)) ?? [displayName];
  const [one = displayName, few, other] = forms.map((form) =>
    adaptCldrName(form.replace(PARENTHESIZED_NOTE, '')),
  );
  return [one, few, other];
}
