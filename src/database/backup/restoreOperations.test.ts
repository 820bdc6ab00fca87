import { createTestDatabase } from '../../../test/createTestDatabase';
import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { createParty, SAMPLE_TIME } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { failSqlStatements, readStoredRows } from '../../../test/sqliteInspection';
import { serializeBackup } from '../../domain/backup/Backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';
import { addHistoryEntry } from '../history/historyOperations';
import { raiseInvoiceSequence } from '../invoices/invoiceOperations';
import { issueInvoice } from '../invoices/issueInvoice';
import { readPreferences, writePreference } from '../preferences/preferenceOperations';
import { addReminder, updateNotificationIds } from '../reminders/reminderOperations';
import { readSettings, updateSettings } from '../settings/settingsOperations';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreOperations';

let source, target, draftId;

beforeEach(async () => {
  [source, target] = [await createTestDatabase(), await createTestDatabase()];
  await updateSettings(source, {
    defaultSellerName: 'Cedar',
    defaultSellerTaxNumber: '123',
    theme: 'dark',
  });
  await writePreference(source, 'units.favorites', ['bar']);
  await addHistoryEntry(source, {
    tool: 'roman',
    inputs: { text: '14' },
    result: 'XIV',
    createdAt: 5,
    searchText: 'xiv',
  });
  await addReminder(source, {
    id: 'call',
    title: 'Call',
    scheduledAt: 9,
    zone: 'UTC+5:30',
    createdAt: 1,
  });
  await storeIssuedInvoice(source, {
    client: createParty('مقهى "الميناء" 🌊', 'a\nb'),
    secondWordsLanguage: 'ar',
  });
  draftId = await storeDraft(source, { dueDate: '2027-02-07', pricesIncludeTax: true });
});

async function transferBackup() {
  const { value } = parseBackup(serializeBackup(await readBackup(source)));
  return restoreBackup(target, value, createDefaultSettings(US_DEVICE_LOCALE));
}

test('restoring into an empty database gives identical records', async () => {
  await transferBackup();

  expect(await readStoredRows(target)).toEqual(await readStoredRows(source));
});

test('restoring the same file again adds nothing', async () => {
  await transferBackup();

  expect(await transferBackup()).toEqual({
    newInvoices: [],
    conflictingNumbers: [],
    newHistory: [],
    newReminders: [],
    newPreferences: [],
    settings: { changes: {}, changedGroups: [] },
    raisedSequence: null,
  });
});

test('a restore that fails at its last statement changes nothing', async () => {
  const rowsBeforeFailure = await readStoredRows(target);
  await failSqlStatements(target, 'insert', 'preferences');

  await expect(transferBackup()).rejects.toBeDefined();

  expect(await readStoredRows(target)).toEqual(rowsBeforeFailure);
});

test('the file holds no state of this installation', async () => {
  await updateNotificationIds(source, new Map([['call', 'local-state']]));
  await writePreference(source, 'app.isDirectionReloadPending', 'local-state');

  expect(serializeBackup(await readBackup(source))).not.toContain('local-state');
});

test('the sequence is never lowered', async () => {
  await raiseInvoiceSequence(target, 40);

  await transferBackup();

  expect(await readSettings(target)).toMatchObject({ nextInvoiceSequence: 40 });
});

describe('when another invoice has the same number', () => {
  beforeEach(() => storeIssuedInvoice(target, { client: createParty('Local') }));

  test('the number is named', async () => {
    expect(await transferBackup()).toMatchObject({ conflictingNumbers: ['INV-2027-0001'] });
  });

  test('the stored invoice stays the only one with that number', async () => {
    await transferBackup();

    const { invoices } = await readBackup(target);
    expect(invoices.filter(({ number }) => number !== null)).toMatchObject([
      { client: { name: 'Local' } },
    ]);
  });
});

describe('when a restored draft has since been issued elsewhere', () => {
  beforeEach(async () => {
    await transferBackup();
    await issueInvoice(source, draftId, SAMPLE_TIME);
    await transferBackup();
  });

  test('the issued invoice is added beside the draft', async () => {
    const { invoices } = await readBackup(target);

    expect(invoices.map(({ number }) => number).sort()).toEqual([
      'INV-2027-0001',
      'INV-2027-0002',
      null,
    ]);
  });

  test('a further restore recognises it', async () => {
    expect(await transferBackup()).toMatchObject({ newInvoices: [], conflictingNumbers: [] });
  });
});

test.each([
  ['a setting that the user has changed', {}, { theme: 'light' }],
  [
    'all seller details once one is set',
    {},
    { defaultSellerName: 'Birch', defaultSellerTaxNumber: '' },
  ],
  ['the language when the backup’s needs a restart', { uiLanguage: 'ar' }, { uiLanguage: 'en' }],
  [
    'the currency when the backup’s is withdrawn',
    { defaultCurrency: 'BGN' },
    { defaultCurrency: 'USD' },
  ],
])('keeps %s', async (_name, sourceSettings, targetSettings) => {
  await updateSettings(source, sourceSettings);
  await updateSettings(target, targetSettings);

  await transferBackup();

  expect(await readSettings(target)).toMatchObject(targetSettings);
});

test('keeps a preference that the user has set', async () => {
  await writePreference(target, 'units.favorites', ['meter']);

  await transferBackup();

  expect((await readPreferences(target)).get('units.favorites')).toEqual(['meter']);
});
