import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectPluralByLastDigit } from '../pluralRules';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

const CENT: Noun = ['цент', 'цента', 'центов'];
const KOPECK: Noun = ['копейка', 'копейки', 'копеек'];

export const russian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ru')], selectPluralByLastDigit),
  genders: { feminine: /^\S+[ая]( |$)/, neuter: /^\S+ое / },
  selectPlural: selectPluralByLastDigit,
  minusPrefix: 'минус ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['целая', 'целых'],
    tenths: ['десятая', 'десятых'],
    hundredths: ['сотая', 'сотых'],
  }),
  conjunction: ' и ',
  subunitSeparator: ' ',
  currencies: {
    BYN: {
      unit: ['белорусский рубль', 'белорусских рубля', 'белорусских рублей'],
      subunit: KOPECK,
    },
    EUR: { unit: ['евро'], subunit: CENT },
    GBP: {
      unit: ['фунт стерлингов', 'фунта стерлингов', 'фунтов стерлингов'],
      subunit: ['пенс', 'пенса', 'пенсов'],
    },
    KGS: { unit: ['сом', 'сома', 'сомов'], subunit: ['тыйын', 'тыйына', 'тыйынов'] },
    KZT: { unit: ['тенге'], subunit: ['тиын', 'тиына', 'тиынов'] },
    RUB: { unit: ['рубль', 'рубля', 'рублей'], subunit: KOPECK },
    USD: { unit: ['доллар США', 'доллара США', 'долларов США'], subunit: CENT },
    // CLDR has a wrong plural for this one.
    SVC: { unit: ['сальвадорский колон', 'сальвадорских колона', 'сальвадорских колонов'] },
  },
};
