import { createTestDatabase } from '../../../test/createTestDatabase';
import { createLine, SAMPLE_TIME } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { failSqlStatements, readStoredRows } from '../../../test/sqliteInspection';
import { readSettings, updateSettings } from '../settings/settingsOperations';
import { deleteInvoice, raiseInvoiceSequence, readInvoice } from './invoiceOperations';
import { issueInvoice } from './issueInvoice';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function issueNewDraft(time = SAMPLE_TIME) {
  const { value } = await issueInvoice(database, await storeDraft(database), time);
  return value;
}

test('100 concurrent issues give 100 consecutive numbers', async () => {
  const invoiceIds = await Promise.all(Array.from({ length: 100 }, () => storeDraft(database)));

  const results = await Promise.all(
    invoiceIds.map((id) => issueInvoice(database, id, SAMPLE_TIME)),
  );

  const expected = invoiceIds.map((_, index) => `INV-2027-${String(10_001 + index).slice(1)}`);
  expect(results.map(({ value }) => value)).toEqual(expected);
});

test('issuing one draft twice at once uses one number', async () => {
  const invoiceId = await storeDraft(database);

  await Promise.all([1, 2].map(() => issueInvoice(database, invoiceId, SAMPLE_TIME)));

  expect(await readSettings(database)).toMatchObject({ nextInvoiceSequence: 2 });
});

test('stores the totals and the words', async () => {
  const { snapshot } = await readInvoice(database, await storeIssuedInvoice(database));

  expect(snapshot).toMatchObject({
    totals: { subtotal: '5080.00', taxAmount: '762.00', total: '5842.00' },
    amountsInWords: [{ text: 'Five thousand eight hundred forty-two dollars' }],
  });
});

test('a later change of settings leaves an issued invoice unchanged', async () => {
  const invoice = await readInvoice(database, await storeIssuedInvoice(database));

  await updateSettings(database, { numberFormat: 'comma', defaultSellerName: 'Other' });

  expect(await readInvoice(database, invoice.id)).toEqual(invoice);
});

test.each([
  ['America/New_York', 'INV-2027-0002'],
  ['Asia/Tokyo', 'INV-2028-0002'],
])('at New Year in %s the sequence continues with %s', async (timeZone, expected) => {
  await issueNewDraft();

  const timestamp = Date.parse('2028-01-01T01:00:00Z');

  expect(await issueNewDraft({ ...SAMPLE_TIME, timestamp, timeZone })).toBe(expected);
});

test('the number of a deleted invoice is not reused', async () => {
  await deleteInvoice(database, await storeIssuedInvoice(database));

  expect(await issueNewDraft()).toBe('INV-2027-0002');
});

test('the sequence grows past 9999', async () => {
  await raiseInvoiceSequence(database, 9999);
  await issueNewDraft();

  expect(await issueNewDraft()).toBe('INV-2027-10000');
});

test('the sequence cannot be lowered', async () => {
  await raiseInvoiceSequence(database, 50);
  await raiseInvoiceSequence(database, 7);

  expect(await issueNewDraft()).toBe('INV-2027-0050');
});

test.each([
  ['noLines', { lines: [] }],
  ['dueDatePassed', { dueDate: '2027-01-07' }],
  ['totalTooLarge', { lines: [createLine('Ship', '10', '100000000000000', '0')] }],
  ['currencyWithdrawn', { currency: 'BGN' }],
])('refuses a draft with the code %s', async (code, changes) => {
  const invoiceId = await storeDraft(database, changes);

  expect(await issueInvoice(database, invoiceId, SAMPLE_TIME)).toEqual({ status: 'error', code });
});

describe('when SQLite fails after the invoice row is written', () => {
  let invoiceId, rowsBeforeFailure, endFailure;

  beforeEach(async () => {
    invoiceId = await storeDraft(database);
    rowsBeforeFailure = await readStoredRows(database);
    endFailure = await failSqlStatements(database, 'update', 'settings');
    await expect(issueInvoice(database, invoiceId, SAMPLE_TIME)).rejects.toBeDefined();
  });

  test('no stored row changes', async () => {
    expect(await readStoredRows(database)).toEqual(rowsBeforeFailure);
  });

  test('a second attempt gets the first number', async () => {
    await endFailure();

    expect(await issueInvoice(database, invoiceId, SAMPLE_TIME)).toMatchObject({
      value: 'INV-2027-0001',
    });
  });
});
