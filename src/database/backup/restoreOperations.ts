import type { Database } from '@nozbe/watermelondb';

import type { Backup } from '../../domain/backup/Backup';
import { planRestore, type RestorePlan } from '../../domain/backup/planRestore';
import type { Settings } from '../../domain/settings/Settings';
import { createHistoryRecord } from '../history/historyOperations';
import { queryInvoices } from '../invoices/invoiceRecords';
import { createInvoiceRecords } from '../invoices/writeInvoiceRecords';
import { PreferenceModel } from '../preferences/PreferenceModel';
import { createReminderRecord } from '../reminders/reminderOperations';
import { findSettingsRecord } from '../settings/settingsOperations';
import { writeAtomically } from '../writeAtomically';
import { readRecordsExceptInvoices } from './readBackup';

/** Returns what `restoreBackup` would change, and changes nothing. */
export async function previewRestore(
  database: Database,
  backup: Backup,
  defaultSettings: Settings,
): Promise<RestorePlan> {
  const otherRecords = await readRecordsExceptInvoices(database);
  const invoices = await queryInvoices(database).fetch();
  return planRestore(backup, { ...otherRecords, invoices }, defaultSettings);
}

/** Merges `backup` in one transaction, and resolves to what it changed. */
export function restoreBackup(
  database: Database,
  backup: Backup,
  defaultSettings: Settings,
): Promise<RestorePlan> {
  return writeAtomically(database, async (batch) => {
    const plan = await previewRestore(database, backup, defaultSettings);
    const settings = await findSettingsRecord(database);
    batch.update(settings, {
      ...plan.settings.changes,
      nextInvoiceSequence: plan.raisedSequence ?? settings.nextInvoiceSequence,
    });
    plan.newInvoices.forEach((invoice) => createInvoiceRecords(batch, invoice));
    plan.newHistory.forEach((entry) => createHistoryRecord(batch, entry));
    plan.newReminders.forEach((reminder) => createReminderRecord(batch, reminder));
    plan.newPreferences.forEach(({ key, value }) =>
      batch.create(PreferenceModel, { id: key, json: JSON.stringify(value) }),
    );
    return plan;
  });
}
