import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // Above 2,000 a hyphen separates the groups of three digits. CLDR writes one word.
  cardinal: {
    2e3: '<%initial<ezer[->>]',
    1e6: '<%initial<millió[->%inner-group>]',
    1e9: '<%initial<milliárd[->%inner-group>]',
    1e12: '<%initial<billió[->%inner-group>]',
  },
  'inner-group': { 1: '=%cardinal=', 1e3: 'egyezer[->%cardinal>]', 2e3: '=%cardinal=' },
};

export const hungarian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('hu'), CORRECTIONS]),
  minusPrefix: 'mínusz ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['egész'],
    tenths: ['tized'],
    hundredths: ['század'],
  }),
  conjunction: ' és ',
  // Before a noun, "kettő" is "két".
  joinCount: (numeral, nounForm) => `${numeral.replace(/kettő$/, 'két')} ${nounForm}`,
  currencies: {
    EUR: { unit: ['euró'], subunit: ['cent'] },
    GBP: { unit: ['font'], subunit: ['penny'] },
    HUF: { unit: ['forint'], subunit: ['fillér'] },
    USD: { unit: ['dollár'], subunit: ['cent'] },
  },
};
