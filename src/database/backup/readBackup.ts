import { Q, type Database } from '@nozbe/watermelondb';

import { isPortablePreference, type Backup } from '../../domain/backup/Backup';
import type { Invoice } from '../../domain/invoice/Invoice';
import { listHistoryEntries } from '../history/historyOperations';
import type { InvoiceLineModel } from '../invoices/InvoiceLineModel';
import { queryInvoices, queryLines, toInvoice } from '../invoices/invoiceRecords';
import { readPreferences } from '../preferences/preferenceOperations';
import { listReminders } from '../reminders/reminderOperations';
import { readSettings } from '../settings/settingsOperations';

async function readAllInvoices(database: Database): Promise<Invoice[]> {
  const records = await queryInvoices(database, Q.sortBy('created_at'), Q.sortBy('id')).fetch();
  const linesByInvoiceId = new Map<string, InvoiceLineModel[]>(records.map(({ id }) => [id, []]));
  for (const lineRecord of await queryLines(database, Q.sortBy('line_index')).fetch()) {
    linesByInvoiceId.get(lineRecord.invoiceId)?.push(lineRecord);
  }
  return records.map((record) =>
    toInvoice({ record, lineRecords: linesByInvoiceId.get(record.id) ?? [] }),
  );
}

export async function readRecordsExceptInvoices(
  database: Database,
): Promise<Omit<Backup, 'invoices'>> {
  const [settings, preferences, history, reminders] = await Promise.all([
    readSettings(database),
    readPreferences(database),
    listHistoryEntries(database),
    listReminders(database),
  ]);
  return {
    settings,
    preferences: Array.from(preferences, ([key, value]) => ({ key, value })).filter(
      isPortablePreference,
    ),
    history,
    reminders: reminders.map(({ notificationId: _notificationId, ...reminder }) => reminder),
  };
}

/** Reads every record. No write runs in between, so the result is consistent. */
export function readBackup(database: Database): Promise<Backup> {
  return database.read(async () => ({
    ...(await readRecordsExceptInvoices(database)),
    invoices: await readAllInvoices(database),
  }));
}
