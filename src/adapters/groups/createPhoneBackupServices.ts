import type { BackupServices } from '../../services/groups/BackupServices';
import { phoneTextFiles } from '../phoneTextFiles';

export function createPhoneBackupServices(): BackupServices {
  return { textFiles: phoneTextFiles };
}
