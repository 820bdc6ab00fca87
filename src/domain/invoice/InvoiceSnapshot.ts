import type { WordsLanguage } from '../languages/Language';
import type { NumberFormat } from '../numbers/NumberFormat';
import type { InvoiceTotals } from './calculateInvoiceTotals';

export interface AmountInWords {
  language: WordsLanguage;
  text: string;
}

export interface InvoiceLabels {
  invoice: string;
  draft: string;
  issueDate: string;
  dueDate: string;
  seller: string;
  client: string;
  taxNumber: string;
  description: string;
  quantity: string;
  unitPrice: string;
  discount: string;
  tax: string;
  total: string;
  subtotal: string;
  pricesIncludeTax: string;
  amountInWords: string;
  notes: string;
}

/**
 * Everything printed that derives from settings, data tables or an engine. It is stored at issue,
 * so that no later change to any of those alters the invoice.
 */
export interface InvoiceSnapshot {
  totals: InvoiceTotals;
  amountsInWords: AmountInWords[];
  numberFormat: NumberFormat;
  /** The currency symbol beside a "0" that stands for the digits: "$0" or "0 €". */
  moneyPattern: string;
  issueDateText: string;
  dueDateText: string | null;
  labels: InvoiceLabels;
}
