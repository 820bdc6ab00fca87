import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Amount, Grammar } from '../Grammar';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';
import { spellUnitsAndSubunits } from '../spellUnitsAndSubunits';

/** A name of several words follows a space, since its country can start with a digit: 이집트. */
function joinChequeCount(numeral: string, nounForm: string): string {
  const hasSeveralWords = nounForm.includes(' ');
  return hasSeveralWords ? `${numeral} ${nounForm}` : numeral + nounForm;
}

function spellCheque(_words: string, amount: Amount): string {
  const financialGrammar = {
    ...korean,
    standaloneRuleSet: 'financial',
    joinCount: joinChequeCount,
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
    CNY: { unit: ['위안'] },
    EUR: { unit: ['유로'], subunit: ['센트'] },
    GBP: { unit: ['파운드'], subunit: ['페니', '펜스'] },
    JPY: { unit: ['엔'] },
    KPW: { unit: ['북한 원'], subunit: ['전'] },
    KRW: { unit: ['원'] },
    // 오만 (Oman) also spells 50,000, so the ISO 4217 name "Rial Omani" replaces 오만 리알.
    OMR: { unit: ['리알 오마니'] },
    USD: { unit: ['달러'], subunit: ['센트'] },
  },
};
