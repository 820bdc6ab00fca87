import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import type { PluralCategory } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

// CLDR has "einhunderteine Millionen".
const SCALE_RULES = {
  2e6: '<%feminine< $(cardinal,one{Million}other{Millionen})$[ >>]',
  2e9: '<%feminine< $(cardinal,one{Milliarde}other{Milliarden})$[ >>]',
  2e12: '<%feminine< $(cardinal,one{Billion}other{Billionen})$[ >>]',
};
const CORRECTIONS: RuleLayer = {
  numbering: SCALE_RULES,
  masculine: SCALE_RULES,
  feminine: SCALE_RULES,
};

/** A numeral that ends in an inflected "ein" takes the singular: "einhunderteine Krone". */
function selectPlural(count: bigint): PluralCategory {
  return count % 100n === 1n ? 'one' : 'other';
}

export const german: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('de'), CORRECTIONS], selectPlural),
  genders: { feminine: /(sche|ble) |Rupie/ },
  selectPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsDigits(' Komma '),
  conjunction: ' und ',
  currencies: {
    CHF: { unit: ['Schweizer Franken'], subunit: ['Rappen'] },
    EUR: { unit: ['Euro'], subunit: ['Cent'] },
    GBP: { unit: ['Pfund Sterling'], subunit: ['Penny', 'Pence'] },
    USD: { unit: ['US-Dollar'], subunit: ['Cent'] },
    // CLDR has a wrong plural for these.
    CNY: { unit: ['Chinesischer Yuan', 'Chinesische Yuan'] },
    PGK: { unit: ['Papua-neuguineischer Kina', 'Papua-neuguineische Kina'] },
    RSD: { unit: ['Serbischer Dinar', 'Serbische Dinar'] },
  },
};
