import type { TextFiles } from '../TextFiles';

export interface BackupServices {
  textFiles: TextFiles;
}
