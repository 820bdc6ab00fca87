import type { Database, Model } from '@nozbe/watermelondb';

/** Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_ROW_LENGTH = 500_000;

/** The columns that `Row` adds to `Model`. */
type Fields<Row extends Model> = Omit<Row, keyof Model>;

interface ModelClass<Row extends Model> {
  table: string;
  prototype: Row;
}

/** Collects changes. Pass each record to `update` or `destroy` at most once. */
export interface WriteBatch {
  create: <Row extends Model>(
    modelClass: ModelClass<Row>,
    fields: Fields<Row> & { id?: string },
  ) => Row;
  update: <Row extends Model>(record: Row, fields: Partial<Fields<Row>>) => void;
  destroy: (record: Model) => void;
}

interface PendingChange {
  record: Model;
  prepare: () => Model;
}

function createWriteBatch(database: Database, changes: PendingChange[]): WriteBatch {
  return {
    create<Row extends Model>(
      modelClass: ModelClass<Row>,
      { id, ...fields }: Fields<Row> & { id?: string },
    ) {
      const record = database.get<Row>(modelClass.table).prepareCreate((newRecord) => {
        newRecord._raw.id = id ?? newRecord.id;
        Object.assign(newRecord, fields);
      });
      changes.push({ record, prepare: () => record });
      return record;
    },
    update(record, fields) {
      changes.push({
        record,
        prepare: () => record.prepareUpdate(() => Object.assign(record, fields)),
      });
    },
    destroy(record) {
      changes.push({ record, prepare: () => record.prepareDestroyPermanently() });
    },
  };
}

function checkRowLength({ _raw: raw, table }: Model): void {
  const rowLength = Object.values(raw).join('').length;
  if (rowLength > MAX_ROW_LENGTH) {
    throw new Error(`Row length ${rowLength} in table "${table}" exceeds ${MAX_ROW_LENGTH}`);
  }
}

/** WatermelonDB changes its cached records before the write, and leaves them changed if it fails. */
async function commitChanges(database: Database, changes: PendingChange[]): Promise<void> {
  const snapshots = changes.map(({ record }) => ({ record, raw: { ...record._raw } }));
  try {
    const records = changes.map(({ prepare }) => prepare());
    records.forEach(checkRowLength);
    await database.batch(records);
  } catch (error) {
    for (const { record, raw } of snapshots) {
      record._raw = raw;
      record._preparedState = null;
    }
    throw error;
  }
}

/**
 * Runs `collectChanges` with exclusive access, then stores its changes in one transaction. Every
 * write goes through here, because `database.write` alone does not roll back. Reads inside
 * `collectChanges` do not see the changes collected so far.
 */
export function writeAtomically<Value>(
  database: Database,
  collectChanges: (batch: WriteBatch) => Value | Promise<Value>,
): Promise<Value> {
  return database.write(async () => {
    const changes: PendingChange[] = [];
    const value = await collectChanges(createWriteBatch(database, changes));
    await commitChanges(database, changes);
    return value;
  });
}
