import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

/** CLDR calls 10^12 "billion", which modern Hebrew does not use. */
function createTrillionRules(remainderRuleSet: string): Record<string, string> {
  const remainder = `[ >%${remainderRuleSet}>]`;
  return {
    1e12: `טריליון${remainder}`,
    2e12: `שני טריליון${remainder}`,
    3e12: `<%numbering-m< טריליון${remainder}`,
  };
}

const CORRECTIONS: RuleLayer = {
  numbering: createTrillionRules('and-feminine'),
  masculine: createTrillionRules('and-masculine'),
};

const CENT: Noun = ['סנט', 'סנטים'];

export const hebrew: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('he'), CORRECTIONS]),
  isCaseless: true,
  // A noun that ends in the letter he is feminine, unless its adjective has the masculine ending yod.
  genders: { feminine: /^\S+ה( (?!\S+י$)|$)/ },
  minusPrefix: 'מינוס ',
  spellDecimal: spellDecimalsAsDigits(' נקודה '),
  conjunction: ' ו־',
  subunitSeparator: ' ו',
  // "One" follows its noun.
  joinCount: (numeral, nounForm, count) =>
    count === 1n ? `${nounForm} ${numeral}` : `${numeral} ${nounForm}`,
  spellCheque: (words) => `${words} בלבד`,
  currencies: {
    AUD: { unit: ['דולר אוסטרלי', 'דולרים אוסטרליים'], subunit: CENT },
    CAD: { unit: ['דולר קנדי', 'דולרים קנדיים'], subunit: CENT },
    CHF: { unit: ['פרנק שוויצרי', 'פרנקים שוויצריים'] },
    CZK: { unit: ['קורונה צ׳כית', 'קורונות צ׳כיות'] },
    DKK: { unit: ['כתר דני', 'כתרים דניים'] },
    EGP: { unit: ['לירה מצרית', 'לירות מצריות'] },
    EUR: { unit: ['אירו'], subunit: CENT },
    GBP: { unit: ['לירה שטרלינג', 'לירות שטרלינג'], subunit: ['פני'] },
    ILS: { unit: ['שקל חדש', 'שקלים חדשים'], subunit: ['אגורה', 'אגורות'] },
    JOD: { unit: ['דינר ירדני', 'דינרים ירדניים'] },
    KWD: { unit: ['דינר כוויתי', 'דינרים כוויתיים'] },
    NOK: { unit: ['כתר נורווגי', 'כתרים נורווגיים'] },
    SEK: { unit: ['כתר שוודי', 'כתרים שוודיים'] },
    TRY: { unit: ['לירה טורקית', 'לירות טורקיות'] },
    USD: { unit: ['דולר', 'דולרים'], subunit: CENT },
  },
};
