import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectCzechPlural } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  masculine: {
    // Counting and compounds use "jedna" in every gender. CLDR has "dvacet jeden miliónů".
    1: 'jedna',
    1e6: 'jeden milión[ >>]',
    1e12: 'jeden bilión[ >>]',
    // "Tisíc" is masculine. CLDR has "jedna tisíc" and "dvě tisíce".
    1e3: 'tisíc[ >>]',
    2e3: '<< tisíce[ >>]',
    5e3: '<< tisíc[ >>]',
    // "Miliarda" is feminine. CLDR has "jeden miliarda" and "pět miliardů".
    1e9: 'jedna miliarda[ >>]',
    2e9: '<%feminine< miliardy[ >>]',
    5e9: '<< miliard[ >>]',
  },
  // Only 1 and 2 themselves agree with the noun: "dvě koruny", but "dvacet dva korun".
  jeden: { 0: '=%masculine=', 1: 'jeden', 2: '=%masculine=' },
  jedna: { 0: '=%feminine=', 3: '=%masculine=' },
  jedno: { 0: '=%neuter=', 3: '=%masculine=' },
};

const CENT: Noun = ['cent', 'centy', 'centů'];

export const czech: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('cs'), CORRECTIONS]),
  genders: { jedna: /^pence|^\S+[aá]( |$)/, jedno: /^\S+[oé]( |$)/, jeden: /./ },
  selectPlural: selectCzechPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['celá', 'celé', 'celých'],
    tenths: ['desetina', 'desetiny', 'desetin'],
    hundredths: ['setina', 'setiny', 'setin'],
  }),
  conjunction: ' a ',
  currencies: {
    CZK: { unit: ['koruna', 'koruny', 'korun'], subunit: ['haléř', 'haléře', 'haléřů'] },
    EUR: { unit: ['euro', 'eura', 'eur'], subunit: CENT },
    GBP: { unit: ['libra', 'libry', 'liber'], subunit: ['pence', 'pence', 'pencí'] },
    USD: { unit: ['dolar', 'dolary', 'dolarů'], subunit: CENT },
    // CLDR gives these neuter nouns a masculine adjective in the plural.
    GEL: { unit: ['gruzínské lari', 'gruzínská lari', 'gruzínských lari'] },
    KZT: { unit: ['kazašské tenge', 'kazašská tenge', 'kazašských tenge'] },
  },
};
