import type { Database } from '@nozbe/watermelondb';

import {
  createInvoiceSnapshot,
  type SnapshotErrorCode,
} from '../../domain/invoice/createInvoiceSnapshot';
import { formatInvoiceNumber } from '../../domain/invoice/invoiceNumbers';
import { getLocalDate, type LocalTime } from '../../domain/invoice/LocalTime';
import type { Result } from '../../domain/Result';
import { findSettingsRecord } from '../settings/settingsOperations';
import { writeAtomically } from '../writeAtomically';
import { findInvoiceRecords, toInvoice } from './invoiceRecords';
import { updateInvoiceRecords } from './writeInvoiceRecords';

export type IssueErrorCode = 'notFound' | 'alreadyIssued' | SnapshotErrorCode;

/**
 * Assigns the next number, advances the sequence and stores the snapshot in one transaction.
 * Resolves to the number.
 */
export function issueInvoice(
  database: Database,
  invoiceId: string,
  { regionCode, ...time }: LocalTime & { regionCode: string | null },
): Promise<Result<string, IssueErrorCode>> {
  return writeAtomically<Result<string, IssueErrorCode>>(database, async (batch) => {
    const records = await findInvoiceRecords(database, invoiceId);
    if (records === null) {
      return { status: 'error', code: 'notFound' };
    }
    const invoice = toInvoice(records);
    if (invoice.status === 'issued') {
      return { status: 'error', code: 'alreadyIssued' };
    }
    const settings = await findSettingsRecord(database);
    const { numberFormat, nextInvoiceSequence } = settings;
    const issueDate = getLocalDate(time);
    const snapshot = createInvoiceSnapshot(invoice, { issueDate, numberFormat, regionCode });
    if (snapshot.status === 'error') {
      return snapshot;
    }
    const number = formatInvoiceNumber(issueDate, nextInvoiceSequence);
    updateInvoiceRecords(batch, records, {
      ...invoice,
      status: 'issued',
      number,
      snapshot: snapshot.value,
      issueDate,
      updatedAt: time.timestamp,
    });
    batch.update(settings, { nextInvoiceSequence: nextInvoiceSequence + 1 });
    return { status: 'ok', value: number };
  });
}
