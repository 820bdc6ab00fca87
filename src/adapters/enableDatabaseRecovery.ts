import type { Database } from '@nozbe/watermelondb';
import { File, Paths } from 'expo-file-system';

import {
  addWriteListener,
  isDatabaseEmpty,
  readSnapshot,
  restoreSnapshot,
} from '../database/recoverySnapshot';
import type { AppLifecycle } from '../services/AppLifecycle';

const SNAPSHOT_FILE_NAME = 'recovery-snapshot.json';

/** A write that is interrupted leaves the previous snapshot intact. */
async function saveSnapshot(database: Database, snapshotFile: File): Promise<void> {
  const snapshot = await readSnapshot(database);
  const temporaryFile = new File(Paths.cache, SNAPSHOT_FILE_NAME);
  temporaryFile.write(JSON.stringify(snapshot));
  temporaryFile.moveSync(snapshotFile, { overwrite: true });
}

/**
 * Android deletes a SQLite file that it finds corrupt, and on iOS WatermelonDB replaces one whose
 * version it cannot read. The app would then start empty, with invoice number 1. This refills such
 * a database from a snapshot, which is renewed when the app leaves the foreground after a write.
 */
export async function enableDatabaseRecovery(
  database: Database,
  appLifecycle: AppLifecycle,
): Promise<void> {
  const snapshotFile = new File(Paths.document, SNAPSHOT_FILE_NAME);
  if (snapshotFile.exists && (await isDatabaseEmpty(database))) {
    await restoreSnapshot(database, JSON.parse(await snapshotFile.text()));
  }

  // The previous process may have ended before it could renew the snapshot.
  let isSnapshotStale = true;
  const markSnapshotStale = () => {
    isSnapshotStale = true;
  };
  addWriteListener(database, markSnapshotStale);
  appLifecycle.addListener((state) => {
    if (state === 'background' && isSnapshotStale) {
      isSnapshotStale = false;
      saveSnapshot(database, snapshotFile).catch(markSnapshotStale);
    }
  });
}
