import { Q } from '@nozbe/watermelondb';

/** Returns the rows of every table from SQLite itself, without WatermelonDB's cache or sync columns. */
export async function readStoredRows(database) {
  const rowsByTable = {};
  for (const table of Object.keys(database.schema.tables)) {
    const rows = await database.get(table).query(Q.sortBy('id')).unsafeFetchRaw();
    rowsByTable[table] = rows.map(({ _status, _changed, ...columns }) => columns);
  }
  return rowsByTable;
}

/** Makes SQLite abort each such `statement` on `table`. Returns a function that ends the failure. */
export async function failSqlStatements(database, statement, table) {
  const executeSql = (sql) => database.adapter.unsafeExecute({ sqls: [[sql, []]] });
  await executeSql(
    `create trigger failure before ${statement} on ${table} begin select raise(abort, 'Simulated failure'); end`,
  );
  return () => executeSql('drop trigger failure');
}
