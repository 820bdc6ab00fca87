import { Q, type Database } from '@nozbe/watermelondb';

import type { Invoice, InvoiceSummary } from '../../domain/invoice/Invoice';
import { sumByMonth, type MonthTotal } from '../../domain/invoice/sumByMonth';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { queryInvoices, toInvoiceSummary } from './invoiceRecords';

export interface InvoiceFilter {
  status: Invoice['status'] | 'all';
  /** Every word must occur in the client's name or in the invoice number. */
  searchText: string;
}

export const NO_FILTER: InvoiceFilter = { status: 'all', searchText: '' };

function createFilterClauses({ status, searchText }: InvoiceFilter): Q.Clause[] {
  const searchClauses = normalizeSearchText(searchText)
    .split(' ')
    .filter((term) => term !== '')
    .map((term) =>
      Q.or(
        Q.where('search_text', Q.includes(term)),
        Q.where('number', Q.includes(term.toUpperCase())),
      ),
    );
  return status === 'all' ? searchClauses : [Q.where('status', status), ...searchClauses];
}

/** Returns the first `limit` invoices that match `filter`, newest first. */
export async function listInvoices(
  database: Database,
  filter: InvoiceFilter,
  limit: number,
): Promise<InvoiceSummary[]> {
  const records = await queryInvoices(
    database,
    ...createFilterClauses(filter),
    Q.sortBy('sort_key', Q.desc),
    Q.take(limit),
  ).fetch();
  return records.map(toInvoiceSummary);
}

/** Sums the issued invoices that match `filter`, from `firstMonth` ("2027-01") onward. */
export async function listMonthTotals(
  database: Database,
  filter: InvoiceFilter,
  firstMonth: string,
): Promise<MonthTotal[]> {
  const records = await queryInvoices(
    database,
    Q.where('sort_key', Q.gte(firstMonth)),
    Q.where('status', 'issued'),
    ...createFilterClauses(filter),
  ).fetch();
  return sumByMonth(records);
}
