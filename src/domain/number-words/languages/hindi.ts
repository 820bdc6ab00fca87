import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // CLDR's scale words stop at the kharab, 10^11.
  cardinal: { 1e13: '<< नील[ >>]' },
};

export const hindi: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('hi'), CORRECTIONS]),
  isCaseless: true,
  minusPrefix: 'ऋण ',
  spellDecimal: spellDecimalsAsDigits(' दशमलव '),
  conjunction: ' और ',
  spellCheque: (words) => `${words} मात्र`,
  currencies: {
    EUR: { unit: ['यूरो'], subunit: ['सेंट'] },
    GBP: { unit: ['पाउंड'], subunit: ['पेनी', 'पेंस'] },
    INR: { unit: ['रुपया', 'रुपये'], subunit: ['पैसा', 'पैसे'] },
    // CLDR has no name for SVC in this language.
    SVC: { unit: ['सल्वाडोर कोलोन'] },
    USD: { unit: ['डॉलर'], subunit: ['सेंट'] },
    // CLDR lacks the plural of these.
    MUR: { unit: ['मॉरिशियन रुपया', 'मॉरिशियन रुपये'] },
    SCR: { unit: ['सेशेल्सियाई रुपया', 'सेशेल्सियाई रुपये'] },
    // CLDR puts "CFP" in brackets.
    XPF: { unit: ['CFP फ़्रैंक'] },
  },
};
