import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectSingularBelowTwo } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

function createCorrections(onesRuleSet: string): Record<string, string> {
  const ones = `[>%${onesRuleSet}>]`;
  return {
    20: `vingt${ones}`,
    30: `trente${ones}`,
    40: `quarante${ones}`,
    50: `cinquante${ones}`,
    '60/20': `soixante${ones}`,
    // "Million" is a noun, so "cents" and "vingts" keep their s. CLDR has "deux cent millions".
    2e6: '<%masculine< millions[ >>]',
    2e9: '<%masculine< milliards[ >>]',
    2e12: '<%masculine< billions[ >>]',
  };
}

const CORRECTIONS: RuleLayer = {
  masculine: createCorrections('et-un'),
  feminine: createCorrections('et-une'),
  // The ones supply the separator after the tens, so that "et" takes spaces. CLDR's "vingt-et-un"
  // is the 1990 spelling, while its other numbers are traditional.
  'et-un': { 1: ' et un', 2: '-=%masculine=', 11: ' et onze', 12: '-=%masculine=' },
  'et-une': { 1: ' et une', 2: '-=%feminine=', 11: ' et onze', 12: '-=%feminine=' },
};

const CENT: Noun = ['cent', 'cents'];
const CENTIME: Noun = ['centime', 'centimes'];

export const french: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('fr'), CORRECTIONS]),
  genders: { feminine: /^(couronne|gourde|hryvnia|livre|pataca|roupie|rufiyaa)/ },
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
    // CLDR has a wrong plural for these.
    AFN: { unit: ['afghani', 'afghanis'] },
    GEL: { unit: ['lari géorgien', 'laris géorgiens'] },
    KWD: { unit: ['dinar koweïtien', 'dinars koweïtiens'] },
    ZWG: { unit: ['or du Zimbabwe', 'ors du Zimbabwe'] },
  },
};
