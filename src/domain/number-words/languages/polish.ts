import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectPolishPlural } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // After these two scale words, CLDR's feminine rules continue in the masculine genitive.
  feminine: { 1e9: 'miliard[ >%feminine-ones>]', 1e12: 'bilion[ >%feminine-ones>]' },
};

const CENT: Noun = ['cent', 'centy', 'centów'];

export const polish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('pl'), CORRECTIONS], selectPolishPlural),
  genders: { feminine: /^\S+a( |$)/, neuter: /^\S+o( |$)|kie$/ },
  selectPlural: selectPolishPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' przecinek '),
  conjunction: ' i ',
  subunitSeparator: ' ',
  currencies: {
    EUR: { unit: ['euro'], subunit: CENT },
    GBP: { unit: ['funt', 'funty', 'funtów'], subunit: ['pens', 'pensy', 'pensów'] },
    PLN: { unit: ['złoty', 'złote', 'złotych'], subunit: ['grosz', 'grosze', 'groszy'] },
    USD: { unit: ['dolar', 'dolary', 'dolarów'], subunit: CENT },
    // CLDR has a wrong plural for this one.
    SVC: { unit: ['colon salwadorski', 'colony salwadorskie', 'colonów salwadorskich'] },
    // In CLDR's singular, the adjective does not agree with the feminine numeral.
    PAB: { unit: ['balboa panamska', 'balboa panamskie', 'balboa panamskich'] },
    WST: { unit: ['tala samoańska', 'tala samoańskie', 'tala samoańskich'] },
  },
};
