import { type } from 'arktype';

import { LANGUAGES, WORDS_LANGUAGES } from './languages/Language';
import { isCurrencyCode } from './money/currencies';

/** "-1234.5", optionally with an exponent as in "1.5e+30". */
export const decimalSchema = type(/^-?\d+(?:\.\d+)?(?:e[+-]?\d{1,4})?$/);

export const currencySchema = type('string').narrow(isCurrencyCode);
export const languageSchema = type.enumerated(...LANGUAGES);
export const wordsLanguageSchema = type.enumerated(...WORDS_LANGUAGES);
