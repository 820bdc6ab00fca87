import { type } from 'arktype';

import type { Result } from '../Result';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './Backup';
import { backupSchema } from './backupSchema';
import { isBackupConsistent } from './isBackupConsistent';

export type BackupErrorCode = 'damaged' | 'foreign' | 'newer';

const envelopeSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: 'number.integer >= 1',
  'data?': 'unknown',
});

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function parseBackup(text: string): Result<Backup, BackupErrorCode> {
  const file = parseJson(text);
  if (!envelopeSchema.allows(file)) {
    return { status: 'error', code: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'foreign' };
  }
  if (file.version > BACKUP_VERSION) {
    return { status: 'error', code: 'newer' };
  }
  if (!backupSchema.allows(file.data) || !isBackupConsistent(file.data)) {
    return { status: 'error', code: 'damaged' };
  }
  return { status: 'ok', value: file.data };
}
