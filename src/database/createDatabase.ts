import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';

import { HistoryEntryModel } from './history/HistoryEntryModel';
import { PreferenceModel } from './preferences/PreferenceModel';
import { INVOICE_MODELS } from './invoices/invoiceTables';
import { REMINDER_MODELS } from './reminders/reminderTables';
import { SettingsModel } from './settings/SettingsModel';

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new Database({
    adapter,
    modelClasses: [
      HistoryEntryModel,
      PreferenceModel,
      SettingsModel,
      ...INVOICE_MODELS,
      ...REMINDER_MODELS,
    ],
  });
}
