import { createTestDatabase } from '../../test/createTestDatabase';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import { readStoredRows } from '../../test/sqliteInspection';
import { storeIssuedInvoice } from '../../test/storeSampleInvoices';
import { openSqliteDatabase } from '../database/openSqliteDatabase';
import { enableDatabaseRecovery } from './enableDatabaseRecovery';

const mockFiles = new Map();
const mockWriteFile = jest.fn((uri, text) => mockFiles.set(uri, text));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', document: 'document' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      exists: mockFiles.has(uri),
      text: async () => mockFiles.get(uri),
      write: (text) => mockWriteFile(uri, text),
      moveSync: (destination) => mockFiles.set(destination.uri, mockFiles.get(uri)),
    };
  }),
}));

let database;
let appLifecycle;

async function enterBackground() {
  appLifecycle.emitState('background');
  // This reader is queued behind the snapshot's.
  await database.read(async () => undefined);
}

function failNextFileWrite() {
  mockWriteFile.mockImplementationOnce((uri, text) => {
    mockFiles.set(uri, text.slice(0, 10));
    throw new Error('No space left on device');
  });
}

async function readRowsAfterErasure() {
  const emptyDatabase = await openSqliteDatabase(':memory:');
  await enableDatabaseRecovery(emptyDatabase, new FakeAppLifecycle());
  return readStoredRows(emptyDatabase);
}

beforeEach(async () => {
  mockFiles.clear();
  mockWriteFile.mockClear();
  database = await createTestDatabase();
  appLifecycle = new FakeAppLifecycle();
  await enableDatabaseRecovery(database, appLifecycle);
  await storeIssuedInvoice(database);
  await enterBackground();
});

test('refills an erased database with every row', async () => {
  expect(await readRowsAfterErasure()).toEqual(await readStoredRows(database));
});

test('leaves a database that has data unchanged', async () => {
  await storeIssuedInvoice(database);
  const expectedRows = await readStoredRows(database);

  await enableDatabaseRecovery(database, new FakeAppLifecycle());

  expect(await readStoredRows(database)).toEqual(expectedRows);
});

test('renews the snapshot after a write', async () => {
  await storeIssuedInvoice(database);
  await enterBackground();

  expect((await readRowsAfterErasure()).invoices).toHaveLength(2);
});

test('takes no second snapshot without a write', async () => {
  await enterBackground();

  expect(mockWriteFile).toHaveBeenCalledTimes(1);
});

test('keeps the previous snapshot when saving fails', async () => {
  await storeIssuedInvoice(database);
  failNextFileWrite();
  await enterBackground();

  expect((await readRowsAfterErasure()).invoices).toHaveLength(1);
});

test('retries a failed snapshot when the app next leaves the foreground', async () => {
  await storeIssuedInvoice(database);
  failNextFileWrite();
  await enterBackground();
  await enterBackground();

  expect((await readRowsAfterErasure()).invoices).toHaveLength(2);
});
