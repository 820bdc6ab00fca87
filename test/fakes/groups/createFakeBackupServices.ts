import type { BackupServices } from '../../../src/services/groups/BackupServices';
import type { FakeClock } from '../FakeClock';

export function createFakeBackupServices(_clock: FakeClock) {
  return {} satisfies BackupServices;
}
