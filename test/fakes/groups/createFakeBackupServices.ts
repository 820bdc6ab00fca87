import type { BackupServices } from '../../../src/services/groups/BackupServices';
import type { FakeClock } from '../FakeClock';
import { FakeTextFiles } from '../FakeTextFiles';

export function createFakeBackupServices(_clock: FakeClock) {
  return { textFiles: new FakeTextFiles() } satisfies BackupServices;
}
