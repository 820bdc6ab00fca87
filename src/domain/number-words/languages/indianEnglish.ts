import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { appendOnly, english } from './english';

/** The crore is the largest scale word in use: 10^12 is "one lakh crore". */
const INDIAN_SCALES: RuleLayer = {
  cardinal: { 1e5: '<< lakh[ >>]', 1e6: null, 1e7: '<< crore[ >>]', 1e9: null, 1e12: null },
};

export const indianEnglish: Grammar = {
  ...english,
  formatInteger: createRuleFormatter([loadSpelloutRules('en'), INDIAN_SCALES]),
  spellCheque: appendOnly,
};
