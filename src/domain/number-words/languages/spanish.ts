import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // The thousands agree with a feminine noun. CLDR has "doscientos mil libras".
  feminine: { 2e3: '<< mil[ >>]' },
};

const CENTAVO: Noun = ['centavo', 'centavos'];
const CENTESIMO: Noun = ['centésimo', 'centésimos'];
const CENTIMO: Noun = ['céntimo', 'céntimos'];

export const spanish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('es'), CORRECTIONS]),
  genders: { feminine: /^(corona|grivna|leona|libra|lira|pataca|rufiya|rupia|uguiya)/ },
  minusPrefix: 'menos ',
  spellDecimal: spellDecimalsAsInteger(' coma '),
  conjunction: ' con ',
  joinCount: joinMillionsWith('de '),
  currencies: {
    ARS: { unit: ['peso argentino', 'pesos argentinos'], subunit: CENTAVO },
    BOB: { unit: ['boliviano', 'bolivianos'], subunit: CENTAVO },
    COP: { unit: ['peso colombiano', 'pesos colombianos'], subunit: CENTAVO },
    CRC: { unit: ['colón', 'colones'], subunit: CENTIMO },
    CUP: { unit: ['peso cubano', 'pesos cubanos'], subunit: CENTAVO },
    DOP: { unit: ['peso dominicano', 'pesos dominicanos'], subunit: CENTAVO },
    EUR: { unit: ['euro', 'euros'], subunit: CENTIMO },
    GBP: { unit: ['libra esterlina', 'libras esterlinas'], subunit: ['penique', 'peniques'] },
    GTQ: { unit: ['quetzal', 'quetzales'], subunit: CENTAVO },
    HNL: { unit: ['lempira', 'lempiras'], subunit: CENTAVO },
    MXN: { unit: ['peso', 'pesos'], subunit: CENTAVO },
    NIO: { unit: ['córdoba', 'córdobas'], subunit: CENTAVO },
    PAB: { unit: ['balboa', 'balboas'], subunit: CENTESIMO },
    PEN: { unit: ['sol', 'soles'], subunit: CENTIMO },
    PYG: { unit: ['guaraní', 'guaraníes'] },
    SVC: { unit: ['colón salvadoreño', 'colones salvadoreños'], subunit: CENTAVO },
    USD: { unit: ['dólar', 'dólares'], subunit: CENTAVO },
    UYU: { unit: ['peso uruguayo', 'pesos uruguayos'], subunit: CENTESIMO },
    VES: { unit: ['bolívar', 'bolívares'], subunit: CENTIMO },
    // CLDR has a wrong plural for these.
    MRU: { unit: ['uguiya mauritana', 'uguiyas mauritanas'] },
    ZWG: { unit: ['oro zimbabuense', 'oros zimbabuenses'] },
  },
};
