import type { BackupServices } from '../../src/services/groups/BackupServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { browserTextFiles } from '../stand-ins/browserTextFiles';

export function createBackupStandIns(_fakes: FakeServices): Partial<BackupServices> {
  return { textFiles: browserTextFiles };
}
