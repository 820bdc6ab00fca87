import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../../common/database/DatabaseContext';
import { useDatabaseWrite } from '../../../common/database/useDatabaseWrite';
import { useDeviceLocale } from '../../../common/settings/DeviceLocaleContext';
import { PreferenceStoreContext } from '../../../common/settings/PreferenceStore';
import { previewRestore, restoreBackup } from '../../../database/backup/restoreOperations';
import { MAX_BACKUP_BYTES, type Backup } from '../../../domain/backup/Backup';
import type { BackupErrorCode, parseBackup } from '../../../domain/backup/parseBackup';
import type { RestorePlan } from '../../../domain/backup/planRestore';
import { createDefaultSettings } from '../../../domain/settings/createDefaultSettings';
import { useServices } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/overlays/ToastContext';
import { useRequiredContext } from '../../../ui/useRequiredContext';

type RestoreState =
  | { status: 'idle' | 'busy' }
  | { status: 'confirming'; backup: Backup; plan: RestorePlan }
  | { status: 'error'; code: BackupErrorCode | 'tooLarge' | 'unreadable' };

interface RestoreFlow {
  state: RestoreState;
  pickBackup: () => Promise<void>;
  confirmRestore: (backup: Backup) => Promise<void>;
  closeDialog: () => void;
}

/** Compiling the backup's schemas takes longer than a frame, so it waits for the first restore. */
function loadBackupParser(): typeof parseBackup {
  return require('../../../domain/backup/parseBackup').parseBackup;
}

export function useRestoreBackup(): RestoreFlow {
  const { t } = useTranslation();
  const database = useDatabase();
  const { textFiles } = useServices();
  const defaultSettings = createDefaultSettings(useDeviceLocale());
  const preferenceStore = useRequiredContext(PreferenceStoreContext, 'PreferenceStoreContext');
  const runWrite = useDatabaseWrite();
  const showToast = useToast();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  async function readPickedFile(): Promise<RestoreState> {
    const file = await textFiles.pickFile(MAX_BACKUP_BYTES);
    if (file.status === 'error') {
      return file.code === 'cancelled' ? { status: 'idle' } : { status: 'error', code: file.code };
    }
    const parseText = loadBackupParser();
    const backup = parseText(file.value);
    if (backup.status === 'error') {
      return backup;
    }
    const plan = await previewRestore(database, backup.value, defaultSettings);
    return { status: 'confirming', backup: backup.value, plan };
  }

  async function pickBackup() {
    setState({ status: 'busy' });
    try {
      setState(await readPickedFile());
    } catch {
      setState({ status: 'error', code: 'unreadable' });
    }
  }

  async function confirmRestore(backup: Backup) {
    setState({ status: 'busy' });
    const result = await runWrite(() => restoreBackup(database, backup, defaultSettings));
    setState({ status: 'idle' });
    if (result.status === 'ok') {
      result.value.newPreferences.forEach(({ key, value }) => preferenceStore.setValue(key, value));
      showToast({ message: t('backup.restored') });
    }
  }

  return { state, pickBackup, confirmRestore, closeDialog: () => setState({ status: 'idle' }) };
}
