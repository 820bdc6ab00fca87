import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';

import { HistoryEntryModel } from './history/HistoryEntryModel';
import { InvoiceLineModel } from './invoices/InvoiceLineModel';
import { InvoiceModel } from './invoices/InvoiceModel';
import { PreferenceModel } from './preferences/PreferenceModel';
import { ReminderModel } from './reminders/ReminderModel';
import { SettingsModel } from './settings/SettingsModel';

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new Database({
    adapter,
    modelClasses: [
      HistoryEntryModel,
      PreferenceModel,
      SettingsModel,
      InvoiceModel,
      InvoiceLineModel,
      ReminderModel,
    ],
  });
}
