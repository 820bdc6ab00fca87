import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export const preferenceTable = tableSchema({
  name: 'preferences',
  columns: [{ name: 'json', type: 'string' }],
});

/** A choice that a tool remembers. The record's ID is the preference key. */
export class PreferenceModel extends Model {
  static override table = preferenceTable.name;

  @field('json') json!: string;
}
