import { Q, type Database } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { createDraft, createInitialContent } from '../../domain/invoice/createDraft';
import { MAX_LINE_COUNT, type Draft, type InvoiceContent } from '../../domain/invoice/Invoice';
import { getLocalDate, type LocalTime } from '../../domain/invoice/LocalTime';
import type { Result } from '../../domain/Result';
import { readSettings } from '../settings/settingsOperations';
import { writeAtomically } from '../writeAtomically';
import { findInvoiceRecords, queryInvoices, toInvoice } from './invoiceRecords';
import { createInvoiceRecords, updateInvoiceRecords } from './writeInvoiceRecords';

export type DraftErrorCode = 'notFound' | 'alreadyIssued' | 'tooManyLines';

/** Receives the stored content and returns the fields to change. */
export type DraftEdit = (content: InvoiceContent) => Partial<InvoiceContent>;

interface DraftUpdate extends LocalTime {
  invoiceId: string;
  edit: DraftEdit;
  /** The draft to edit and store when `invoiceId` is not stored yet. */
  newDraft?: Draft;
}

/** Returns the ID of an invoice or line that is not stored yet. */
export function createRecordId(): string {
  return randomId();
}

/** Returns a new draft without storing it. */
export async function prepareDraft(
  database: Database,
  invoiceId: string,
  time: LocalTime,
): Promise<Draft> {
  const [settings, [record]] = await Promise.all([
    readSettings(database),
    queryInvoices(database, Q.sortBy('updated_at', Q.desc), Q.take(1)).fetch(),
  ]);
  const previousInvoice = record === undefined ? null : toInvoice({ record, lineRecords: [] });
  return createDraft(invoiceId, createInitialContent(settings, previousInvoice), time);
}

/** Applies `edit` in one transaction, and resolves to the draft's ID. Every edit goes through here. */
export function updateDraft(
  database: Database,
  { invoiceId, edit, newDraft, ...time }: DraftUpdate,
): Promise<Result<string, DraftErrorCode>> {
  return writeAtomically<Result<string, DraftErrorCode>>(database, async (batch) => {
    const records = await findInvoiceRecords(database, invoiceId);
    const invoice = records === null ? newDraft : toInvoice(records);
    if (invoice === undefined) {
      return { status: 'error', code: 'notFound' };
    }
    if (invoice.status === 'issued') {
      return { status: 'error', code: 'alreadyIssued' };
    }
    const draft = {
      ...invoice,
      ...edit(invoice),
      issueDate: getLocalDate(time),
      updatedAt: time.timestamp,
    };
    if (draft.lines.length > MAX_LINE_COUNT) {
      return { status: 'error', code: 'tooManyLines' };
    }
    if (records === null) {
      createInvoiceRecords(batch, draft);
    } else {
      updateInvoiceRecords(batch, records, draft);
    }
    return { status: 'ok', value: invoiceId };
  });
}
