import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

/** CLDR omits "ett", which makes 1,100 "tusen hundre", and the "og" of "én million og én". */
function createScaleRules(remainderRuleSet: string) {
  const remainder = `[ >%${remainderRuleSet}>]`;
  return {
    100: 'ett hundre[ og >>]',
    1e3: `ett tusen${remainder}`,
    1e6: `én million${remainder}`,
    2e6: `<%reale< millioner${remainder}`,
    1e9: `én milliard${remainder}`,
    2e9: `<%reale< milliarder${remainder}`,
    1e12: `én billion${remainder}`,
    2e12: `<%reale< billioner${remainder}`,
  };
}

const CORRECTIONS: RuleLayer = {
  reale: createScaleRules('and-small'),
  neuter: createScaleRules('and-small-n'),
};

export const norwegian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('nb'), CORRECTIONS]),
  genders: { neuter: /(pund|gull)$/ },
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' komma '),
  conjunction: ' og ',
  currencies: {
    EUR: { unit: ['euro'], subunit: ['cent'] },
    GBP: { unit: ['pund'], subunit: ['penny', 'pence'] },
    NOK: { unit: ['krone', 'kroner'], subunit: ['øre'] },
    USD: { unit: ['dollar'], subunit: ['cent'] },
  },
};
