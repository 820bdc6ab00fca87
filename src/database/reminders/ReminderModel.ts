import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export const REMINDERS_TABLE = 'reminders';

export const reminderTable = tableSchema({
  name: REMINDERS_TABLE,
  columns: [
    { name: 'title', type: 'string' },
    { name: 'scheduled_at', type: 'number' },
    { name: 'zone', type: 'string' },
    { name: 'notification_id', type: 'string', isOptional: true },
    { name: 'created_at', type: 'number' },
  ],
});

export class ReminderModel extends Model {
  static override table = REMINDERS_TABLE;

  @field('title') title!: string;
  @field('scheduled_at') scheduledAt!: number;
  @field('zone') zone!: string;
  @field('notification_id') notificationId!: string | null;
  @field('created_at') createdAt!: number;
}
