import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { decapitalizeName } from '../letterCase';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

export const vietnamese: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('vi')]),
  minusPrefix: 'âm ',
  spellDecimal: spellDecimalsAsInteger(' phẩy '),
  conjunction: ' và ',
  spellCheque: (words, { subunitCount }) => (subunitCount === 0n ? `${words} chẵn` : words),
  adaptCldrName: decapitalizeName,
  currencies: {
    CHF: { unit: ['franc Thụy Sĩ'] },
    EUR: { unit: ['euro'], subunit: ['xu'] },
    GBP: { unit: ['bảng Anh'], subunit: ['xu'] },
    USD: { unit: ['đô la Mỹ'], subunit: ['xu'] },
    VND: { unit: ['đồng'] },
  },
};
