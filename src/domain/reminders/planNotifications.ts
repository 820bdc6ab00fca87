import type { Reminder } from './Reminder';

/** Replacing a notification while it fires could drop it or show it twice. */
const REPLACEMENT_MARGIN_MS = 5000;

interface SchedulerState {
  pendingIds: string[];
  maxPendingCount: number;
  now: number;
}

interface NotificationPlan {
  idsToCancel: string[];
  remindersToSchedule: Reminder[];
}

/** The ID includes the time, so that a notification for a reminder's previous time is cancelled. */
export function getNotificationId({ id, scheduledAt }: Reminder): string {
  return `${id}-${scheduledAt}`;
}

/**
 * `reminders` are sorted earliest first. A pending notification is scheduled again, because Android
 * still lists one whose alarm it has dropped, as it does on a force stop.
 */
export function planNotifications(
  reminders: Reminder[],
  { pendingIds, maxPendingCount, now }: SchedulerState,
): NotificationPlan {
  const isPending = (reminder: Reminder) => pendingIds.includes(getNotificationId(reminder));
  // An inexact alarm is still pending after its time, and must stay so that it arrives.
  const overdue = reminders.filter(
    (reminder) => reminder.scheduledAt <= now && isPending(reminder),
  );
  const upcoming = reminders
    .filter(({ scheduledAt }) => scheduledAt > now)
    .slice(0, maxPendingCount);
  const expectedIds = new Set([...overdue, ...upcoming].map(getNotificationId));
  return {
    idsToCancel: pendingIds.filter((id) => !expectedIds.has(id)),
    remindersToSchedule: upcoming.filter(
      (reminder) => !isPending(reminder) || reminder.scheduledAt - now > REPLACEMENT_MARGIN_MS,
    ),
  };
}
