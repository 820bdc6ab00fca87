import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { decapitalizeName } from '../letterCase';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

export const indonesian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('id')]),
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsDigits(' koma '),
  conjunction: ' dan ',
  subunitSeparator: ' ',
  adaptCldrName: decapitalizeName,
  currencies: {
    EUR: { unit: ['euro'], subunit: ['sen'] },
    GBP: { unit: ['pound sterling'], subunit: ['peni'] },
    IDR: { unit: ['rupiah'], subunit: ['sen'] },
    USD: { unit: ['dolar AS'], subunit: ['sen'] },
  },
};
