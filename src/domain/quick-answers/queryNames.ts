import { listTrimmedForms, trimWords, type WordMatcher } from './WordMatcher';

/** Returns every division of `text` into two parts, at a space or before a connecting word. */
export function listSplits(text: string, connectors: WordMatcher): [string, string][] {
  const separators = [...text.matchAll(/ /g), ...text.matchAll(connectors.anywhere)];
  return separators
    .filter(({ index }) => index > 0 && text[index - 1] !== ' ')
    .map(({ index }) => [text.slice(0, index), text.slice(index).trim()]);
}

/** Returns the names that `text` may be, longest first: a connecting word can be a name ("in"). */
export function listNameCandidates(text: string, connectors: WordMatcher): string[] {
  return listTrimmedForms(text, connectors.atStart)
    .flatMap((form) => listTrimmedForms(form, connectors.atEnd))
    .filter(Boolean);
}

/** Returns the "1994" of "1994 in roman", or `query` itself when it has none of `keywords`. */
export function removeToolName(
  query: string,
  keywords: WordMatcher,
  connectors: WordMatcher,
): string {
  const remainder = query.replace(keywords.anywhere, '');
  return remainder === query ? query : trimWords(remainder, connectors);
}
