import type { HistoryEntry } from '../history/HistoryEntry';
import type { Invoice } from '../invoice/Invoice';
import type { Reminder } from '../reminders/Reminder';
import type { Settings } from '../settings/Settings';

export const BACKUP_FORMAT = 'multi-tool-calculator-backup';

/** Raise it with any change to the file's shape, and keep `parseBackup` reading earlier versions. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Every record that moves from one phone to another. */
export interface Backup {
  settings: Settings;
  preferences: { key: string; value: unknown }[];
  history: HistoryEntry[];
  invoices: Invoice[];
  reminders: Omit<Reminder, 'notificationId'>[];
}

/** Preferences with this key prefix hold the state of one installation, not a user's choice. */
const INSTALLATION_KEY_PREFIX = 'app.';

export function isPortablePreference({ key }: { key: string }): boolean {
  return !key.startsWith(INSTALLATION_KEY_PREFIX);
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, data: backup });
}
