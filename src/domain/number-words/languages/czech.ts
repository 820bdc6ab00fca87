import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectCzechPlural } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  masculine: {
    // "Tisíc" is masculine. CLDR has "jedna tisíc" and "dvě tisíce".
    1e3: 'tisíc[ >>]',
    2e3: '<< tisíce[ >>]',
    5e3: '<< tisíc[ >>]',
    // "Miliarda" is feminine. CLDR has "jeden miliarda" and "pět miliardů".
    1e9: '<%feminine< miliarda[ >>]',
    2e9: '<%feminine< miliardy[ >>]',
    5e9: '<< miliard[ >>]',
  },
};

const CENT: Noun = ['cent', 'centy', 'centů'];

/** Before a genitive plural, a compound ends in "jedna" or "dva" in every gender. */
function joinCount(numeral: string, nounForm: string): string {
  return `${numeral.replace(/ (jeden|jedno)$/, ' jedna').replace(/ dvě$/, ' dva')} ${nounForm}`;
}

export const czech: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('cs'), CORRECTIONS]),
  genders: { feminine: /^pence|^\S+[aá]( |$)/, neuter: /^\S+[oé]( |$)/ },
  selectPlural: selectCzechPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['celá', 'celé', 'celých'],
    tenths: ['desetina', 'desetiny', 'desetin'],
    hundredths: ['setina', 'setiny', 'setin'],
  }),
  conjunction: ' a ',
  joinCount,
  currencies: {
    CZK: { unit: ['koruna', 'koruny', 'korun'], subunit: ['haléř', 'haléře', 'haléřů'] },
    EUR: { unit: ['euro', 'eura', 'eur'], subunit: CENT },
    GBP: { unit: ['libra', 'libry', 'liber'], subunit: ['pence', 'pence', 'pencí'] },
    USD: { unit: ['dolar', 'dolary', 'dolarů'], subunit: CENT },
  },
};
