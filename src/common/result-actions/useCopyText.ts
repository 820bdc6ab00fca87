import { useTranslation } from 'react-i18next';

import { removeDirectionMarks } from '../../domain/text/directionMarks';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlays/ToastContext';
import { useDeviceAction } from './useDeviceAction';

/** Returns `copyText`, which writes to the clipboard and confirms with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const runDeviceAction = useDeviceAction();
  return (text) =>
    runDeviceAction(async () => {
      await clipboard.writeText(removeDirectionMarks(text));
      showToast({ message: t('resultActions.copied') });
    }, t('resultActions.copyFailed'));
}
