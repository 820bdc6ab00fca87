import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // "Tusen" is neuter whatever noun follows. CLDR has "tjugoentusen".
  reale: { 2e3: '<%numbering-t<tusen[ >>]' },
};

export const swedish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('sv'), CORRECTIONS]),
  genders: { neuter: /(pund|guld|öre)$/ },
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' komma '),
  conjunction: ' och ',
  currencies: {
    EUR: { unit: ['euro'], subunit: ['cent'] },
    GBP: { unit: ['pund'], subunit: ['penny', 'pence'] },
    SEK: { unit: ['krona', 'kronor'], subunit: ['öre'] },
    USD: { unit: ['dollar'], subunit: ['cent'] },
    // CLDR has a wrong plural for these.
    AED: { unit: ['emiratisk dirham', 'emiratiska dirham'] },
    XCG: { unit: ['karibisk gulden', 'karibiska gulden'] },
  },
};
