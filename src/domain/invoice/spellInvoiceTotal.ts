import type { WordsLanguage } from '../languages/Language';
import { isCurrencyCode } from '../money/currencies';
import { spellAmount } from '../number-words/spellAmount';
import { Decimal } from '../numbers/Decimal';
import { MAX_INTEGER_DIGITS } from '../numbers/validateNumberInput';
import type { Result } from '../Result';
import type { InvoiceContent } from './Invoice';
import type { AmountInWords } from './InvoiceSnapshot';

/** Invoices in these languages use the wording of a cheque, such as Chinese financial numerals. */
const CHEQUE_STYLE_LANGUAGES: WordsLanguage[] = [
  'ar',
  'en-IN',
  'ja',
  'ko',
  'th',
  'zh-Hans',
  'zh-Hant',
];

export type SpellingErrorCode = 'totalTooLarge' | 'currencyWithdrawn';

/** Spells `total` in the invoice's words language, and in its second language if that differs. */
export function spellInvoiceTotal(
  total: string,
  { currency, wordsLanguage, secondWordsLanguage }: InvoiceContent,
): Result<AmountInWords[], SpellingErrorCode> {
  if (!isCurrencyCode(currency)) {
    return { status: 'error', code: 'currencyWithdrawn' };
  }
  if (new Decimal(total).abs().greaterThanOrEqualTo(`1e${MAX_INTEGER_DIGITS}`)) {
    return { status: 'error', code: 'totalTooLarge' };
  }
  const languages = new Set([wordsLanguage, secondWordsLanguage ?? wordsLanguage]);
  const amountsInWords = Array.from(languages, (language) => ({
    language,
    text: spellAmount(total, language, currency, {
      style: CHEQUE_STYLE_LANGUAGES.includes(language) ? 'cheque' : 'sentence',
    }),
  }));
  return { status: 'ok', value: amountsInWords };
}
