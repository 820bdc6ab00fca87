import type { Database } from '@nozbe/watermelondb';
import { useCallback, useState } from 'react';

import { useDatabaseQuery, type QueryState } from '../../../common/database/useDatabaseQuery';
import {
  listInvoices,
  NO_FILTER,
  type InvoiceFilter,
} from '../../../database/invoices/invoiceListQueries';
import { INVOICE_TABLE } from '../../../database/invoices/InvoiceModel';
import type { InvoiceSummary } from '../../../domain/invoice/Invoice';

const PAGE_SIZE = 50;

interface InvoicePages {
  query: QueryState<{ invoices: InvoiceSummary[]; hasAnyInvoice: boolean }>;
  filter: InvoiceFilter;
  changeFilter: (changes: Partial<InvoiceFilter>) => void;
  loadNextPage: () => void;
}

/** Holds the list's filter, and the pages of matching invoices loaded so far. */
export function useInvoicePages(): InvoicePages {
  const [filter, setFilter] = useState(NO_FILTER);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const runQuery = useCallback(
    async (database: Database) => {
      const invoices = await listInvoices(database, filter, limit);
      const hasAnyInvoice =
        invoices.length > 0 || (await listInvoices(database, NO_FILTER, 1)).length > 0;
      return { invoices, hasAnyInvoice };
    },
    [filter, limit],
  );
  const query = useDatabaseQuery(INVOICE_TABLE, runQuery);

  return {
    query,
    filter,
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setLimit(PAGE_SIZE);
    },
    loadNextPage() {
      if (query.status === 'ok' && query.value.invoices.length === limit) {
        setLimit(limit + PAGE_SIZE);
      }
    },
  };
}
