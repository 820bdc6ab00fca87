import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import { formatSubunitFraction } from '../formatSubunitFraction';
import type { Amount, Grammar } from '../Grammar';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';
import { getNounForm } from '../spellCount';
import { spellInteger } from '../spellInteger';
import { ENGLISH_CURRENCIES } from './englishCurrencies';

/** Cheques in these currencies follow the US convention. Elsewhere they end in "only". */
const FRACTION_CHEQUE_CURRENCIES = ['CAD', 'MXN', 'PHP', 'USD'];

export function appendOnly(words: string): string {
  return `${words} only`;
}

function spellFractionCheque(amount: Amount): string {
  const numeral = amount.signPrefix + spellInteger(amount.unitCount, english);
  return `${numeral} and ${formatSubunitFraction(amount)} ${getNounForm(amount.unit, 'other')}`;
}

export const english: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('en')]),
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsDigits(' point '),
  conjunction: ' and ',
  currencies: ENGLISH_CURRENCIES,
  spellCheque: (words, amount) =>
    FRACTION_CHEQUE_CURRENCIES.includes(amount.currency)
      ? spellFractionCheque(amount)
      : appendOnly(words),
};
