import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // CLDR omits "et", which makes 1,100 "tusind hundrede".
  neuter: { 100: 'ethundrede[ og >>]', 1e3: 'et tusind[ >%and-small-n>]' },
  // Its common gender also has "tusinde", and lacks the "en" of "en million".
  common: {
    100: 'ethundrede[ og >>]',
    1e3: 'et tusind[ >%and-small>]',
    2e3: '<%neuter< tusind[ >%and-small>]',
    1e6: 'en million[ >>]',
    1e9: 'en milliard[ >>]',
    1e12: 'en billion[ >>]',
  },
};

export const danish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('da'), CORRECTIONS]),
  genders: { neuter: /pund( |$)/, common: /./ },
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' komma '),
  conjunction: ' og ',
  currencies: {
    DKK: { unit: ['krone', 'kroner'], subunit: ['øre'] },
    EUR: { unit: ['euro'], subunit: ['cent'] },
    GBP: { unit: ['pund'], subunit: ['penny', 'pence'] },
    USD: { unit: ['dollar'], subunit: ['cent'] },
  },
};
