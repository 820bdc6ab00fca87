import type { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase } from '../../src/database/createDatabase';
import { migrations } from '../../src/database/migrations';
import { schema } from '../../src/database/schema';

/** LokiJS's own IndexedDB adapter logs an error when it races with the first schema set-up. */
function createPersistenceAdapter(storage: Storage | undefined) {
  return {
    loadDatabase(name: string, callback: (json: string | null) => void) {
      callback(storage?.getItem(name) ?? null);
    },
    saveDatabase(name: string, json: string, callback: () => void) {
      storage?.setItem(name, json);
      callback();
    },
    deleteDatabase(name: string, callback: () => void) {
      storage?.removeItem(name);
      callback();
    },
  };
}

/** Returns a LokiJS database, which is also saved to `storage` when one is given. */
export function createMemoryDatabase(storage?: Storage): Database {
  const extraLokiOptions = {
    adapter: createPersistenceAdapter(storage),
    autosave: storage !== undefined,
  };
  return createDatabase(
    new LokiJSAdapter({
      dbName: 'multi-tool',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
    }),
  );
}
