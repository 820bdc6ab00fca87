import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderNotifications } from '../../../common/reminders/RemindersProvider';
import { useDeviceAction } from '../../../common/result-actions/useDeviceAction';
import { useServices } from '../../../services/ServicesContext';
import { Notice } from '../../../ui/Notice';

/** Says why notifications do not match the reminders, and offers the remedy. */
export function NotificationNotice({ hasUpcoming }: { hasUpcoming: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const { status, requestPermission, runReconciliation } = useReminderNotifications();
  const runDeviceAction = useDeviceAction();

  if (status === 'failed') {
    return (
      <Notice
        icon={CircleAlert}
        title={t('reminders.scheduleFailed')}
        message={t('errors.nothingErased')}
        action={{ label: t('common.tryAgain'), onPress: runReconciliation }}
      />
    );
  }
  if (!hasUpcoming || status === 'granted' || status === 'loading') {
    return null;
  }

  const openSettings = () =>
    runDeviceAction(appLifecycle.openSystemSettings, t('errors.unexpected'));
  return (
    <Notice
      icon={BellOff}
      title={t('reminders.notificationsOff')}
      message={t('reminders.notificationsOffHint')}
      action={
        status === 'requestable'
          ? { label: t('reminders.allow'), onPress: requestPermission }
          : { label: t('common.openSettings'), onPress: openSettings }
      }
    />
  );
}
