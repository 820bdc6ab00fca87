import { screen } from '@testing-library/react-native';

import { openInvoices } from '../../../test/invoiceActions';
import { createParty } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

const listClientNames = () =>
  screen.queryAllByText(/^(Atlas|Harbour Café|North Bakery)$/).map(({ props }) => props.children);

beforeEach(() =>
  openInvoices(async (database) => {
    await storeIssuedInvoice(database);
    await storeIssuedInvoice(database, { client: createParty('Atlas'), currency: 'EUR' });
    await storeDraft(database, { client: createParty('North Bakery') });
  }),
);

test('a month shows one issued sum for each currency', () => {
  expect(screen.getByText('€5,842.00 · $5,842.00 issued')).toBeVisible();
});

test('the Draft filter hides issued invoices', async () => {
  await pressTab('Draft');

  expect(listClientNames()).toEqual(['North Bakery']);
});

test('search finds an invoice by its number', async () => {
  await enterText('Client or number', '0002');

  expect(listClientNames()).toEqual(['Atlas']);
});

test('a search without matches offers to show every invoice', async () => {
  await enterText('Client or number', 'zebra');

  await pressButton('Show all invoices');

  expect(listClientNames()).toHaveLength(3);
});

test('a deleted invoice leaves the list after confirmation', async () => {
  await pressButton(/^Atlas/);
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(listClientNames()).toEqual(['Harbour Café', 'North Bakery']);
});
