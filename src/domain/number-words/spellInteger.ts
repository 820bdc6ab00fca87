import type { Grammar } from './Grammar';

/** Spells a non-negative integer that counts no noun. */
export function spellInteger(value: bigint, grammar: Grammar): string {
  return grammar.formatInteger(value, grammar.standaloneRuleSet ?? 'numbering');
}
