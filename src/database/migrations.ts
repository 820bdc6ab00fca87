import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** WatermelonDB erases the database when a schema version has no migration. */
export const migrations = schemaMigrations({ migrations: [] });
