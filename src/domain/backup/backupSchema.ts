import { type } from 'arktype';

import { TOOL_IDS } from '../history/HistoryEntry';
import { languageSchema } from '../schemas';
import { THEME_SETTINGS } from '../settings/Settings';
import {
  currencyCodeSchema,
  numberFormatSchema,
  recordIdSchema,
  timestampSchema,
} from './fieldSchemas';
import { invoiceSchema } from './invoiceSchema';

const settingsSchema = type({
  uiLanguage: languageSchema,
  numberFormat: numberFormatSchema,
  defaultCurrency: currencyCodeSchema,
  defaultSellerName: 'string',
  defaultSellerAddress: 'string',
  defaultSellerTaxNumber: 'string',
  nextInvoiceSequence: '1 <= number.integer < 10000000000',
  angleMode: "'deg' | 'rad'",
  theme: type.enumerated(...THEME_SETTINGS),
  isHapticsEnabled: 'boolean',
});

const historyEntrySchema = type({
  '+': 'reject',
  id: recordIdSchema,
  tool: type.enumerated(...TOOL_IDS),
  inputs: 'unknown',
  result: 'string',
  createdAt: timestampSchema,
  searchText: 'string',
});

const reminderSchema = type({
  '+': 'reject',
  id: recordIdSchema,
  title: 'string',
  scheduledAt: timestampSchema,
  zone: /^[\w/+:-]+$/,
  createdAt: timestampSchema,
});

/** Records whose fields are copied onto a database model reject undeclared keys. */
export const backupSchema = type({
  settings: settingsSchema,
  preferences: type({ key: 'string > 0', value: 'unknown' }).array(),
  history: historyEntrySchema.array(),
  invoices: invoiceSchema.array(),
  reminders: reminderSchema.array(),
});
