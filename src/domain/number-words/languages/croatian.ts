import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectPluralByLastDigit } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { TENS_WITHOUT_CONJUNCTION } from './tensWithoutConjunction';

const SHARED_RULES = {
  ...TENS_WITHOUT_CONJUNCTION,
  // A scale word agrees with the last digit before it. CLDR applies that only below 5.
  2e3: '<%feminine< $(cardinal,one{tisuća}few{tisuće}other{tisuća})$[ >>]',
  5e3: null,
  5e6: '<%masculine< $(cardinal,one{milijun}other{milijuna})$[ >>]',
  5e9: '<%feminine< $(cardinal,one{milijarda}few{milijarde}other{milijardi})$[ >>]',
  5e12: '<%masculine< $(cardinal,one{bilijun}other{bilijuna})$[ >>]',
};
const CORRECTIONS: RuleLayer = {
  masculine: SHARED_RULES,
  feminine: SHARED_RULES,
  neuter: SHARED_RULES,
};

const CENT: Noun = ['cent', 'centa', 'centi'];

export const croatian: Grammar = {
  formatInteger: createRuleFormatter(
    [loadSpelloutRules('hr'), CORRECTIONS],
    selectPluralByLastDigit,
  ),
  genders: { feminine: /^\S+a( |$)/, neuter: /zlato$/ },
  selectPlural: selectPluralByLastDigit,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' zarez '),
  conjunction: ' i ',
  currencies: {
    BAM: {
      unit: ['konvertibilna marka', 'konvertibilne marke', 'konvertibilnih maraka'],
      subunit: ['fening', 'feninga'],
    },
    EUR: { unit: ['euro', 'eura'], subunit: CENT },
    GBP: { unit: ['funta', 'funte', 'funti'], subunit: ['peni', 'penija'] },
    USD: { unit: ['dolar', 'dolara'], subunit: CENT },
    // CLDR has a wrong plural for these.
    GHS: { unit: ['ganski cedi', 'ganska cedija', 'ganskih cedija'] },
    SLE: { unit: ['sijeraleonski leon', 'sijeraleonska leona', 'sijeraleonskih leona'] },
    SZL: { unit: ['svazi lilangeni', 'svazi lilangenija'] },
    TJS: { unit: ['tadžikistanski somoni', 'tadžikistanska somonija', 'tadžikistanskih somonija'] },
    UYU: { unit: ['urugvajski pezo', 'urugvajska peza', 'urugvajskih peza'] },
  },
};
