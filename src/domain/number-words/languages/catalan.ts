import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

export const catalan: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ca')]),
  genders: { feminine: /^(corona|hrívnia|lira|lliura|pataca|rupia)/ },
  minusPrefix: 'menys ',
  spellDecimal: spellDecimalsAsInteger(' coma '),
  conjunction: ' amb ',
  joinCount: joinMillionsWith('de ', 'd’'),
  currencies: {
    EUR: { unit: ['euro', 'euros'], subunit: ['cèntim', 'cèntims'] },
    GBP: { unit: ['lliura esterlina', 'lliures esterlines'], subunit: ['penic', 'penics'] },
    USD: { unit: ['dòlar', 'dòlars'], subunit: ['centau', 'centaus'] },
    // CLDR has a wrong plural for these.
    PLN: { unit: ['zloty', 'zlotys'] },
    ZWG: { unit: ['or de Zimbàbue', 'ors de Zimbàbue'] },
  },
};
