import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

import type { ToolId } from '../../domain/history/HistoryEntry';

export const HISTORY_TABLE = 'history_entries';

export const historyEntryTable = tableSchema({
  name: HISTORY_TABLE,
  columns: [
    { name: 'tool', type: 'string' },
    { name: 'inputs_json', type: 'string' },
    { name: 'result', type: 'string' },
    { name: 'created_at', type: 'number', isIndexed: true },
    { name: 'search_text', type: 'string' },
  ],
  // One tool's newest entries need an index on two columns, which `isIndexed` cannot declare.
  unsafeSql: (sql) =>
    `${sql}create index "${HISTORY_TABLE}_tool" on "${HISTORY_TABLE}" ("tool", "created_at");`,
});

export class HistoryEntryModel extends Model {
  static override table = HISTORY_TABLE;

  @field('tool') tool!: ToolId;
  @field('inputs_json') inputsJson!: string;
  @field('result') result!: string;
  @field('created_at') createdAt!: number;
  @field('search_text') searchText!: string;
}
