import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/Backup';
import { Divider } from '../../ui/Card';
import { Dialog } from '../../ui/overlays/Dialog';
import { BusyActionRow } from './backup/BusyActionRow';
import { RestoreDialog } from './backup/RestoreDialog';
import { useExportBackup } from './backup/useExportBackup';
import { useRestoreBackup } from './backup/useRestoreBackup';

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const { isExporting, exportBackup } = useExportBackup();
  const { state, pickBackup, confirmRestore, closeDialog } = useRestoreBackup();
  return (
    <>
      <BusyActionRow
        label={t('backup.export')}
        icon={Upload}
        isBusy={isExporting}
        onPress={exportBackup}
      />
      <Divider />
      <BusyActionRow
        label={t('backup.restore')}
        icon={Download}
        isBusy={state.status === 'busy'}
        onPress={pickBackup}
      />
      {state.status === 'confirming' && (
        <RestoreDialog
          plan={state.plan}
          onConfirm={() => confirmRestore(state.backup)}
          onClose={closeDialog}
        />
      )}
      {state.status === 'error' && (
        <Dialog
          title={t('backup.unchanged')}
          message={t(`backup.errors.${state.code}`, { limit: MAX_BACKUP_MEGABYTES })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
