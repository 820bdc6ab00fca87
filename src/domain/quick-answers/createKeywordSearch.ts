import { normalizeSearchText } from '../text/normalizeSearchText';

/** Shorter Latin text occurs inside too many unrelated words. */
const INFIX_QUERY = /^.{4}|[^ -~]/;
const MIN_SIGNIFICANT_WORD_LENGTH = 3;

/** Returns the folded words of `text`, with one space before and after each. */
function normalizeWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(/[ ,、&()?'-]+/g, ' ');
}

/**
 * Creates a search over `items`. Whole words rank before word starts, and those before infixes.
 * When no item matches every word, one whole word is enough, as in "loan calculator".
 */
export function createKeywordSearch<Item extends { searchText: string }>(
  items: Item[],
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, text: normalizeWords(item.searchText) }));
  const filterItems = (isMatch: (text: string) => boolean) =>
    entries.filter(({ text }) => isMatch(text)).map(({ item }) => item);

  return (query) => {
    const words = normalizeWords(query).split(' ').filter(Boolean);
    if (words.length === 0) {
      return [];
    }
    const matches = new Set([
      ...filterItems((text) => words.every((word) => text.includes(` ${word} `))),
      ...filterItems((text) => words.every((word) => text.includes(` ${word}`))),
      ...filterItems((text) =>
        words.every((word) => text.includes(word) && INFIX_QUERY.test(word)),
      ),
    ]);
    if (matches.size > 0) {
      return [...matches];
    }
    const significantWords = words.filter(({ length }) => length >= MIN_SIGNIFICANT_WORD_LENGTH);
    return filterItems((text) => significantWords.some((word) => text.includes(` ${word} `)));
  };
}
