import { selectSingularForOne, type PluralRule } from '../pluralRules';
import { parseRule, type Rule, type Token } from './parseRule';

/** Rule bodies by descriptor, by rule set name. A null body removes the rule of an earlier layer. */
export type RuleLayer = Record<string, Record<string, string | null>>;

/** Spells a non-negative integer with the named rule set. */
export type RuleFormatter = (value: bigint, ruleSetName: string) => string;

/** Returns the rules of `ruleSetName` in descending order of base value. */
function parseRuleSet(ruleSetName: string, layers: RuleLayer[]): Rule[] {
  const bodies = new Map(layers.flatMap((layer) => Object.entries(layer[ruleSetName] ?? {})));
  return Array.from(bodies)
    .flatMap(([descriptor, body]) =>
      body === null ? [] : parseRule(descriptor, body, ruleSetName),
    )
    .sort((first, second) => (first.baseValue < second.baseValue ? 1 : -1));
}

/**
 * Returns an interpreter of `layers`. A rule replaces the rule with the same descriptor in an
 * earlier layer. Each rule set is parsed once, on first use.
 */
export function createRuleFormatter(
  layers: RuleLayer[],
  selectPlural: PluralRule = selectSingularForOne,
): RuleFormatter {
  const ruleSets: Record<string, Rule[]> = {};

  function findRule(value: bigint, ruleSetName: string): Rule {
    ruleSets[ruleSetName] ??= parseRuleSet(ruleSetName, layers);
    const rule = ruleSets[ruleSetName].find(({ baseValue }) => baseValue <= value);
    if (rule === undefined) {
      throw new Error(`Rule set "${ruleSetName}" has no rule for value ${value}`);
    }
    return rule;
  }

  function formatToken(token: Token, value: bigint, divisor: bigint): string {
    switch (token.kind) {
      case 'text':
        return token.text;
      case 'plural':
        return token.forms[selectPlural(value / divisor)];
      case 'quotient':
        return formatInteger(value / divisor, token.ruleSetName);
      case 'remainder':
        return formatInteger(value % divisor, token.ruleSetName);
      case 'value':
        return formatInteger(value, token.ruleSetName);
    }
  }

  function formatInteger(value: bigint, ruleSetName: string): string {
    const { divisor, tokens, multipleTokens } = findRule(value, ruleSetName);
    return (value % divisor === 0n ? multipleTokens : tokens)
      .map((token) => formatToken(token, value, divisor))
      .join('');
  }

  return formatInteger;
}
