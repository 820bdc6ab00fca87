import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectLithuanianPlural } from '../pluralRules';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

const CENT: Noun = ['centas', 'centai', 'centų'];

export const lithuanian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('lt')], selectLithuanianPlural),
  genders: { feminine: /[aė]$/ },
  selectPlural: selectLithuanianPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' kablelis '),
  conjunction: ' ir ',
  currencies: {
    EUR: { unit: ['euras', 'eurai', 'eurų'], subunit: CENT },
    GBP: {
      unit: ['svaras sterlingų', 'svarai sterlingų', 'svarų sterlingų'],
      subunit: ['pensas', 'pensai', 'pensų'],
    },
    USD: { unit: ['JAV doleris', 'JAV doleriai', 'JAV dolerių'], subunit: CENT },
    // CLDR has wrong plurals for these.
    LSL: { unit: ['Lesoto lotis', 'Lesoto ločiai', 'Lesoto ločių'] },
    SVC: { unit: ['Salvadoro kolonas', 'Salvadoro kolonai', 'Salvadoro kolonų'] },
    ZWG: { unit: ['Zimbabvės auksinis', 'Zimbabvės auksiniai', 'Zimbabvės auksinių'] },
  },
};
