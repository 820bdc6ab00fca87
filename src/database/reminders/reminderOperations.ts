import { Q, type Database } from '@nozbe/watermelondb';

import type { Reminder, ReminderContent } from '../../domain/reminders/Reminder';
import { writeAtomically, type WriteBatch } from '../writeAtomically';
import { ReminderModel, REMINDERS_TABLE } from './ReminderModel';

/** A new record has no notification until `reconcileReminders` schedules one. */
type NewReminder = Omit<Reminder, 'id' | 'notificationId'> & { id?: string };

function fetchRecords(database: Database, ...clauses: Q.Clause[]): Promise<ReminderModel[]> {
  return database
    .get<ReminderModel>(REMINDERS_TABLE)
    .query(...clauses)
    .fetch();
}

/** Returns every reminder, past ones included, earliest first. */
export async function listReminders(database: Database): Promise<Reminder[]> {
  const records = await fetchRecords(database, Q.sortBy('scheduled_at'), Q.sortBy('created_at'));
  return records.map(({ id, title, scheduledAt, zone, notificationId, createdAt }) => ({
    id,
    title,
    scheduledAt,
    zone,
    notificationId,
    createdAt,
  }));
}

export function createReminderRecord(
  batch: WriteBatch,
  { id, title, scheduledAt, zone, createdAt }: NewReminder,
): void {
  batch.create(ReminderModel, { id, title, scheduledAt, zone, createdAt, notificationId: null });
}

export function addReminder(database: Database, reminder: NewReminder): Promise<void> {
  return writeAtomically(database, (batch) => createReminderRecord(batch, reminder));
}

export function updateReminder(
  database: Database,
  id: string,
  content: ReminderContent,
): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const record = await database.get<ReminderModel>(REMINDERS_TABLE).find(id);
    batch.update(record, { ...content, notificationId: null });
  });
}

export function deleteReminder(database: Database, id: string): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const records = await fetchRecords(database, Q.where('id', id));
    records.forEach(batch.destroy);
  });
}

/** `notificationIds` is keyed by reminder ID. A reminder that no longer exists is skipped. */
export function updateNotificationIds(
  database: Database,
  notificationIds: ReadonlyMap<string, string | null>,
): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const reminderIds = [...notificationIds.keys()];
    for (const record of await fetchRecords(database, Q.where('id', Q.oneOf(reminderIds)))) {
      batch.update(record, { notificationId: notificationIds.get(record.id) ?? null });
    }
  });
}
