import { createTestDatabase } from '../../../test/createTestDatabase';
import { writeAtomically } from '../writeAtomically';
import {
  addHistoryEntry,
  clearHistory,
  createHistoryRecord,
  deleteHistoryEntry,
  listHistoryEntries,
  restoreHistoryEntry,
} from './historyOperations';

const ENTRIES = [
  {
    tool: 'calc',
    inputs: { expression: '1+1' },
    result: '2',
    createdAt: 1000,
    searchText: '2 1 + 1',
  },
  {
    tool: 'words',
    inputs: { value: '5' },
    result: '5',
    createdAt: 2000,
    searchText: 'пять рублеи',
  },
  {
    tool: 'percent',
    inputs: { percent: '15' },
    result: '12',
    createdAt: 3000,
    searchText: '15% of 80',
  },
];

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  for (const entry of ENTRIES) {
    await addHistoryEntry(database, entry);
  }
});

async function listResults(filter) {
  const entries = await listHistoryEntries(database, filter);
  return entries.map(({ result }) => result);
}

test.each([
  ['newest first', {}, ['12', '5', '2']],
  ['up to the limit', { limit: 2 }, ['12', '5']],
  ['of one tool', { tool: 'calc' }, ['2']],
  ['that match upper-case Cyrillic text', { search: { text: 'РУБЛЕЙ', tools: [] } }, ['5']],
  ['that contain a literal percent sign', { search: { text: '%', tools: [] } }, ['12']],
  ['that contain every word', { search: { text: '80 15', tools: [] } }, ['12']],
  ['of a tool that the search names', { search: { text: 'calcul', tools: ['calc'] } }, ['2']],
  ['without running quoted SQL', { search: { text: "')or(1=1)--", tools: [] } }, []],
])('lists entries %s', async (_name, filter, expected) => {
  expect(await listResults(filter)).toEqual(expected);
});

test('keeps one row when the newest entry is saved again', async () => {
  await addHistoryEntry(database, { ...ENTRIES[2], createdAt: 4000 });

  expect(await listResults()).toEqual(['12', '5', '2']);
});

test('lists the later of two entries with the same timestamp first', async () => {
  await addHistoryEntry(database, { ...ENTRIES[0], createdAt: 3000 });

  expect(await listResults({ limit: 2 })).toEqual(['2', '12']);
});

test('restores a deleted entry unchanged', async () => {
  const entries = await listHistoryEntries(database);
  await deleteHistoryEntry(database, entries[1].id);

  await restoreHistoryEntry(database, entries[1]);

  expect(await listHistoryEntries(database)).toEqual(entries);
});

test('clears every entry', async () => {
  await clearHistory(database);

  expect(await listResults()).toEqual([]);
});

test('clears a history that is longer than one batch', async () => {
  const database = await createTestDatabase();
  await writeAtomically(database, (batch) =>
    Array.from({ length: 2001 }, () => createHistoryRecord(batch, ENTRIES[0])),
  );

  await clearHistory(database);

  expect(await listHistoryEntries(database)).toEqual([]);
});
