import { getInvoiceSequence } from '../invoice/invoiceNumbers';
import type { Settings } from '../settings/Settings';
import type { Backup } from './Backup';
import { mergeInvoices, type InvoiceIdentity, type InvoiceMerge } from './mergeInvoices';
import { mergeSettings, type SettingsMerge } from './mergeSettings';

/** What the phone holds now. */
interface CurrentRecords extends Omit<Backup, 'invoices'> {
  invoices: InvoiceIdentity[];
}

export interface RestorePlan extends InvoiceMerge {
  newHistory: Backup['history'];
  newReminders: Backup['reminders'];
  newPreferences: Backup['preferences'];
  settings: SettingsMerge;
  /** Null when the current sequence is already high enough. */
  raisedSequence: number | null;
}

function listMissing<Row>(
  backupRows: Row[],
  currentRows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const currentKeys = new Set(currentRows.map(getKey));
  return backupRows.filter((row) => !currentKeys.has(getKey(row)));
}

function getNextSequence({ settings, invoices }: Backup): number {
  return invoices.reduce(
    (sequence, { number }) =>
      number === null ? sequence : Math.max(sequence, getInvoiceSequence(number) + 1),
    settings.nextInvoiceSequence,
  );
}

/** Returns what restoring `backup` adds. `defaultSettings` are those of this phone's first launch. */
export function planRestore(
  backup: Backup,
  current: CurrentRecords,
  defaultSettings: Settings,
): RestorePlan {
  const nextSequence = getNextSequence(backup);
  return {
    ...mergeInvoices(backup.invoices, current.invoices),
    newHistory: listMissing(backup.history, current.history, ({ id }) => id),
    newReminders: listMissing(backup.reminders, current.reminders, ({ id }) => id),
    newPreferences: listMissing(backup.preferences, current.preferences, ({ key }) => key),
    settings: mergeSettings(backup.settings, current.settings, defaultSettings),
    raisedSequence: nextSequence > current.settings.nextInvoiceSequence ? nextSequence : null,
  };
}
