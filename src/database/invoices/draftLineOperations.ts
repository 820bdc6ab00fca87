import { Q, type Database } from '@nozbe/watermelondb';

import { calculatePriceWithTax } from '../../domain/invoice/calculatePriceWithTax';
import type { InvoiceLine, InvoiceSummary } from '../../domain/invoice/Invoice';
import type { LocalTime } from '../../domain/invoice/LocalTime';
import type { Result } from '../../domain/Result';
import { createRecordId, prepareDraft, updateDraft, type DraftErrorCode } from './draftOperations';
import { queryInvoices, toInvoiceSummary } from './invoiceRecords';

interface LineAddition extends LocalTime {
  /** One of `listDraftsInCurrency(database, currency)`, or null for a new draft. */
  invoiceId: string | null;
  currency: string;
  /** `unitPrice` is before tax. */
  line: Omit<InvoiceLine, 'id' | 'discountPercent'>;
}

/** Returns the drafts in `currency`, last edited first. */
export async function listDraftsInCurrency(
  database: Database,
  currency: string,
): Promise<InvoiceSummary[]> {
  const records = await queryInvoices(
    database,
    Q.where('status', 'draft'),
    Q.where('currency', currency),
    Q.sortBy('updated_at', Q.desc),
  ).fetch();
  return records.map(toInvoiceSummary);
}

/**
 * Appends `line`, and resolves to the draft's ID. Where the draft's prices include tax, the unit
 * price is converted so that the line total stays the same.
 */
export async function addLineToDraft(
  database: Database,
  { invoiceId, currency, line, ...time }: LineAddition,
): Promise<Result<string, DraftErrorCode>> {
  const newLine = { ...line, id: createRecordId(), discountPercent: '0' };
  if (invoiceId === null) {
    const newDraft = await prepareDraft(database, createRecordId(), time);
    return updateDraft(database, {
      ...time,
      invoiceId: newDraft.id,
      newDraft,
      edit: () => ({ currency, pricesIncludeTax: false, lines: [newLine] }),
    });
  }
  return updateDraft(database, {
    ...time,
    invoiceId,
    edit({ lines, pricesIncludeTax }) {
      const unitPrice = pricesIncludeTax ? calculatePriceWithTax(line, currency) : line.unitPrice;
      return { lines: [...lines, { ...newLine, unitPrice }] };
    },
  });
}
