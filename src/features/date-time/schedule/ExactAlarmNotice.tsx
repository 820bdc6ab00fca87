import { type } from 'arktype';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAction } from '../../../common/result-actions/useDeviceAction';
import { definePreference, usePreference } from '../../../common/settings/usePreference';
import { useServices } from '../../../services/ServicesContext';
import { ActionRow } from '../../../ui/ActionRow';
import { RowGroup } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';

const HAS_OPENED_PREFERENCE = definePreference({
  key: 'app.hasOpenedExactAlarmSettings',
  schema: type('boolean'),
  defaultValue: false,
});

/** The setting cannot be read, so the notice shrinks to a row once the user has opened it. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().notificationScheduler;
  const [hasOpened, setHasOpened] = usePreference(HAS_OPENED_PREFERENCE);
  const runDeviceAction = useDeviceAction();

  if (openExactAlarmSettings === null) {
    return null;
  }

  const openSettings = () =>
    runDeviceAction(async () => {
      await openExactAlarmSettings();
      setHasOpened(true);
    }, t('errors.unexpected'));

  if (hasOpened) {
    return (
      <RowGroup>
        <ActionRow icon={AlarmClock} label={t('reminders.exactAlarms')} onPress={openSettings} />
      </RowGroup>
    );
  }
  return (
    <Notice
      icon={AlarmClock}
      title={t('reminders.exactAlarms')}
      message={t('reminders.exactAlarmsHint')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
