import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectSingularBelowTwo } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// "Million" is a noun, so "cents" and "vingts" keep their s. CLDR has "deux cent millions".
const SCALE_RULES = {
  2e6: '<%masculine< millions[ >>]',
  2e9: '<%masculine< milliards[ >>]',
  2e12: '<%masculine< billions[ >>]',
};
const CORRECTIONS: RuleLayer = { masculine: SCALE_RULES, feminine: SCALE_RULES };

const CENT: Noun = ['cent', 'cents'];
const CENTIME: Noun = ['centime', 'centimes'];

const formatHyphenatedInteger = createRuleFormatter([loadSpelloutRules('fr'), CORRECTIONS]);

export const french: Grammar = {
  // CLDR's "vingt-et-un" is the 1990 spelling, while its other numbers are traditional.
  formatInteger: (value, ruleSetName) =>
    formatHyphenatedInteger(value, ruleSetName).replace(/-et-/g, ' et '),
  genders: { feminine: /^(couronne|gourde|hryvnia|livre|pataca|roupie)/ },
  selectPlural: selectSingularBelowTwo,
  minusPrefix: 'moins ',
  spellDecimal: spellDecimalsAsInteger(' virgule '),
  conjunction: ' et ',
  joinCount: joinMillionsWith('de ', 'd’'),
  currencies: {
    CAD: { unit: ['dollar canadien', 'dollars canadiens'], subunit: CENT },
    CDF: { unit: ['franc congolais', 'francs congolais'], subunit: CENTIME },
    CHF: { unit: ['franc suisse', 'francs suisses'], subunit: CENTIME },
    DZD: { unit: ['dinar algérien', 'dinars algériens'], subunit: CENTIME },
    EUR: { unit: ['euro', 'euros'], subunit: CENTIME },
    GBP: { unit: ['livre sterling', 'livres sterling'], subunit: ['penny', 'pence'] },
    HTG: { unit: ['gourde', 'gourdes'], subunit: CENTIME },
    MAD: { unit: ['dirham', 'dirhams'], subunit: CENTIME },
    MUR: { unit: ['roupie mauricienne', 'roupies mauriciennes'], subunit: CENT },
    SCR: { unit: ['roupie seychelloise', 'roupies seychelloises'], subunit: CENT },
    TND: { unit: ['dinar tunisien', 'dinars tunisiens'], subunit: ['millime', 'millimes'] },
    USD: { unit: ['dollar', 'dollars'], subunit: CENT },
    XAF: { unit: ['franc CFA', 'francs CFA'] },
    XOF: { unit: ['franc CFA', 'francs CFA'] },
  },
};
