import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// CLDR omits "ett", which makes 1,100 "tusen hundre".
const CORRECTIONS: RuleLayer = {
  reale: { 100: 'ett hundre[ og >>]', 1e3: 'ett tusen[ >%and-small>]' },
  neuter: { 100: 'ett hundre[ og >>]', 1e3: 'ett tusen[ >%and-small-n>]' },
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
