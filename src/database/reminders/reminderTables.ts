import type { Model, TableSchema } from '@nozbe/watermelondb';

import { ReminderModel, reminderTable } from './ReminderModel';

export const REMINDER_TABLES: TableSchema[] = [reminderTable];
export const REMINDER_MODELS: (typeof Model)[] = [ReminderModel];
