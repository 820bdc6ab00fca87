import type { Database } from '@nozbe/watermelondb';
import { useEffect, useReducer, useState } from 'react';

import { useDatabase } from './DatabaseContext';

export type QueryState<Value> =
  { status: 'loading' } | { status: 'ok'; value: Value } | { status: 'error'; retry: () => void };

/**
 * Runs `runQuery`, and again after each write to `table`. Memoise `runQuery`: a new function runs
 * the query again, and the previous value stays until the new one arrives.
 */
export function useDatabaseQuery<Value>(
  table: string,
  runQuery: (database: Database) => Promise<Value>,
): QueryState<Value> {
  const database = useDatabase();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const publishState = (nextState: QueryState<Value>) => isCurrent && setState(nextState);
    // The observable emits once on subscription. `database.read` waits for writes in progress.
    const subscription = database.withChangesForTables([table]).subscribe(() => {
      database
        .read(() => runQuery(database))
        .then((value) => publishState({ status: 'ok', value }))
        .catch(() => publishState({ status: 'error', retry }));
    });
    return () => {
      isCurrent = false;
      subscription.unsubscribe();
    };
  }, [database, table, runQuery, retryCount]);

  return state;
}
