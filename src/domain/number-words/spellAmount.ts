import type { WordsLanguage } from '../languages/Language';
import { getMinorUnitDigits } from '../money/currencies';
import { getCldrCurrencyNoun } from './getCldrCurrencyNoun';
import type { Amount, Grammar } from './Grammar';
import { applyLetterCase } from './letterCase';
import { loadGrammar } from './loadGrammar';
import { spellUnitsAndSubunits } from './spellUnitsAndSubunits';
import { splitDecimal } from './splitDecimal';
import type { SpellingOptions } from './WordsStyle';

/** VED is a second code for the bolívar, and CLDR names it only in English. */
const CURRENCY_ALIASES: Record<string, string> = { VED: 'VES' };

function parseAmount(
  value: string,
  language: WordsLanguage,
  currency: string,
  grammar: Grammar,
): Amount {
  const digitCount = getMinorUnitDigits(currency);
  const { isNegative, integer, fractionDigits } = splitDecimal(value, digitCount);
  const nouns = grammar.currencies[currency];
  return {
    currency,
    unit: nouns?.unit ?? getCldrCurrencyNoun(currency, language, grammar),
    subunit: nouns?.subunit,
    signPrefix: isNegative ? grammar.minusPrefix : '',
    unitCount: integer,
    subunitCount: fractionDigits === '' ? 0n : BigInt(fractionDigits.padEnd(digitCount, '0')),
  };
}

/**
 * Spells a decimal string as money in an ISO 4217 `currency`. Throws when `value` has over 15
 * integer digits, or a non-zero digit beyond the currency's minor unit.
 */
export function spellAmount(
  value: string,
  language: WordsLanguage,
  currency: string,
  { style = 'lower' }: SpellingOptions = {},
): string {
  const grammar = loadGrammar(language);
  const amount = parseAmount(value, language, CURRENCY_ALIASES[currency] ?? currency, grammar);
  const words = grammar.spellAmount?.(amount) ?? spellUnitsAndSubunits(amount, grammar);
  const chequeWords = style === 'cheque' ? grammar.spellCheque?.(words, amount) : undefined;
  return applyLetterCase(chequeWords ?? words, style, grammar);
}
