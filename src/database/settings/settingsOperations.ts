import type { Database } from '@nozbe/watermelondb';

import type { Settings } from '../../domain/settings/Settings';
import { writeAtomically } from '../writeAtomically';
import { SETTINGS_TABLE, SettingsModel } from './SettingsModel';

const SETTINGS_ROW_ID = 'settings';

/** The invoice sequence is excluded: only invoice operations change it, and never downward. */
export type SettingsChanges = Partial<Omit<Settings, 'nextInvoiceSequence'>>;

/** For database operations that change settings inside their own transaction. */
export function findSettingsRecord(database: Database): Promise<SettingsModel> {
  return database.get<SettingsModel>(SETTINGS_TABLE).find(SETTINGS_ROW_ID);
}

/** Stores `defaults` unless the database already has settings. */
export function initializeSettings(database: Database, defaults: Settings): Promise<void> {
  return writeAtomically(database, async (batch) => {
    if ((await database.get(SETTINGS_TABLE).query().fetchCount()) === 0) {
      batch.create(SettingsModel, { ...defaults, id: SETTINGS_ROW_ID });
    }
  });
}

export async function readSettings(database: Database): Promise<Settings> {
  const record = await findSettingsRecord(database);
  return {
    uiLanguage: record.uiLanguage,
    numberFormat: record.numberFormat,
    defaultCurrency: record.defaultCurrency,
    defaultSellerName: record.defaultSellerName,
    defaultSellerAddress: record.defaultSellerAddress,
    defaultSellerTaxNumber: record.defaultSellerTaxNumber,
    nextInvoiceSequence: record.nextInvoiceSequence,
    angleMode: record.angleMode,
    theme: record.theme,
    isHapticsEnabled: record.isHapticsEnabled,
  };
}

export function updateSettings(database: Database, changes: SettingsChanges): Promise<void> {
  return writeAtomically(database, async (batch) =>
    batch.update(await findSettingsRecord(database), changes),
  );
}
