/** Returns one rule for each whitespace-separated word, with base values from 0. */
export function createWordRules(words: string): Record<string, string> {
  return Object.fromEntries(words.trim().split(/\s+/).entries());
}
