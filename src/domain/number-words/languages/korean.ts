import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinWithoutSpace } from '../countJoiners';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Amount, Grammar } from '../Grammar';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';
import { spellUnitsAndSubunits } from '../spellUnitsAndSubunits';

function spellCheque(_words: string, amount: Amount): string {
  const financialGrammar = {
    ...korean,
    standaloneRuleSet: 'financial',
    joinCount: joinWithoutSpace,
  };
  return `일금 ${spellUnitsAndSubunits(amount, financialGrammar)}정`;
}

export const korean: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ko')]),
  standaloneRuleSet: 'sinokorean',
  isCaseless: true,
  minusPrefix: '마이너스 ',
  spellDecimal: spellDecimalsAsDigits(' 점 ', ''),
  conjunction: ' 및 ',
  subunitSeparator: ' ',
  spellCheque,
  currencies: {
    EUR: { unit: ['유로'], subunit: ['센트'] },
    GBP: { unit: ['파운드'], subunit: ['페니', '펜스'] },
    KPW: { unit: ['북한 원'], subunit: ['전'] },
    KRW: { unit: ['원'] },
    USD: { unit: ['달러'], subunit: ['센트'] },
  },
};
