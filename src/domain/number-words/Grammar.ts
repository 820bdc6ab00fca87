import type { PluralRule } from './pluralRules';
import type { RuleFormatter } from './rbnf/createRuleFormatter';

/** The forms of a counted noun by plural category. A missing form repeats the one before it. */
export type Noun = readonly [one: string, few?: string, other?: string];

export interface CurrencyNouns {
  unit: Noun;
  /** Without it, the subunits are written as a fraction. */
  subunit?: Noun;
}

export interface Amount extends CurrencyNouns {
  currency: string;
  /** The language's `minusPrefix` for a negative amount, otherwise empty. */
  signPrefix: string;
  unitCount: bigint;
  subunitCount: bigint;
}

/** Spells an unsigned decimal. `fractionDigits` has one or two digits and is not all zeros. */
export type DecimalSpeller = (integer: bigint, fractionDigits: string, grammar: Grammar) => string;

/** Joins a numeral to the noun form that agrees with `count`. */
export type CountJoiner = (numeral: string, nounForm: string, count: bigint) => string;

/** All that one language needs to spell numbers and amounts. Separators include their spaces. */
export interface Grammar {
  formatInteger: RuleFormatter;
  /** The rule set of a number that counts no noun. Defaults to "numbering". */
  standaloneRuleSet?: string;
  /**
   * For a language whose numerals agree with the noun: by rule set name, a pattern for the
   * singular of the nouns that take it. The first match applies, or else "masculine".
   */
  genders?: Record<string, RegExp>;
  /** Defaults to `selectSingularForOne`. */
  selectPlural?: PluralRule;
  minusPrefix: string;
  spellDecimal: DecimalSpeller;
  /** Nouns by ISO 4217 code. Any other currency takes its CLDR name. */
  currencies: Record<string, CurrencyNouns>;
  /** Corrects each form of a CLDR currency name for use after a numeral. */
  adaptCldrName?: (name: string) => string;
  /** The word "and", which joins the units to a fraction. */
  conjunction: string;
  /** Joins the units to the subunits. Defaults to `conjunction`. */
  subunitSeparator?: string;
  /** Defaults to a space between the numeral and the noun. */
  joinCount?: CountJoiner;
  /** Replaces agreement by `genders`, `selectPlural` and `joinCount`. */
  spellCount?: (count: bigint, noun: Noun) => string;
  /** Replaces the order "units, separator, subunits". */
  spellAmount?: (amount: Amount) => string;
  /** Present where cheques have a convention. `words` is the ordinary spelling of `amount`. */
  spellCheque?: (words: string, amount: Amount) => string;
  /** True for a script without upper and lower case. */
  isCaseless?: boolean;
  /** Replaces `String.prototype.toUpperCase`. */
  toUpperCase?: (text: string) => string;
}
