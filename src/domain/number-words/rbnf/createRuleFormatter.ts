import { selectSingularForOne, type PluralRule } from '../pluralRules';
import { parseRule, type Rule } from './parseRule';

/** Rule bodies by descriptor, by rule set name. A null body removes the rule of an earlier layer. */
export type RuleLayer = Record<string, Record<string, string | null>>;

/** Spells a non-negative integer with the named rule set. */
export type RuleFormatter = (value: bigint, ruleSetName: string) => string;

interface RuleSet {
  rules: Rule[];
  cachedSpellings: Map<bigint, string>;
}

/** Every number is made of groups below this value, so their spellings are cached. */
const CACHED_VALUE_LIMIT = 1000n;

/** Returns the rules of `ruleSetName` in descending order of base value. */
function parseRules(ruleSetName: string, layers: RuleLayer[]): Rule[] {
  const bodies = new Map(layers.flatMap((layer) => Object.entries(layer[ruleSetName] ?? {})));
  return Array.from(bodies)
    .flatMap(([descriptor, body]) =>
      body === null ? [] : parseRule(descriptor, body, ruleSetName),
    )
    .sort((first, second) => (first.baseValue < second.baseValue ? 1 : -1));
}

function findRule(rules: Rule[], value: bigint, ruleSetName: string): Rule {
  for (const rule of rules) {
    if (rule.baseValue <= value) {
      return rule;
    }
  }
  throw new Error(`Rule set "${ruleSetName}" has no rule for value ${value}`);
}

/**
 * Returns an interpreter of `layers`. A rule replaces the rule with the same descriptor in an
 * earlier layer. Each rule set is parsed once, on first use.
 */
export function createRuleFormatter(
  layers: RuleLayer[],
  selectPlural: PluralRule = selectSingularForOne,
): RuleFormatter {
  const ruleSets = new Map<string, RuleSet>();

  function loadRuleSet(ruleSetName: string): RuleSet {
    const ruleSet = { rules: parseRules(ruleSetName, layers), cachedSpellings: new Map() };
    ruleSets.set(ruleSetName, ruleSet);
    return ruleSet;
  }

  function applyRule({ divisor, tokens, multipleTokens }: Rule, value: bigint): string {
    const quotient = value / divisor;
    const remainder = value - quotient * divisor;
    let text = '';
    for (const token of remainder === 0n ? multipleTokens : tokens) {
      switch (token.kind) {
        case 'text':
          text += token.text;
          break;
        case 'quotient':
          text += formatInteger(quotient, token.ruleSetName);
          break;
        case 'remainder':
          text += formatInteger(remainder, token.ruleSetName);
          break;
        case 'value':
          text += formatInteger(value, token.ruleSetName);
          break;
        case 'plural':
          text += token.forms[selectPlural(quotient)];
      }
    }
    return text;
  }

  function formatInteger(value: bigint, ruleSetName: string): string {
    const { rules, cachedSpellings } = ruleSets.get(ruleSetName) ?? loadRuleSet(ruleSetName);
    const cachedSpelling = cachedSpellings.get(value);
    if (cachedSpelling !== undefined) {
      return cachedSpelling;
    }
    const spelling = applyRule(findRule(rules, value, ruleSetName), value);
    if (value < CACHED_VALUE_LIMIT) {
      cachedSpellings.set(value, spelling);
    }
    return spelling;
  }

  return formatInteger;
}
