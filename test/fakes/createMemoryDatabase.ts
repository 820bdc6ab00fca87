import type { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase } from '../../src/database/createDatabase';
import { migrations } from '../../src/database/migrations';
import { schema } from '../../src/database/schema';

/** Returns a LokiJS database. In a browser, `isPersistent` also keeps it in IndexedDB. */
export function createMemoryDatabase({ isPersistent = false } = {}): Database {
  return createDatabase(
    new LokiJSAdapter({
      dbName: isPersistent ? 'persistent' : 'transient',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: isPersistent },
    }),
  );
}
