import type { Grammar, Noun } from './Grammar';
import { selectSingularForOne, type PluralCategory } from './pluralRules';
import { spellInteger } from './spellInteger';

const FORM_INDEXES: Record<PluralCategory, number> = { one: 0, few: 1, other: 2 };

export function getNounForm(noun: Noun, category: PluralCategory): string {
  return noun[FORM_INDEXES[category]] ?? noun[1] ?? noun[0];
}

const ruleSetNamesByNoun = new WeakMap<Noun, string>();

function spellNumeral(count: bigint, noun: Noun, grammar: Grammar): string {
  const { genders } = grammar;
  if (genders === undefined) {
    return spellInteger(count, grammar);
  }
  let ruleSetName = ruleSetNamesByNoun.get(noun);
  if (ruleSetName === undefined) {
    const singular = getNounForm(noun, 'one');
    ruleSetName = Object.keys(genders).find((name) => genders[name]?.test(singular)) ?? 'masculine';
    ruleSetNamesByNoun.set(noun, ruleSetName);
  }
  return grammar.formatInteger(count, ruleSetName);
}

/** Spells `count` followed by `noun`, agreeing in gender and number: "dvě koruny". */
export function spellCount(count: bigint, noun: Noun, grammar: Grammar): string {
  if (grammar.spellCount !== undefined) {
    return grammar.spellCount(count, noun);
  }
  const { selectPlural = selectSingularForOne } = grammar;
  const numeral = spellNumeral(count, noun, grammar);
  const nounForm = getNounForm(noun, selectPlural(count));
  return grammar.joinCount?.(numeral, nounForm, count) ?? `${numeral} ${nounForm}`;
}
