import type { Model, TableSchema } from '@nozbe/watermelondb';

export const INVOICE_TABLES: TableSchema[] = [];
export const INVOICE_MODELS: (typeof Model)[] = [];
