import type { Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { createDatabase } from './createDatabase';
import { migrations } from './migrations';
import { schema } from './schema';

export async function openSqliteDatabase(databaseName: string): Promise<Database> {
  // The JSI mode needs native set-up that Expo's prebuild does not generate.
  const adapter = new SQLiteAdapter({ dbName: databaseName, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  return createDatabase(adapter);
}
