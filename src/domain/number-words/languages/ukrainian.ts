import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectPluralByLastDigit } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// CLDR's "більйон" is obsolete, and also means 10^9.
const TRILLION_RULE = {
  1e12: '<%masculine< $(cardinal,one{трильйон}few{трильйони}other{трильйонів})$[ >>]',
};
const CORRECTIONS: RuleLayer = {
  masculine: TRILLION_RULE,
  feminine: TRILLION_RULE,
  neuter: TRILLION_RULE,
};

const CENT: Noun = ['цент', 'центи', 'центів'];

export const ukrainian: Grammar = {
  formatInteger: createRuleFormatter(
    [loadSpelloutRules('uk'), CORRECTIONS],
    selectPluralByLastDigit,
  ),
  genders: { feminine: /^\S+[ая]( |$)/, neuter: /^\S+ке / },
  selectPlural: selectPluralByLastDigit,
  minusPrefix: 'мінус ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['ціла', 'цілих'],
    tenths: ['десята', 'десятих'],
    hundredths: ['сота', 'сотих'],
  }),
  conjunction: ' і ',
  subunitSeparator: ' ',
  currencies: {
    EUR: { unit: ['євро'], subunit: CENT },
    GBP: {
      unit: ['фунт стерлінгів', 'фунти стерлінгів', 'фунтів стерлінгів'],
      subunit: ['пенс', 'пенси', 'пенсів'],
    },
    UAH: { unit: ['гривня', 'гривні', 'гривень'], subunit: ['копійка', 'копійки', 'копійок'] },
    USD: { unit: ['долар США', 'долари США', 'доларів США'], subunit: CENT },
    // CLDR has a wrong plural for this one.
    SVC: { unit: ['сальвадорський колон', 'сальвадорські колони', 'сальвадорських колонів'] },
  },
};
