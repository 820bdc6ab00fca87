import type { BackupServices } from '../../services/groups/BackupServices';

export function createPhoneBackupServices(): BackupServices {
  return {};
}
