import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { toTurkicUpperCase } from '../letterCase';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';

export const turkish: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('tr')]),
  minusPrefix: 'eksi ',
  spellDecimal: spellDecimalsAsInteger(' virgül '),
  conjunction: ' ve ',
  subunitSeparator: ' ',
  toUpperCase: toTurkicUpperCase,
  currencies: {
    EUR: { unit: ['euro'], subunit: ['sent'] },
    GBP: { unit: ['İngiliz sterlini'], subunit: ['peni'] },
    TRY: { unit: ['Türk lirası'], subunit: ['kuruş'] },
    USD: { unit: ['ABD doları'], subunit: ['sent'] },
  },
};
