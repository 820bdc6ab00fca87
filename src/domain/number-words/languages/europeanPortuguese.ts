import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { CENTIMO, portuguese } from './portuguese';

/** Portugal spells three teens differently, and uses the long scale: 10^9 is "mil milhões". */
const EUROPEAN_RULES: RuleLayer = {
  masculine: {
    16: 'dezasseis',
    17: 'dezassete',
    19: 'dezanove',
    1e9: null,
    1e12: '<< $(cardinal,one{bilião}other{biliões})$[>%masculine-with-e>]',
  },
  feminine: {
    1e9: null,
    1e12: '<%masculine< $(cardinal,one{bilião}other{biliões})$[>%feminine-with-e>]',
  },
};

export const europeanPortuguese: Grammar = {
  ...portuguese,
  formatInteger: createRuleFormatter([loadSpelloutRules('pt'), EUROPEAN_RULES]),
  currencies: {
    ...portuguese.currencies,
    EUR: { unit: ['euro', 'euros'], subunit: CENTIMO },
    GBP: { unit: ['libra esterlina', 'libras esterlinas'], subunit: ['péni', 'pence'] },
    USD: { unit: ['dólar', 'dólares'], subunit: CENTIMO },
    // CLDR has a wrong plural for these.
    AED: { unit: ['dirham dos Emirados', 'dirhams dos Emirados'] },
    BMD: { unit: ['dólar bermudense', 'dólares bermudenses'] },
    BZD: { unit: ['dólar belizense', 'dólares belizenses'] },
    CRC: { unit: ['colon costa-riquenho', 'colons costa-riquenhos'] },
    KRW: { unit: ['won sul-coreano', 'wons sul-coreanos'] },
  },
};
