import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// CLDR misspells these as "εννενήντα" and "χίλιάδες".
const SPELLING_RULES = { 90: 'ενενήντα[ >>]', 2e3: '<%feminine< χιλιάδες[ >>]' };

// "Τρεις" gains an accent in a compound, which CLDR omits.
const TEEN_RULES = { 13: 'δεκατρείς', 14: 'δεκα>>' };

const CORRECTIONS: RuleLayer = {
  masculine: { ...SPELLING_RULES, ...TEEN_RULES },
  feminine: { ...SPELLING_RULES, ...TEEN_RULES },
  neuter: SPELLING_RULES,
};

/**
 * An initial capital keeps its accent ("Ένα"), but text in capitals has none. Where the accent
 * separated two vowels, a diaeresis replaces it.
 */
function toUpperCase(text: string): string {
  if (text.length === 1) {
    return text.toUpperCase();
  }
  return text
    .replace(/άι/g, 'αϊ')
    .toUpperCase()
    .normalize('NFD')
    .replace(/\u0301/g, '')
    .normalize('NFC');
}

export const greek: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('el'), CORRECTIONS]),
  genders: { feminine: /^\S+[αή]( |$)/, neuter: /^\S+[^ς ]( |$)/ },
  minusPrefix: 'μείον ',
  spellDecimal: spellDecimalsAsInteger(' κόμμα '),
  conjunction: ' και ',
  toUpperCase,
  currencies: {
    EUR: { unit: ['ευρώ'], subunit: ['λεπτό', 'λεπτά'] },
    GBP: { unit: ['λίρα Αγγλίας', 'λίρες Αγγλίας'], subunit: ['πένα', 'πένες'] },
    USD: { unit: ['δολάριο', 'δολάρια'], subunit: ['σεντ'] },
    // CLDR has a wrong plural for these.
    IDR: { unit: ['ρουπία Ινδονησίας', 'ρουπίες Ινδονησίας'] },
    ZWG: { unit: ['χρυσό Ζιμπάμπουε', 'χρυσά Ζιμπάμπουε'] },
  },
};
