import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinWithoutSpace } from '../countJoiners';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { spellUnitsAndSubunits } from '../spellUnitsAndSubunits';

const CORRECTIONS: RuleLayer = {
  // CLDR's 〇 is a positional digit, not the word.
  cardinal: { 0: '零' },
  // A bare 拾 would let a digit be inserted before it.
  financial: { 10: '壱拾[>>]' },
};

export const japanese: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ja'), CORRECTIONS]),
  isCaseless: true,
  minusPrefix: 'マイナス',
  spellDecimal: spellDecimalsAsDigits('点', ''),
  conjunction: 'と',
  subunitSeparator: '',
  joinCount: joinWithoutSpace,
  spellCheque: (_words, amount) =>
    `金${spellUnitsAndSubunits(amount, { ...japanese, standaloneRuleSet: 'financial' })}也`,
  adaptCldrName: (name) => name.replace(/ /g, '・'),
  currencies: {
    EUR: { unit: ['ユーロ'], subunit: ['セント'] },
    GBP: { unit: ['ポンド'], subunit: ['ペニー', 'ペンス'] },
    JPY: { unit: ['円'] },
    USD: { unit: ['ドル'], subunit: ['セント'] },
  },
};
