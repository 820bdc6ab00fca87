import type { WordsLanguage } from '../languages/Language';
import type { InvoiceSnapshot } from './InvoiceSnapshot';

export const MAX_LINE_COUNT = 500;

export type PartyRole = 'seller' | 'client';

export interface Party {
  name: string;
  address: string;
  taxNumber: string;
}

/** Every number is a decimal string. */
export interface InvoiceLine {
  id: string;
  description: string;
  quantity: string;
  /** Negative for a deposit or a refund. */
  unitPrice: string;
  taxPercent: string;
  discountPercent: string;
}

/** The part of an invoice that the user edits. */
export interface InvoiceContent {
  seller: Party;
  client: Party;
  lines: InvoiceLine[];
  currency: string;
  pricesIncludeTax: boolean;
  /** The language of the amount in words and of the PDF's labels. */
  wordsLanguage: WordsLanguage;
  secondWordsLanguage: WordsLanguage | null;
  /** An ISO 8601 date such as "2027-02-07". */
  dueDate: string | null;
  notes: string;
}

interface InvoiceBase extends InvoiceContent {
  id: string;
  /** The local ISO 8601 date of issue or, for a draft, of the last edit. */
  issueDate: string;
  /** Milliseconds since the Unix epoch, as is `updatedAt`. */
  createdAt: number;
  updatedAt: number;
}

export interface Draft extends InvoiceBase {
  status: 'draft';
  number: null;
  snapshot: null;
}

export interface IssuedInvoice extends InvoiceBase {
  status: 'issued';
  number: string;
  snapshot: InvoiceSnapshot;
}

export type Invoice = Draft | IssuedInvoice;

/** What a list row shows. */
export interface InvoiceSummary extends Pick<
  Invoice,
  'id' | 'status' | 'number' | 'currency' | 'issueDate' | 'updatedAt'
> {
  clientName: string;
  total: string;
}
