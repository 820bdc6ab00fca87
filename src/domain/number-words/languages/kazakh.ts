import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsDenominatorFirst } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // A single thousand or larger scale word takes "бір" in writing, which CLDR omits.
  cardinal: {
    1e3: '<< мың[ >>]',
    1e6: '<< миллион[ >>]',
    1e9: '<< миллиард[ >>]',
    1e12: '<< триллион[ >>]',
  },
};

export const kazakh: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('kk'), CORRECTIONS]),
  minusPrefix: 'минус ',
  spellDecimal: spellDecimalsDenominatorFirst({
    whole: 'бүтін',
    tenths: 'оннан',
    hundredths: 'жүзден',
  }),
  conjunction: ' және ',
  subunitSeparator: ' ',
  currencies: {
    EUR: { unit: ['еуро'], subunit: ['цент'] },
    GBP: { unit: ['фунт стерлинг'], subunit: ['пенс'] },
    KZT: { unit: ['теңге'], subunit: ['тиын'] },
    // CLDR has no name for SVC in this language.
    SVC: { unit: ['Сальвадор колоны'] },
    USD: { unit: ['АҚШ доллары'], subunit: ['цент'] },
  },
};
