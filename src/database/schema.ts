import { appSchema } from '@nozbe/watermelondb';

import { historyEntryTable } from './history/HistoryEntryModel';
import { invoiceLineTable } from './invoices/InvoiceLineModel';
import { invoiceTable } from './invoices/InvoiceModel';
import { preferenceTable } from './preferences/PreferenceModel';
import { reminderTable } from './reminders/ReminderModel';
import { settingsTable } from './settings/SettingsModel';

/** A change to a released table needs a higher `version` and a step in `migrations.ts`. */
export const schema = appSchema({
  version: 1,
  tables: [
    historyEntryTable,
    preferenceTable,
    settingsTable,
    invoiceTable,
    invoiceLineTable,
    reminderTable,
  ],
});
