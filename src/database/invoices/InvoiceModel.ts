import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

import type { Invoice } from '../../domain/invoice/Invoice';
import type { WordsLanguage } from '../../domain/languages/Language';

export const INVOICE_TABLE = 'invoices';

export const invoiceTable = tableSchema({
  name: INVOICE_TABLE,
  columns: [
    { name: 'status', type: 'string' },
    { name: 'number', type: 'string', isOptional: true },
    { name: 'seller_name', type: 'string' },
    { name: 'seller_address', type: 'string' },
    { name: 'seller_tax_number', type: 'string' },
    { name: 'client_name', type: 'string' },
    { name: 'client_address', type: 'string' },
    { name: 'client_tax_number', type: 'string' },
    { name: 'currency', type: 'string' },
    { name: 'prices_include_tax', type: 'boolean' },
    { name: 'words_language', type: 'string' },
    { name: 'second_words_language', type: 'string', isOptional: true },
    { name: 'issue_date', type: 'string' },
    { name: 'due_date', type: 'string', isOptional: true },
    { name: 'notes', type: 'string' },
    { name: 'total', type: 'string' },
    { name: 'search_text', type: 'string' },
    { name: 'sort_key', type: 'string', isIndexed: true },
    { name: 'created_at', type: 'number' },
    { name: 'updated_at', type: 'number', isIndexed: true },
    { name: 'snapshot_json', type: 'string', isOptional: true },
  ],
});

export class InvoiceModel extends Model {
  static override table = INVOICE_TABLE;

  @field('status') status!: Invoice['status'];
  @field('number') number!: string | null;
  @field('seller_name') sellerName!: string;
  @field('seller_address') sellerAddress!: string;
  @field('seller_tax_number') sellerTaxNumber!: string;
  @field('client_name') clientName!: string;
  @field('client_address') clientAddress!: string;
  @field('client_tax_number') clientTaxNumber!: string;
  @field('currency') currency!: string;
  @field('prices_include_tax') pricesIncludeTax!: boolean;
  @field('words_language') wordsLanguage!: WordsLanguage;
  @field('second_words_language') secondWordsLanguage!: WordsLanguage | null;
  @field('issue_date') issueDate!: string;
  @field('due_date') dueDate!: string | null;
  @field('notes') notes!: string;
  /** Lets the list show an invoice without reading its lines. */
  @field('total') total!: string;
  /** The client's name, folded by `normalizeSearchText`. */
  @field('search_text') searchText!: string;
  /** The list's order, starting with `issueDate`. WatermelonDB has no index over several columns. */
  @field('sort_key') sortKey!: string;
  @field('created_at') createdAt!: number;
  @field('updated_at') updatedAt!: number;
  @field('snapshot_json') snapshotJson!: string | null;
}
