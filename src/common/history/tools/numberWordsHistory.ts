import { type } from 'arktype';

import { getNativeLanguageName } from '../../../domain/languages/languageNames';
import { WORDS_STYLES } from '../../../domain/number-words/WordsStyle';
import { currencySchema, decimalSchema, wordsLanguageSchema } from '../../../domain/schemas';
import { defineToolHistory } from '../ToolHistory';

export const wordsStyleSchema = type.enumerated(...WORDS_STYLES);

/** The stored result is the words, whose language is an input rather than the interface language. */
export const numberWordsHistory = defineToolHistory({
  /** `currency` is null outside currency mode. */
  inputsSchema: type({
    value: decimalSchema,
    language: wordsLanguageSchema,
    currency: currencySchema.or('null'),
    style: wordsStyleSchema,
  }),
  createSummary({ value, language, currency }, words, { formatMoney, formatNumber }) {
    const figures = currency === null ? formatNumber(value) : formatMoney(value, currency);
    return { title: words, subtitle: `${figures} · ${getNativeLanguageName(language)}` };
  },
});

export type NumberWordsInputs = typeof numberWordsHistory.inputsSchema.infer;
