import type { Language } from '../../src/domain/languages/Language';
import { readCldrFile } from './readCldrFile';
import { writeLanguageTables } from './writeGeneratedFiles';

type CldrRule = [descriptor: string, body: string];
type RuleSetSources = Record<string, Record<string, string>>;

const RBNF_LOCALES: Partial<Record<Language, string>> = {
  nb: 'no',
  sr: 'sr-Latn',
  'zh-Hans': 'zh',
};
const LANGUAGES_WITH_OWN_RULES: Language[] = ['ar', 'bn', 'ur'];

const CARDINAL_RULE_SET =
  /^%spellout-(numbering|cardinal(-(masculine|feminine|neuter|common|verbose|sinokorean|financial))?)$/;
const RULE_SET_NAME = /%%?[\w-]+/g;

/** A base value of at most 15 digits, with an optional radix. */
const INTEGER_DESCRIPTOR = /^\d{1,15}(\/\d+)?$/;
const SOFT_HYPHENS_AND_ZERO_WIDTH_SPACES = /[\u00ad\u200b]/g;

/** "%spellout-cardinal-feminine" becomes "feminine", and "%%et-un" becomes "et-un". */
function shortenName(ruleSetName: string): string {
  return ruleSetName.replace(/^%%?(spellout-(cardinal-)?)?/, '');
}

function normalizeBody(body: string): string {
  return body
    .replace(/^'|;$/g, '')
    .replace(SOFT_HYPHENS_AND_ZERO_WIDTH_SPACES, '')
    .replace(/←/g, '<')
    .replace(/→/g, '>')
    .replace(RULE_SET_NAME, (ruleSetName) => `%${shortenName(ruleSetName)}`);
}

/** Keeps the integer rules of the cardinal rule sets, and of every rule set that those call. */
function buildSpelloutRules(language: Language): RuleSetSources {
  if (LANGUAGES_WITH_OWN_RULES.includes(language)) {
    return {};
  }
  type Content = { rbnf: { rbnf: { SpelloutRules: Record<string, CldrRule[]> } } };
  const modulePath = `cldr-rbnf/rbnf/${RBNF_LOCALES[language] ?? language}.json`;
  const cldrRuleSets = readCldrFile<Content>(modulePath).rbnf.rbnf.SpelloutRules;
  const usedNames = new Set(
    Object.keys(cldrRuleSets).filter((name) => CARDINAL_RULE_SET.test(name)),
  );
  const ruleSets: RuleSetSources = {};
  // Iteration also visits the names that the loop adds to `usedNames`.
  for (const name of usedNames) {
    const rules = (cldrRuleSets[name] ?? []).filter(([descriptor]) =>
      INTEGER_DESCRIPTOR.test(descriptor),
    );
    const calledNames = rules.flatMap(([, body]) => body.match(RULE_SET_NAME) ?? []);
    calledNames.forEach((calledName) => usedNames.add(calledName));
    ruleSets[shortenName(name)] = Object.fromEntries(
      rules.map(([descriptor, body]) => [descriptor, normalizeBody(body)]),
    );
  }
  return ruleSets;
}

/** Most of `cldr-rbnf` is ordinals and grammatical cases, which the app does not need to bundle. */
export function generateSpelloutRules(): void {
  writeLanguageTables(
    'SpelloutRules',
    'Record<string, Record<string, string>>',
    buildSpelloutRules,
  );
}
