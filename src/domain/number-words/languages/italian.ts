import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinMillionsWith } from '../countJoiners';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // A final "tre" takes an accent after a thousand too. CLDR has "milletre".
  numbering: { 1e3: 'mille[>%after-thousand>]', 2e3: '<%msc-no-final<mila[>%after-thousand>]' },
  'after-thousand': { 1: '=%numbering=', 3: 'tré', 4: '=%numbering=' },
  // Inside a word "tre" has no accent. CLDR has "centoventitrémila".
  'msc-with-o-nofinal': { 20: 'o=%msc-no-final=', 80: '=%msc-no-final=', 90: 'o=%msc-no-final=' },
  // "Uno" stays whole before a scale word. CLDR mixes "ventunmila" and "centounomila".
  'msc-with-a': { 1: 'uno' },
  'msc-with-i': { 1: 'uno' },
  // Only 1 itself agrees with the noun. CLDR has the archaic "ventuna sterline".
  un: { 0: '=%numbering=', 1: 'un', 2: '=%numbering=' },
  una: { 0: '=%numbering=', 1: 'una', 2: '=%numbering=' },
};

const CENTESIMO: Noun = ['centesimo', 'centesimi'];

export const italian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('it'), CORRECTIONS]),
  genders: {
    una: /^(corona|grivnia|kina|lempira|lira|naira|pataca|rupia|sterlina)/,
    // "Uno" stays whole before y, z, and s with a consonant.
    numbering: /^([yz]|s[^aeiou])/,
    un: /./,
  },
  minusPrefix: 'meno ',
  spellDecimal: spellDecimalsAsInteger(' virgola '),
  conjunction: ' e ',
  joinCount: joinMillionsWith('di '),
  currencies: {
    CHF: { unit: ['franco svizzero', 'franchi svizzeri'], subunit: CENTESIMO },
    EUR: { unit: ['euro'], subunit: CENTESIMO },
    GBP: { unit: ['sterlina', 'sterline'], subunit: ['penny', 'pence'] },
    USD: { unit: ['dollaro', 'dollari'], subunit: CENTESIMO },
    // CLDR has a wrong plural for these.
    RSD: { unit: ['dinaro serbo', 'dinari serbi'] },
    SVC: { unit: ['colón salvadoregno', 'colón salvadoregni'] },
  },
};
