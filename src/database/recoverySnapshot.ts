import { Q, type Database, type DirtyRaw } from '@nozbe/watermelondb';

import { HISTORY_TABLE } from './history/HistoryEntryModel';
import { schema } from './schema';
import { SETTINGS_TABLE } from './settings/SettingsModel';

/** Keeps a snapshot quick to take however long the history is. */
const MAX_SNAPSHOT_HISTORY_COUNT = 1000;

const TABLE_NAMES = Object.keys(schema.tables);

/** Raw rows by table name. */
export type RecoverySnapshot = Record<string, DirtyRaw[]>;

function fetchRows(database: Database, table: string): Promise<DirtyRaw[]> {
  const clauses =
    table === HISTORY_TABLE
      ? [Q.sortBy('created_at', Q.desc), Q.take(MAX_SNAPSHOT_HISTORY_COUNT)]
      : [];
  return database.get(table).query(clauses).unsafeFetchRaw();
}

export function readSnapshot(database: Database): Promise<RecoverySnapshot> {
  return database.read(async () => {
    const snapshot: RecoverySnapshot = {};
    for (const table of TABLE_NAMES) {
      snapshot[table] = await fetchRows(database, table);
    }
    return snapshot;
  });
}

/** The first launch stores the settings row, and nothing deletes it. */
export async function isDatabaseEmpty(database: Database): Promise<boolean> {
  return (await database.get(SETTINGS_TABLE).query().fetchCount()) === 0;
}

/** Inserts the rows of `snapshot` into an empty database, in one transaction. */
export function restoreSnapshot(database: Database, snapshot: RecoverySnapshot): Promise<void> {
  return database.write(() =>
    database.batch(
      TABLE_NAMES.flatMap((table) =>
        (snapshot[table] ?? []).map((row) => database.get(table).prepareCreateFromDirtyRaw(row)),
      ),
    ),
  );
}

/** Calls `listener` at once, and after every write. */
export function addWriteListener(database: Database, listener: () => void): void {
  database.withChangesForTables(TABLE_NAMES).subscribe(listener);
}
