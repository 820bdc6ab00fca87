/*
 * The integer subset of Unicode's rule-based number format (UTS #35, part 3).
 *
 * A descriptor is the rule's base value, with an optional radix: "100", "80/20". The rule's
 * divisor is the highest power of the radix (default 10) that does not exceed the base value.
 *
 * A body is literal text with these tokens:
 *   << or <%name<   the quotient by the divisor, in the same or the named rule set
 *   >> or >%name>   the remainder, in the same or the named rule set
 *   =%name=         the value itself, in the named rule set
 *   [text]          omitted when the remainder is 0
 *   $(cardinal,one{…}few{…}other{…})$   the form that agrees with the quotient
 */
import type { PluralCategory } from '../pluralRules';

export type Token =
  | { kind: 'text'; text: string }
  | { kind: 'plural'; forms: Record<PluralCategory, string> }
  | { kind: 'quotient' | 'remainder' | 'value'; ruleSetName: string };

export interface Rule {
  baseValue: bigint;
  divisor: bigint;
  tokens: Token[];
  /** The tokens for a multiple of `divisor`: `tokens` without the optional text. */
  multipleTokens: Token[];
}

const TOKEN = /(<[^<]*<|>[^>]*>|=[^=]*=|\$\(.*?\)\$)/;
const OPTIONAL_TEXT = /\[(.*)\]/;

function parsePluralForms(source: string): Record<PluralCategory, string> {
  const findForm = (category: PluralCategory) => source.split(`${category}{`)[1]?.split('}')[0];
  const other = findForm('other');
  if (other === undefined) {
    throw new Error(`Plural token "${source}" has no "other" form`);
  }
  return { one: findForm('one') ?? other, few: findForm('few') ?? other, other };
}

function parseToken(source: string, ownRuleSetName: string): Token {
  const ruleSetName = source.slice('<%'.length, -1) || ownRuleSetName;
  switch (source[0]) {
    case '<':
      return { kind: 'quotient', ruleSetName };
    case '>':
      return { kind: 'remainder', ruleSetName };
    case '=':
      return { kind: 'value', ruleSetName };
    case '$':
      return { kind: 'plural', forms: parsePluralForms(source) };
    default:
      return { kind: 'text', text: source };
  }
}

function parseTokens(body: string, ruleSetName: string): Token[] {
  return body
    .split(TOKEN)
    .filter((source) => source !== '')
    .map((source) => parseToken(source, ruleSetName));
}

function calculateDivisor(baseValue: bigint, radix: bigint): bigint {
  let divisor = 1n;
  while (divisor * radix <= baseValue) {
    divisor *= radix;
  }
  return divisor;
}

export function parseRule(descriptor: string, body: string, ruleSetName: string): Rule {
  const [baseValue = 0n, radix = 10n] = descriptor.split('/').map((digits) => BigInt(digits));
  return {
    baseValue,
    divisor: calculateDivisor(baseValue, radix),
    tokens: parseTokens(body.replace(OPTIONAL_TEXT, '$1'), ruleSetName),
    multipleTokens: parseTokens(body.replace(OPTIONAL_TEXT, ''), ruleSetName),
  };
}
