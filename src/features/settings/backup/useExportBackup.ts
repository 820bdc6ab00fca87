import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../../common/database/DatabaseContext';
import { useDeviceAction } from '../../../common/result-actions/useDeviceAction';
import { useLocalTime } from '../../../common/settings/useLocalTime';
import { readBackup } from '../../../database/backup/readBackup';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
} from '../../../domain/backup/Backup';
import { getLocalDate } from '../../../domain/invoice/LocalTime';
import { useServices } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/overlays/ToastContext';

/** `exportBackup` writes every record to one file and opens the share sheet. */
export function useExportBackup(): { isExporting: boolean; exportBackup: () => Promise<void> } {
  const { t } = useTranslation();
  const database = useDatabase();
  const { shareSheet, textFiles } = useServices();
  const getLocalTime = useLocalTime();
  const runDeviceAction = useDeviceAction();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function shareBackupFile() {
    const { uri, byteCount } = await textFiles.writeTemporaryFile(
      `multi-tool-backup-${getLocalDate(getLocalTime())}.json`,
      serializeBackup(await readBackup(database)),
    );
    // A file that restore would refuse must not pass for a backup.
    if (byteCount > MAX_BACKUP_BYTES) {
      showToast({
        message: t('backup.exportTooLarge', { limit: MAX_BACKUP_MEGABYTES }),
        isError: true,
      });
      return;
    }
    await shareSheet.shareFile(uri, 'json');
  }

  async function exportBackup() {
    setIsExporting(true);
    await runDeviceAction(shareBackupFile, t('backup.exportFailed'));
    setIsExporting(false);
  }

  return { isExporting, exportBackup };
}
