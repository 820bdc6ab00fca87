import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsDenominatorFirst } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { toTurkicUpperCase } from '../letterCase';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  cardinal: {
    // CLDR misspells these as "atmış" and "səqsən".
    60: 'altmış[ >>]',
    80: 'səksən[ >>]',
    // A single hundred or thousand takes no "bir".
    100: 'yüz[ >>]',
    200: '<< yüz[ >>]',
    1e3: 'min[ >>]',
    2e3: '<< min[ >>]',
  },
};

export const azerbaijani: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('az'), CORRECTIONS]),
  minusPrefix: 'mənfi ',
  spellDecimal: spellDecimalsDenominatorFirst({
    whole: 'tam',
    tenths: 'onda',
    hundredths: 'yüzdə',
  }),
  conjunction: ' və ',
  subunitSeparator: ' ',
  toUpperCase: toTurkicUpperCase,
  currencies: {
    AZN: { unit: ['manat'], subunit: ['qəpik'] },
    EUR: { unit: ['avro'], subunit: ['sent'] },
    GBP: { unit: ['funt sterlinq'], subunit: ['pens'] },
    USD: { unit: ['ABŞ dolları'], subunit: ['sent'] },
  },
};
