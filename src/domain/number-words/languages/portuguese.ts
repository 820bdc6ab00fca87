import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { decapitalizeName } from '../letterCase';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// "E" precedes only the last group, and only when that is below 100 or a round hundred. CLDR
// also puts it before an inner group: "um milhão e duzentos mil e trezentos".
const CORRECTIONS: RuleLayer = {
  'masculine-with-e': { 100: '=%group-separator==%masculine=' },
  'feminine-with-e': { 100: '=%group-separator==%feminine=' },
  'group-separator': { 1: ' e ', 100: '[ | e ]', 1e3: '[ |<<]' },
};

export const PORTUGUESE_RULES = [loadSpelloutRules('pt'), CORRECTIONS];

export const CENTIMO: Noun = ['cêntimo', 'cêntimos'];
const CENTAVO: Noun = ['centavo', 'centavos'];

export const portuguese: Grammar = {
  formatInteger: createRuleFormatter(PORTUGUESE_RULES),
  genders: { feminine: /^(coroa|dobra|libra|lira|pataca|rupia)/ },
  minusPrefix: 'menos ',
  spellDecimal: spellDecimalsAsInteger(' vírgula '),
  conjunction: ' e ',
  joinCount: joinMillionsWith('de '),
  adaptCldrName: decapitalizeName,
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
