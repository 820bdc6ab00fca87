import { appSchema } from '@nozbe/watermelondb';

import { historyEntryTable } from './history/HistoryEntryModel';
import { preferenceTable } from './preferences/PreferenceModel';
import { INVOICE_TABLES } from './invoices/invoiceTables';
import { REMINDER_TABLES } from './reminders/reminderTables';
import { settingsTable } from './settings/SettingsModel';

/** A change to a released table needs a higher `version` and a step in `migrations.ts`. */
export const schema = appSchema({
  version: 1,
  tables: [
    historyEntryTable,
    preferenceTable,
    settingsTable,
    ...INVOICE_TABLES,
    ...REMINDER_TABLES,
  ],
});
