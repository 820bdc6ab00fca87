import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { decapitalizeName } from '../letterCase';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  cardinal: {
    // CLDR's "kosong" is the spoken name of the digit. The written number is "sifar".
    0: 'sifar',
    // CLDR's "sejuta" is informal, and reads badly after a larger scale word.
    1e6: '<< juta[ >>]',
  },
};

export const malay: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ms'), CORRECTIONS]),
  minusPrefix: 'negatif ',
  spellDecimal: spellDecimalsAsDigits(' perpuluhan '),
  conjunction: ' dan ',
  spellCheque: (words) => `${words} sahaja`,
  adaptCldrName: decapitalizeName,
  currencies: {
    BND: { unit: ['dolar Brunei'], subunit: ['sen'] },
    EUR: { unit: ['euro'], subunit: ['sen'] },
    GBP: { unit: ['paun sterling'], subunit: ['peni'] },
    MYR: { unit: ['ringgit'], subunit: ['sen'] },
    SGD: { unit: ['dolar Singapura'], subunit: ['sen'] },
    // CLDR has no name for SVC in this language.
    SVC: { unit: ['colón El Salvador'] },
    USD: { unit: ['dolar AS'], subunit: ['sen'] },
  },
};
