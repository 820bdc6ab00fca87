import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // A space follows "duizend". CLDR writes one word.
  cardinal: { 1e3: 'duizend[ >>]', 2e3: '<<duizend[ >>]', '100000/1000': null },
};

export const dutch: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('nl'), CORRECTIONS]),
  minusPrefix: 'min ',
  spellDecimal: spellDecimalsAsInteger(' komma '),
  conjunction: ' en ',
  // Before a noun, "een" without accents is the indefinite article.
  joinCount: (numeral, nounForm) => `${numeral.replace(/(^| )een$/, '$1één')} ${nounForm}`,
  currencies: {
    AWG: { unit: ['Arubaanse florin'], subunit: ['cent'] },
    EUR: { unit: ['euro'], subunit: ['cent'] },
    GBP: { unit: ['pond sterling'], subunit: ['penny', 'pence'] },
    SRD: { unit: ['Surinaamse dollar'], subunit: ['cent'] },
    USD: { unit: ['dollar'], subunit: ['cent'] },
    XCG: { unit: ['Caribische gulden'], subunit: ['cent'] },
  },
};
