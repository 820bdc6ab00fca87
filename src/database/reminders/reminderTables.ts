import type { Model, TableSchema } from '@nozbe/watermelondb';

export const REMINDER_TABLES: TableSchema[] = [];
export const REMINDER_MODELS: (typeof Model)[] = [];
