import { formatIsoDate } from '../dates/formatDate';
import { getBaseLanguage } from '../languages/Language';
import { formatUnroundedMoney } from '../money/formatMoney';
import type { NumberFormat } from '../numbers/NumberFormat';
import type { Result } from '../Result';
import { calculateInvoiceTotals } from './calculateInvoiceTotals';
import type { InvoiceContent } from './Invoice';
import { INVOICE_LABELS } from './invoiceLabels';
import type { InvoiceSnapshot } from './InvoiceSnapshot';
import { spellInvoiceTotal, type SpellingErrorCode } from './spellInvoiceTotal';

export type SnapshotErrorCode = 'noLines' | 'dueDatePassed' | SpellingErrorCode;

interface SnapshotOptions {
  issueDate: string;
  numberFormat: NumberFormat;
  /** The device's region, which decides the order of day and month in English. */
  regionCode: string | null;
}

/** Derives what is printed for `content`, or says why it cannot be printed. */
export function createInvoiceSnapshot(
  content: InvoiceContent,
  { issueDate, numberFormat, regionCode }: SnapshotOptions,
): Result<InvoiceSnapshot, SnapshotErrorCode> {
  const { lines, currency, pricesIncludeTax, wordsLanguage, dueDate } = content;
  if (lines.length === 0) {
    return { status: 'error', code: 'noLines' };
  }
  if (dueDate !== null && dueDate < issueDate) {
    return { status: 'error', code: 'dueDatePassed' };
  }
  const totals = calculateInvoiceTotals(lines, currency, { pricesIncludeTax });
  const spelling = spellInvoiceTotal(totals.total, content);
  if (spelling.status === 'error') {
    return spelling;
  }
  const language = getBaseLanguage(wordsLanguage);
  const dateLocale = { language: wordsLanguage, regionCode };
  return {
    status: 'ok',
    value: {
      totals,
      amountsInWords: spelling.value,
      numberFormat,
      moneyPattern: formatUnroundedMoney('0', currency, { numberFormat, language }),
      issueDateText: formatIsoDate(issueDate, 'long', dateLocale),
      dueDateText: dueDate === null ? null : formatIsoDate(dueDate, 'long', dateLocale),
      labels: INVOICE_LABELS[language],
    },
  };
}
