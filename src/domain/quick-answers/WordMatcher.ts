/** Latin, Greek and Cyrillic. In other scripts a connecting word may be attached to a name. */
const CASED_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ԯḀ-ỿ]/;

/** Patterns that match any word of one list, in either case. */
export interface WordMatcher {
  words: string[];
  anywhere: RegExp;
  atStart: RegExp;
  /** Includes the mark that joins a suffix, as in Turkish "80'in" and Finnish "80:stä". */
  atEnd: RegExp;
}

/** A word may not start or end between two cased letters, so "in" does not match in "min". */
function createWordPattern(word: string): string {
  const startBoundary = CASED_LETTER.test(word.slice(0, 1)) ? `(?<!${CASED_LETTER.source})` : '';
  const endBoundary = CASED_LETTER.test(word.slice(-1)) ? `(?!${CASED_LETTER.source})` : '';
  return startBoundary + word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&') + endBoundary;
}

/** `words` must hold at least one word, and no empty one. The longest matching word wins. */
export function createWordMatcher(words: string[]): WordMatcher {
  const sortedWords = [...new Set(words)].sort((first, second) => second.length - first.length);
  const pattern = `(?:${sortedWords.map(createWordPattern).join('|')})`;
  return {
    words: sortedWords,
    anywhere: new RegExp(pattern, 'gi'),
    atStart: new RegExp(`^${pattern}`, 'i'),
    atEnd: new RegExp(`[-':]?${pattern}$`, 'i'),
  };
}

/** Returns `text`, then what remains after each further removal of `pattern`. */
export function listTrimmedForms(text: string, pattern: RegExp): string[] {
  const form = text.trim();
  const remainder = form.replace(pattern, '');
  return remainder === form ? [form] : [form, ...listTrimmedForms(remainder, pattern)];
}

/** Removes every word of `matcher` from both ends of `text`. */
export function trimWords(text: string, matcher: WordMatcher): string {
  const remainder = text.trim().replace(matcher.atEnd, '').replace(matcher.atStart, '');
  return remainder === text ? text : trimWords(remainder, matcher);
}
