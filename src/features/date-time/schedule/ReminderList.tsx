import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderNotifications } from '../../../common/reminders/RemindersProvider';
import type { Reminder } from '../../../domain/reminders/Reminder';
import { RowGroup } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useCurrentMinute } from '../useCurrentMinute';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NextReminderCard } from './NextReminderCard';
import { NotificationNotice } from './NotificationNotice';
import { ReminderRow } from './ReminderRow';

interface ReminderListProps {
  /** Earliest first. */
  reminders: Reminder[];
  onEdit: (reminder: Reminder) => void;
  onDelete: (reminder: Reminder) => void;
}

export function ReminderList({ reminders, onEdit, onDelete }: ReminderListProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useReminderNotifications();
  const now = useCurrentMinute();
  const upcomingReminders = reminders.filter(({ scheduledAt }) => scheduledAt > now);
  const pastReminders = reminders.filter(({ scheduledAt }) => scheduledAt <= now).reverse();
  const [nextReminder] = upcomingReminders;

  function getWarning({ notificationId }: Reminder) {
    if (status === 'requestable' || status === 'blocked') {
      return t('reminders.notificationsOff');
    }
    return status === 'failed' && notificationId === null ? t('reminders.notScheduled') : undefined;
  }

  const renderRow = (reminder: Reminder) => (
    <ReminderRow
      key={reminder.id}
      reminder={reminder}
      warning={reminder.scheduledAt > now ? getWarning(reminder) : undefined}
      onEdit={() => onEdit(reminder)}
      onDelete={() => onDelete(reminder)}
    />
  );

  return (
    <>
      {nextReminder && <NextReminderCard reminder={nextReminder} now={now} />}
      <NotificationNotice hasUpcoming={nextReminder !== undefined} />
      {nextReminder ? (
        <>
          {status === 'granted' && <ExactAlarmNotice />}
          <SectionHeader title={t('reminders.upcoming')} />
          <RowGroup>{upcomingReminders.map(renderRow)}</RowGroup>
        </>
      ) : (
        <EmptyState icon={Bell} title={t('reminders.empty')} message={t('reminders.emptyHint')} />
      )}
      {pastReminders.length > 0 && (
        <ExpandableSection title={t('reminders.past')}>
          <RowGroup>{pastReminders.map(renderRow)}</RowGroup>
        </ExpandableSection>
      )}
    </>
  );
}
