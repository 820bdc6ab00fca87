import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '../../common/database/useDatabaseWrite';
import { clearHistory } from '../../database/history/historyOperations';
import { ActionRow } from '../../ui/ActionRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { useToast } from '../../ui/overlays/ToastContext';

export function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useDatabaseWrite();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClearing() {
    setIsConfirming(false);
    const { status } = await runWrite(clearHistory);
    if (status === 'ok') {
      showToast({ message: t('settings.historyCleared') });
    }
  }

  return (
    <>
      <ActionRow
        label={t('settings.clearHistory')}
        icon={Trash}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.clearHistoryTitle')}
          message={t('settings.clearHistoryMessage')}
          confirmation={{ label: t('common.clear'), isDestructive: true, onPress: confirmClearing }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
