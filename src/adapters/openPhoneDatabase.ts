import type { Database } from '@nozbe/watermelondb';
import { File, Paths } from 'expo-file-system';

import { openSqliteDatabase } from '../database/openSqliteDatabase';
import { schema } from '../database/schema';
import { enableDatabaseRecovery } from './enableDatabaseRecovery';
import { phoneAppLifecycle } from './phoneAppLifecycle';

const DATABASE_NAME = 'multi-tool';

/**
 * WatermelonDB erases a database whose schema is newer than the app's. The version is therefore
 * also kept in a file, so that an older build refuses to open such a database.
 */
export async function openPhoneDatabase(): Promise<Database> {
  const versionFile = new File(Paths.document, 'schema-version.txt');
  const storedVersion = versionFile.exists ? Number(await versionFile.text()) : 0;
  if (storedVersion > schema.version) {
    throw new Error(`Stored schema version ${storedVersion} is newer than ${schema.version}`);
  }
  if (storedVersion !== schema.version) {
    versionFile.write(String(schema.version));
  }
  const database = await openSqliteDatabase(DATABASE_NAME);
  await enableDatabaseRecovery(database, phoneAppLifecycle);
  return database;
}
