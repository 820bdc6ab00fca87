import type { Invoice, InvoiceSummary, IssuedInvoice } from '../invoice/Invoice';

export type InvoiceIdentity = Pick<InvoiceSummary, 'id' | 'number'>;

export interface InvoiceMerge {
  newInvoices: Invoice[];
  /** The numbers of backup invoices that are left out, because another invoice has that number. */
  conflictingNumbers: string[];
}

/** The new IDs depend only on `invoice`, so that a second restore recognises the copy. */
function copyWithNewIds(invoice: IssuedInvoice): IssuedInvoice {
  const lines = invoice.lines.map((line) => ({ ...line, id: `${line.id}-${invoice.number}` }));
  return { ...invoice, id: `${invoice.id}-${invoice.number}`, lines };
}

/** Selects the invoices to add. No current invoice, draft or issued, is ever replaced. */
export function mergeInvoices(
  backupInvoices: Invoice[],
  currentInvoices: InvoiceIdentity[],
): InvoiceMerge {
  const currentIds = new Set(currentInvoices.map(({ id }) => id));
  const currentIdsByNumber = new Map(currentInvoices.map(({ id, number }) => [number, id]));
  const merge: InvoiceMerge = { newInvoices: [], conflictingNumbers: [] };
  for (const invoice of backupInvoices) {
    if (invoice.status === 'draft') {
      if (!currentIds.has(invoice.id)) {
        merge.newInvoices.push(invoice);
      }
      continue;
    }
    const numberOwnerId = currentIdsByNumber.get(invoice.number);
    if (numberOwnerId === undefined) {
      // The ID is taken when an earlier backup brought this invoice here as a draft.
      merge.newInvoices.push(currentIds.has(invoice.id) ? copyWithNewIds(invoice) : invoice);
    } else if (numberOwnerId !== invoice.id && numberOwnerId !== copyWithNewIds(invoice).id) {
      merge.conflictingNumbers.push(invoice.number);
    }
  }
  return merge;
}
