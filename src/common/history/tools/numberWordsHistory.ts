import { type } from 'arktype';

import { getNativeLanguageName } from '../../../domain/languages/languageNames';
import { WORDS_STYLES } from '../../../domain/number-words/WordsStyle';
import { currencySchema, decimalSchema, wordsLanguageSchema } from '../../../domain/schemas';
import type { Formatters } from '../../formatting/createFormatters';
import { defineToolHistory } from '../ToolHistory';

export const wordsStyleSchema = type.enumerated(...WORDS_STYLES);

/** `currency` is null outside currency mode. */
const inputsSchema = type({
  value: decimalSchema,
  language: wordsLanguageSchema,
  currency: currencySchema.or('null'),
  style: wordsStyleSchema,
});

export type NumberWordsInputs = typeof inputsSchema.infer;

export function formatInputValue(
  { value, currency }: NumberWordsInputs,
  { formatMoney, formatNumber }: Formatters,
): string {
  return currency === null ? formatNumber(value) : formatMoney(value, currency);
}

/** The stored result is the words, whose language is an input rather than the interface language. */
export const numberWordsHistory = defineToolHistory({
  inputsSchema,
  createSummary: (inputs, words, formatters) => ({
    title: words,
    subtitle: `${formatInputValue(inputs, formatters)} · ${getNativeLanguageName(inputs.language)}`,
  }),
});
