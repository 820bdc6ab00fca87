import { openSqliteDatabase } from '../src/database/openSqliteDatabase';
import { initializeSettings } from '../src/database/settings/settingsOperations';
import { createDefaultSettings } from '../src/domain/settings/createDefaultSettings';
import { US_DEVICE_LOCALE } from './fakes/FakeLocalization';

/** Returns a real, in-memory SQLite database with the settings of a first launch. */
export async function createTestDatabase() {
  const database = await openSqliteDatabase(':memory:');
  await initializeSettings(database, createDefaultSettings(US_DEVICE_LOCALE));
  return database;
}
