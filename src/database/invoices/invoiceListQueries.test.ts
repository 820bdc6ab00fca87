import { createTestDatabase } from '../../../test/createTestDatabase';
import { createParty, SAMPLE_TIME } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { listInvoices, listMonthTotals, NO_FILTER } from './invoiceListQueries';

let database;

beforeAll(async () => {
  const getTime = (date) => ({ ...SAMPLE_TIME, timestamp: Date.parse(`${date}T17:00:00Z`) });
  database = await createTestDatabase();
  await storeIssuedInvoice(database, { client: createParty('Ромашка') }, getTime('2026-12-31'));
  await storeIssuedInvoice(database, { client: createParty('Café') }, getTime('2027-01-01'));
  await storeIssuedInvoice(database, { client: createParty("O'Neil") }, getTime('2027-01-02'));
  await storeIssuedInvoice(
    database,
    { client: createParty('100%'), currency: 'JPY' },
    getTime('2027-01-03'),
  );
  await storeDraft(database, { client: createParty('Bakery') }, getTime('2027-01-04'));
});

test.each([
  ['newest first, up to the limit', {}, ['Bakery', '100%', "O'Neil"]],
  ['that are drafts', { status: 'draft' }, ['Bakery']],
  ['that are issued', { status: 'issued' }, ['100%', "O'Neil", 'Café']],
  ['by a name typed without its accent', { searchText: 'cafe' }, ['Café']],
  ['by upper-case Cyrillic', { searchText: 'РОМ' }, ['Ромашка']],
  ['by a name with an apostrophe', { searchText: "o'n" }, ["O'Neil"]],
  ['by a literal percent sign', { searchText: '%' }, ['100%']],
  ['by a lower-case number', { searchText: 'inv-2027-0002' }, ['Café']],
  ['by a number in Arabic digits', { searchText: '٠٠٠٣' }, ["O'Neil"]],
  ['by name and number together', { searchText: '2027 caf' }, ['Café']],
])('lists invoices %s', async (_name, filter, expected) => {
  const invoices = await listInvoices(database, { ...NO_FILTER, ...filter }, 3);

  expect(invoices.map(({ clientName }) => clientName)).toEqual(expected);
});

test('sums the issued invoices of a month for each currency', async () => {
  expect(await listMonthTotals(database, NO_FILTER, '2027-01')).toEqual([
    { month: '2027-01', currency: 'JPY', total: '5842' },
    { month: '2027-01', currency: 'USD', total: '11684.00' },
  ]);
});

test('sums only the invoices that match the search', async () => {
  const monthTotals = await listMonthTotals(
    database,
    { ...NO_FILTER, searchText: 'ром' },
    '2026-12',
  );

  expect(monthTotals).toEqual([{ month: '2026-12', currency: 'USD', total: '5842.00' }]);
});
