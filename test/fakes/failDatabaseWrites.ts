import type { Database } from '@nozbe/watermelondb';

/** Makes every write fail as on a full disk, and returns a function that ends the failure. */
export function failDatabaseWrites({ adapter }: Database): () => void {
  const runBatch = adapter.batch.bind(adapter);
  adapter.batch = async (operations) => {
    if (operations.length > 0) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  };
  return () => {
    adapter.batch = runBatch;
  };
}
