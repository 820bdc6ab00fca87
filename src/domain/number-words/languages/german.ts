import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import type { PluralCategory } from '../pluralRules';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

/** A numeral that ends in an inflected "ein" takes the singular: "einhunderteine Krone". */
function selectPlural(count: bigint): PluralCategory {
  return count % 100n === 1n ? 'one' : 'other';
}

export const german: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('de')]),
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
  },
};
