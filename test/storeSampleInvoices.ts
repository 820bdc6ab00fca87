import type { Database } from '@nozbe/watermelondb';

import {
  createRecordId,
  prepareDraft,
  updateDraft,
} from '../src/database/invoices/draftOperations';
import { issueInvoice } from '../src/database/invoices/issueInvoice';
import type { InvoiceContent } from '../src/domain/invoice/Invoice';
import { createSampleContent, SAMPLE_TIME } from './sampleInvoices';

/** Resolves to the draft's ID. */
export async function storeDraft(
  database: Database,
  changes: Partial<InvoiceContent> = {},
  time = SAMPLE_TIME,
): Promise<string> {
  const newDraft = await prepareDraft(database, createRecordId(), time);
  await updateDraft(database, {
    ...time,
    invoiceId: newDraft.id,
    newDraft,
    edit: () => createSampleContent(changes),
  });
  return newDraft.id;
}

/** Resolves to the invoice's ID. */
export async function storeIssuedInvoice(
  database: Database,
  changes: Partial<InvoiceContent> = {},
  time = SAMPLE_TIME,
): Promise<string> {
  const invoiceId = await storeDraft(database, changes, time);
  await issueInvoice(database, invoiceId, time);
  return invoiceId;
}
