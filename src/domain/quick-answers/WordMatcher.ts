/** Latin, Greek and Cyrillic. */
const CASED_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ԯḀ-ỿ]/;

/** Those, and Hebrew, Arabic, Devanagari and Bengali: the scripts with spaces between words. */
const SPACED_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ԯḀ-ỿ\u05d0-\u06ff\u0900-\u09ff]/;

/** Patterns that match any word of one list, in either case. */
export interface WordMatcher {
  words: string[];
  anywhere: RegExp;
  atStart: RegExp;
  /** Includes the mark that joins a suffix, as in Turkish "80'in" and Finnish "80:stä". */
  atEnd: RegExp;
}

/** A word may not start or end between two of `letter`, so "in" does not match in "min". */
function createWordPattern(word: string, letter: RegExp): string {
  const startBoundary = letter.test(word.slice(0, 1)) ? `(?<!${letter.source})` : '';
  const endBoundary = letter.test(word.slice(-1)) ? `(?!${letter.source})` : '';
  return startBoundary + word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&') + endBoundary;
}

/**
 * `words` must hold at least one word, and no empty one. The longest matching word wins.
 * `allowsAffixes` lets a word attach to another in a script without case, as Hebrew "ל" does.
 */
export function createWordMatcher(words: string[], { allowsAffixes = false } = {}): WordMatcher {
  const letter = allowsAffixes ? CASED_LETTER : SPACED_LETTER;
  const sortedWords = [...new Set(words)].sort((first, second) => second.length - first.length);
  const pattern = `(?:${sortedWords.map((word) => createWordPattern(word, letter)).join('|')})`;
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
