import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

const CENT: Noun = ['sentti', 'senttiä'];

export const finnish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('fi')]),
  minusPrefix: 'miinus ',
  spellDecimal: spellDecimalsAsInteger(' pilkku '),
  conjunction: ' ja ',
  currencies: {
    EUR: { unit: ['euro', 'euroa'], subunit: CENT },
    GBP: { unit: ['punta', 'puntaa'], subunit: ['penny', 'pennyä'] },
    USD: { unit: ['dollari', 'dollaria'], subunit: CENT },
  },
};
