import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from './ToastContext';

/** Returns `showDeletionToast`, which confirms a deletion and offers Undo. */
export function useDeletionToast(): (onUndo: () => void) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (onUndo) =>
      showToast({
        message: t('common.deleted'),
        action: { label: t('common.undo'), onPress: onUndo },
      }),
    [showToast, t],
  );
}
