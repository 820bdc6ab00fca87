import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { decapitalizeName } from '../letterCase';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

export const CENTIMO: Noun = ['cêntimo', 'cêntimos'];
const CENTAVO: Noun = ['centavo', 'centavos'];

/** CLDR capitalizes its names, and gives "rial" and "riyal" the Spanish plural in "-ales". */
function adaptCldrName(name: string): string {
  return decapitalizeName(name).replace(/^(riy?a)les /, '$1is ');
}

export const portuguese: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('pt')]),
  // A loanword has the gender of its adjective: "naira nigeriana", but "kwacha zambiano".
  genders: { feminine: /^(coroa|dobra|libra|lira|pataca|rupia)|^\S+a \S+a$/ },
  minusPrefix: 'menos ',
  spellDecimal: spellDecimalsAsInteger(' vírgula '),
  conjunction: ' e ',
  joinCount: joinMillionsWith('de '),
  adaptCldrName,
  currencies: {
    AOA: { unit: ['kwanza', 'kwanzas'], subunit: CENTIMO },
    BRL: { unit: ['real', 'reais'], subunit: CENTAVO },
    CVE: { unit: ['escudo', 'escudos'], subunit: CENTAVO },
    EUR: { unit: ['euro', 'euros'], subunit: CENTAVO },
    GBP: { unit: ['libra esterlina', 'libras esterlinas'], subunit: ['pêni', 'pence'] },
    MOP: { unit: ['pataca', 'patacas'], subunit: ['avo', 'avos'] },
    MZN: { unit: ['metical', 'meticais'], subunit: CENTAVO },
    STN: { unit: ['dobra', 'dobras'], subunit: CENTIMO },
    USD: { unit: ['dólar', 'dólares'], subunit: CENTAVO },
  },
};
