import type { BackupServices } from '../../src/services/groups/BackupServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export function createBackupStandIns(_fakes: FakeServices): Partial<BackupServices> {
  return {};
}
