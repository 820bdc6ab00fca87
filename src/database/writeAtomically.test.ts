import { createTestDatabase } from '../../test/createTestDatabase';
import { PreferenceModel } from './preferences/PreferenceModel';
import { readPreferences } from './preferences/preferenceOperations';
import { findSettingsRecord, readSettings, updateSettings } from './settings/settingsOperations';
import { writeAtomically } from './writeAtomically';

/** The repeated primary key makes SQLite reject the last statement of the transaction. */
async function createDatabaseAfterFailedWrite() {
  const database = await createTestDatabase();
  const write = writeAtomically(database, async (batch) => {
    batch.update(await findSettingsRecord(database), { nextInvoiceSequence: 99 });
    batch.create(PreferenceModel, { id: 'repeated', json: '1' });
    batch.create(PreferenceModel, { id: 'repeated', json: '2' });
  });
  await expect(write).rejects.toBeDefined();
  return database;
}

test('a failed write creates no record', async () => {
  const database = await createDatabaseAfterFailedWrite();

  expect(await readPreferences(database)).toEqual(new Map());
});

test('a read after a failed write returns the stored value', async () => {
  const database = await createDatabaseAfterFailedWrite();

  expect(await readSettings(database)).toMatchObject({ nextInvoiceSequence: 1 });
});

test('a later write does not store the values of a failed one', async () => {
  const database = await createDatabaseAfterFailedWrite();

  await updateSettings(database, { theme: 'dark' });

  const rows = await database.get('settings').query().unsafeFetchRaw();
  expect(rows).toMatchObject([{ theme: 'dark', next_invoice_sequence: 1 }]);
});

test('refuses a row that Android could not read back', async () => {
  const database = await createTestDatabase();

  const write = updateSettings(database, { defaultSellerAddress: 'a'.repeat(2_100_000) });

  await expect(write).rejects.toThrow('in table "settings" exceeds');
  expect(await readSettings(database)).toMatchObject({ defaultSellerAddress: '' });
});
