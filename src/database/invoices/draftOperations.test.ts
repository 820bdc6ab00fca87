import { createTestDatabase } from '../../../test/createTestDatabase';
import { createLines, SAMPLE_TIME } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { failSqlStatements, readStoredRows } from '../../../test/sqliteInspection';
import { updateSettings } from '../settings/settingsOperations';
import { addLineToDraft, listDraftsInCurrency } from './draftLineOperations';
import { prepareDraft, updateDraft } from './draftOperations';
import { deleteInvoice, duplicateInvoice, readInvoice } from './invoiceOperations';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function changeDraft(invoiceId, changes) {
  return updateDraft(database, { ...SAMPLE_TIME, invoiceId, edit: () => changes });
}

test('a first draft in rupees is spelled in Indian English', async () => {
  await updateSettings(database, { defaultCurrency: 'INR' });

  expect((await prepareDraft(database, 'id', SAMPLE_TIME)).wordsLanguage).toBe('en-IN');
});

describe('prepareDraft', () => {
  beforeEach(() => storeDraft(database, { wordsLanguage: 'fr' }));

  test('takes the seller from Settings', async () => {
    await updateSettings(database, { defaultSellerName: 'Birch & Co' });

    const { seller } = await prepareDraft(database, 'id', SAMPLE_TIME);

    expect(seller).toEqual({ name: 'Birch & Co', address: '', taxNumber: '' });
  });

  test('takes the seller from the last invoice when Settings names none', async () => {
    expect((await prepareDraft(database, 'id', SAMPLE_TIME)).seller.name).toBe('Cedar Workshop');
  });

  test('takes the words language from the last invoice', async () => {
    expect((await prepareDraft(database, 'id', SAMPLE_TIME)).wordsLanguage).toBe('fr');
  });
});

describe('updateDraft', () => {
  test('refuses to edit an issued invoice', async () => {
    const invoice = await readInvoice(database, await storeIssuedInvoice(database));

    expect(await changeDraft(invoice.id, { lines: [] })).toMatchObject({ code: 'alreadyIssued' });
    expect(await readInvoice(database, invoice.id)).toEqual(invoice);
  });

  test('does not bring back a deleted draft', async () => {
    const invoiceId = await storeDraft(database);
    await deleteInvoice(database, invoiceId);

    expect(await changeDraft(invoiceId, { notes: 'Late' })).toMatchObject({ code: 'notFound' });
  });

  test.each([
    ['accepts 500 lines', 500, { status: 'ok' }],
    ['refuses 501 lines', 501, { code: 'tooManyLines' }],
  ])('%s', async (_name, lineCount, expected) => {
    const result = await changeDraft(await storeDraft(database), { lines: createLines(lineCount) });

    expect(result).toMatchObject(expected);
  });

  test('changes nothing when SQLite fails midway', async () => {
    const draft = await readInvoice(database, await storeDraft(database));
    await failSqlStatements(database, 'delete', 'invoice_lines');

    await expect(
      changeDraft(draft.id, { notes: 'New', lines: createLines(3) }),
    ).rejects.toBeDefined();

    expect(await readInvoice(database, draft.id)).toEqual(draft);
  });
});

test('deleting an invoice deletes its lines', async () => {
  await deleteInvoice(database, await storeDraft(database));

  expect(await readStoredRows(database)).toMatchObject({ invoices: [], invoice_lines: [] });
});

test('a duplicate has no number, today’s date and the same payment term', async () => {
  const invoiceId = await storeIssuedInvoice(database, { dueDate: '2027-01-22' });
  const timestamp = Date.parse('2027-03-01T17:00:00Z');

  const { value } = await duplicateInvoice(database, invoiceId, { ...SAMPLE_TIME, timestamp });

  expect(await readInvoice(database, value)).toMatchObject({
    status: 'draft',
    number: null,
    issueDate: '2027-03-01',
    dueDate: '2027-03-15',
    lines: [{ description: 'Oak stool' }, { description: 'Delivery' }],
  });
});

test('listDraftsInCurrency leaves out issued invoices and other currencies', async () => {
  await storeIssuedInvoice(database);
  await storeDraft(database, { currency: 'EUR' });
  const id = await storeDraft(database);

  expect(await listDraftsInCurrency(database, 'USD')).toMatchObject([{ id }]);
});

test.each([
  ['a new draft', null],
  ['a draft whose prices exclude tax', { pricesIncludeTax: false }],
  ['a draft whose prices include tax', { pricesIncludeTax: true }],
])('addLineToDraft gives the same total in %s', async (_name, changes) => {
  const invoiceId =
    changes && (await storeDraft(database, { ...changes, currency: 'EUR', lines: [] }));
  const line = { description: 'Mug', quantity: '50', unitPrice: '12.34', taxPercent: '15' };

  await addLineToDraft(database, { ...SAMPLE_TIME, invoiceId, currency: 'EUR', line });

  expect(await listDraftsInCurrency(database, 'EUR')).toMatchObject([{ total: '709.55' }]);
});
