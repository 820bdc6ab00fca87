import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // CLDR's "thousand milliard" repeats the scale word that follows it.
  cardinal: { 1e12: '<< تریلیون[ و >>]' },
};

export const persian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('fa'), CORRECTIONS]),
  isCaseless: true,
  minusPrefix: 'منفی ',
  spellDecimal: spellDecimalsAsFraction({ whole: ['ممیز'], tenths: ['دهم'], hundredths: ['صدم'] }),
  conjunction: ' و ',
  currencies: {
    AFN: { unit: ['افغانی'], subunit: ['پول'] },
    EUR: { unit: ['یورو'], subunit: ['سنت'] },
    GBP: { unit: ['پوند'], subunit: ['پنی'] },
    IRR: { unit: ['ریال'], subunit: ['دینار'] },
    // CLDR has no name for SVC in this language.
    SVC: { unit: ['کولون السالوادور'] },
    TJS: { unit: ['سامانی'], subunit: ['درم'] },
    USD: { unit: ['دلار'], subunit: ['سنت'] },
  },
};
