import type { Database } from '@nozbe/watermelondb';

import { listReminders, updateNotificationIds } from '../../database/reminders/reminderOperations';
import { getNotificationId, planNotifications } from '../../domain/reminders/planNotifications';
import type { Reminder } from '../../domain/reminders/Reminder';
import type { Clock } from '../../services/Clock';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../services/NotificationScheduler';

interface ReconcileContext {
  database: Database;
  scheduler: NotificationScheduler;
  clock: Clock;
  channelName: string;
  formatBody: (reminder: Reminder) => string;
}

async function storeNotificationIds(
  database: Database,
  reminders: Reminder[],
  pendingIds: string[],
): Promise<void> {
  const changes = new Map<string, string | null>();
  for (const reminder of reminders) {
    const expectedId = getNotificationId(reminder);
    const notificationId = pendingIds.includes(expectedId) ? expectedId : null;
    if (notificationId !== reminder.notificationId) {
      changes.set(reminder.id, notificationId);
    }
  }
  if (changes.size > 0) {
    await updateNotificationIds(database, changes);
  }
}

/**
 * Makes the pending notifications match the stored reminders. It is idempotent, but calls must not
 * overlap. One failed notification does not stop the others, and makes the result "failed".
 */
export async function reconcileReminders({
  database,
  scheduler,
  clock,
  channelName,
  formatBody,
}: ReconcileContext): Promise<NotificationPermission | 'failed'> {
  await scheduler.setChannelName(channelName);
  const permission = await scheduler.getPermission();
  const reminders = await database.read(() => listReminders(database));
  const { idsToCancel, remindersToSchedule } = planNotifications(reminders, {
    pendingIds: await scheduler.listPendingIds(),
    maxPendingCount: scheduler.maxPendingCount,
    now: clock.getTimestamp(),
  });

  const scheduleReminder = async (reminder: Reminder) =>
    scheduler.scheduleNotification({
      id: getNotificationId(reminder),
      title: reminder.title,
      body: formatBody(reminder),
      timestamp: reminder.scheduledAt,
    });

  // Cancelling comes first, so that the system's limit is never exceeded.
  const outcomes = await Promise.allSettled(
    idsToCancel.map((id) => scheduler.cancelNotification(id)),
  );
  if (permission === 'granted') {
    outcomes.push(...(await Promise.allSettled(remindersToSchedule.map(scheduleReminder))));
  }
  await storeNotificationIds(database, reminders, await scheduler.listPendingIds());
  return outcomes.some(({ status }) => status === 'rejected') ? 'failed' : permission;
}
