import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectPluralByLastDigit } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { TENS_WITHOUT_CONJUNCTION } from './tensWithoutConjunction';

const SHARED_RULES = {
  ...TENS_WITHOUT_CONJUNCTION,
  // CLDR has "jedna hiljadu", and does not inflect the scale words.
  1e3: 'hiljadu[ >>]',
  2e3: '<%feminine< $(cardinal,one{hiljada}few{hiljade}other{hiljada})$[ >>]',
  1e6: '<%masculine< $(cardinal,one{milion}other{miliona})$[ >>]',
  1e9: '<%feminine< $(cardinal,one{milijarda}few{milijarde}other{milijardi})$[ >>]',
  1e12: '<%masculine< $(cardinal,one{bilion}other{biliona})$[ >>]',
};
const CORRECTIONS: RuleLayer = {
  masculine: SHARED_RULES,
  feminine: SHARED_RULES,
  neuter: SHARED_RULES,
};

const CENT: Noun = ['cent', 'centa', 'centi'];

export const serbian: Grammar = {
  formatInteger: createRuleFormatter(
    [loadSpelloutRules('sr'), CORRECTIONS],
    selectPluralByLastDigit,
  ),
  genders: { feminine: /^\S+a( |$)/, neuter: /zlato$/ },
  selectPlural: selectPluralByLastDigit,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' zapeta '),
  conjunction: ' i ',
  currencies: {
    BAM: {
      unit: ['konvertibilna marka', 'konvertibilne marke', 'konvertibilnih maraka'],
      subunit: ['fening', 'feninga'],
    },
    EUR: { unit: ['evro', 'evra'], subunit: CENT },
    GBP: { unit: ['funta', 'funte', 'funti'], subunit: ['peni', 'penija'] },
    RSD: { unit: ['dinar', 'dinara'], subunit: ['para', 'pare', 'para'] },
    USD: { unit: ['dolar', 'dolara'], subunit: CENT },
    // CLDR has a wrong plural for these.
    AFN: { unit: ['avganistanski avgani', 'avganistanska avganija', 'avganistanskih avganija'] },
    AMD: { unit: ['jermenski dram', 'jermenska drama', 'jermenskih drama'] },
    GMD: { unit: ['gambijski dalasi', 'gambijska dalasija', 'gambijskih dalasija'] },
    JMD: { unit: ['jamajčanski dolar', 'jamajčanska dolara', 'jamajčanskih dolara'] },
    UAH: { unit: ['ukrajinska grivna', 'ukrajinske grivne', 'ukrajinskih grivni'] },
    XCD: { unit: ['istočnokaripski dolar', 'istočnokaripska dolara', 'istočnokaripskih dolara'] },
    XCG: { unit: ['karipski gulden', 'karipska guldena', 'karipskih guldena'] },
    ZWG: { unit: ['zimbabveansko zlato', 'zimbabveanska zlata', 'zimbabveanskih zlata'] },
  },
};
