import type { Database } from '@nozbe/watermelondb';

import { toEpochDay } from '../../domain/dates/epochDays';
import { createDraft } from '../../domain/invoice/createDraft';
import type { Invoice } from '../../domain/invoice/Invoice';
import { getLocalDate, type LocalTime } from '../../domain/invoice/LocalTime';
import type { Result } from '../../domain/Result';
import { findSettingsRecord } from '../settings/settingsOperations';
import { writeAtomically } from '../writeAtomically';
import { createRecordId } from './draftOperations';
import { findInvoiceRecords, toInvoice } from './invoiceRecords';
import { createInvoiceRecords } from './writeInvoiceRecords';

export async function readInvoice(database: Database, invoiceId: string): Promise<Invoice | null> {
  const records = await findInvoiceRecords(database, invoiceId);
  return records === null ? null : toInvoice(records);
}

/** Deletes a draft or an issued invoice. Its number is never assigned again. */
export function deleteInvoice(database: Database, invoiceId: string): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const records = await findInvoiceRecords(database, invoiceId);
    if (records !== null) {
      [records.record, ...records.lineRecords].forEach(batch.destroy);
    }
  });
}

/** Copies an invoice to a draft dated today, with the same payment term. Resolves to its ID. */
export function duplicateInvoice(
  database: Database,
  invoiceId: string,
  time: LocalTime,
): Promise<Result<string, 'notFound'>> {
  return writeAtomically<Result<string, 'notFound'>>(database, async (batch) => {
    const invoice = await readInvoice(database, invoiceId);
    if (invoice === null) {
      return { status: 'error', code: 'notFound' };
    }
    const lines = invoice.lines.map((line) => ({ ...line, id: createRecordId() }));
    const dueDate =
      invoice.dueDate === null
        ? null
        : getLocalDate(
            time,
            Math.max(0, toEpochDay(invoice.dueDate) - toEpochDay(invoice.issueDate)),
          );
    const draft = createDraft(createRecordId(), { ...invoice, lines, dueDate }, time);
    createInvoiceRecords(batch, draft);
    return { status: 'ok', value: draft.id };
  });
}

/** Sets the sequence value of the next invoice, unless `sequence` is below the stored one. */
export function raiseInvoiceSequence(database: Database, sequence: number): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const settings = await findSettingsRecord(database);
    if (sequence > settings.nextInvoiceSequence) {
      batch.update(settings, { nextInvoiceSequence: sequence });
    }
  });
}
