import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openSqliteDatabase } from './openSqliteDatabase';
import { readPreferences, writePreference } from './preferences/preferenceOperations';

let databasePath;

beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'database-')), 'test.db');
});

afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

test('reads data written by an earlier launch', async () => {
  await writePreference(await openSqliteDatabase(databasePath), 'unit', 'bar');

  const preferences = await readPreferences(await openSqliteDatabase(databasePath));

  expect(preferences.get('unit')).toBe('bar');
});

test('leaves a file that it cannot open unchanged', async () => {
  const content = 'not a database'.repeat(100);
  writeFileSync(databasePath, content);

  await expect(openSqliteDatabase(databasePath)).rejects.toBeDefined();

  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});
