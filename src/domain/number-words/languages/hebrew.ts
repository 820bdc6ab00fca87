import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

/** CLDR calls 10^12 "billion", which modern Hebrew does not use. */
function createTrillionRules(remainderRuleSet: string): Record<string, string> {
  const remainder = `[ >%${remainderRuleSet}>]`;
  return {
    1e12: `טריליון${remainder}`,
    2e12: `שני טריליון${remainder}`,
    3e12: `<%numbering-m< טריליון${remainder}`,
  };
}

const CORRECTIONS: RuleLayer = {
  numbering: createTrillionRules('and-feminine'),
  masculine: createTrillionRules('and-masculine'),
};

const CENT: Noun = ['סנט', 'סנטים'];

export const hebrew: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('he'), CORRECTIONS]),
  isCaseless: true,
  genders: { feminine: /^\S+ה( |$)/ },
  minusPrefix: 'מינוס ',
  spellDecimal: spellDecimalsAsDigits(' נקודה '),
  conjunction: ' ו־',
  subunitSeparator: ' ו',
  // "One" follows its noun.
  joinCount: (numeral, nounForm, count) =>
    count === 1n ? `${nounForm} ${numeral}` : `${numeral} ${nounForm}`,
  spellCheque: (words) => `${words} בלבד`,
  currencies: {
    EUR: { unit: ['אירו'], subunit: CENT },
    GBP: { unit: ['לירה שטרלינג', 'לירות שטרלינג'], subunit: ['פני'] },
    ILS: { unit: ['שקל חדש', 'שקלים חדשים'], subunit: ['אגורה', 'אגורות'] },
    USD: { unit: ['דולר', 'דולרים'], subunit: CENT },
  },
};
