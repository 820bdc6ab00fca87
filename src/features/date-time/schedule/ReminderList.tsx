import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useReminderNotifications } from '../../../common/reminders/RemindersProvider';
import type { Reminder } from '../../../domain/reminders/Reminder';
import { RowGroupItem } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ExpandableHeader } from '../../../ui/ExpandableSection';
import { SectionHeader } from '../../../ui/SectionHeader';
import { CARD_GAP, GUTTER } from '../../../ui/theme/metrics';
import { useCurrentMinute } from '../useCurrentMinute';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NextReminderCard } from './NextReminderCard';
import { NotificationNotice } from './NotificationNotice';
import { ReminderRow } from './ReminderRow';

const PAST_HEADER = 'pastHeader';

type ListItem = Reminder | typeof PAST_HEADER;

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
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const upcomingReminders = reminders.filter(({ scheduledAt }) => scheduledAt > now);
  const pastReminders = reminders.filter(({ scheduledAt }) => scheduledAt <= now).reverse();
  const pastItems: ListItem[] = isPastExpanded ? [PAST_HEADER, ...pastReminders] : [PAST_HEADER];
  const [nextReminder] = upcomingReminders;

  function getWarning({ notificationId }: Reminder) {
    if (status === 'requestable' || status === 'blocked') {
      return t('reminders.notificationsOff');
    }
    return status === 'failed' && notificationId === null ? t('reminders.notScheduled') : undefined;
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>) {
    if (item === PAST_HEADER) {
      return (
        <View style={[styles.header, index > 0 && styles.belowRows]}>
          <ExpandableHeader
            title={t('reminders.past')}
            isExpanded={isPastExpanded}
            onChange={setIsPastExpanded}
          />
        </View>
      );
    }
    const isUpcoming = item.scheduledAt > now;
    const section = isUpcoming ? upcomingReminders : pastReminders;
    return (
      <RowGroupItem isFirst={item === section[0]} isLast={item === section[section.length - 1]}>
        <ReminderRow
          reminder={item}
          warning={isUpcoming ? getWarning(item) : undefined}
          onEdit={() => onEdit(item)}
          onDelete={() => onDelete(item)}
        />
      </RowGroupItem>
    );
  }

  const header = nextReminder ? (
    <>
      <NextReminderCard reminder={nextReminder} now={now} />
      <NotificationNotice hasUpcoming />
      {status === 'granted' && <ExactAlarmNotice />}
      <SectionHeader title={t('reminders.upcoming')} />
    </>
  ) : (
    <>
      <NotificationNotice hasUpcoming={false} />
      <EmptyState icon={Bell} title={t('reminders.empty')} message={t('reminders.emptyHint')} />
    </>
  );

  return (
    <FlatList
      data={pastReminders.length > 0 ? [...upcomingReminders, ...pastItems] : upcomingReminders}
      keyExtractor={(item) => (item === PAST_HEADER ? item : item.id)}
      renderItem={renderItem}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[styles.header, !nextReminder && styles.emptyHeader]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingBottom: CARD_GAP, gap: CARD_GAP },
  emptyHeader: { flexGrow: 1 },
  belowRows: { paddingTop: CARD_GAP },
});
