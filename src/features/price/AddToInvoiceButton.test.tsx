import { fireEvent, screen } from '@testing-library/react-native';

import { failDatabaseWrites } from '../../../test/fakes/failDatabaseWrites';
import { fillFields } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  flushPendingWork,
  pickOption,
  pressButton,
  pressElement,
  selectOption,
} from '../../../test/userActions';
import { listDraftsInCurrency } from '../../database/invoices/draftLineOperations';

let services;

async function listDraftTotals(currency) {
  const drafts = listDraftsInCurrency(services.database, currency);
  await flushPendingWork();
  return (await drafts).map(({ total }) => total);
}

async function describeItem(description) {
  await pressButton('Add to invoice');
  await enterText('Description', description);
}

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Price & Cost');
  await fillFields({ 'Unit cost': '80', Quantity: '50', Markup: '25', 'Tax rate': '15' });
  await describeItem('Oak stool');
});

test('a new draft totals what the customer pays', async () => {
  await pressButton('Add item');

  expect(await listDraftTotals('USD')).toEqual(['5750.00']);
});

test('adds the line to the chosen draft', async () => {
  await pressButton('Add item');
  await describeItem('Ash stool');
  await selectOption('New invoice');
  await selectOption('No client');
  await pressButton('Add item');

  expect(await listDraftTotals('USD')).toEqual(['11500.00']);
});

test('the next item goes to the same draft by default', async () => {
  await pressButton('Add item');
  await describeItem('Ash stool');
  await pressButton('Add item');

  expect(await listDraftTotals('USD')).toEqual(['11500.00']);
});

test('the next item can start another draft', async () => {
  await pressButton('Add item');
  await describeItem('Ash stool');
  await selectOption('New invoice');
  await pressButton('Add item');

  expect(await listDraftTotals('USD')).toEqual(['5750.00', '5750.00']);
});

test('an item in another currency starts another draft', async () => {
  await pressButton('Add item');
  await pickOption('Currency', 'EUR');
  await describeItem('Ash stool');
  await pressButton('Add item');

  expect(await listDraftTotals('EUR')).toEqual(['5750.00']);
});

test('does not offer a draft in another currency', async () => {
  await pressButton('Add item');
  await pickOption('Currency', 'EUR');
  await pressButton('Add to invoice');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('offers to open the draft', async () => {
  await pressButton('Add item');
  await pressButton('Open');

  expect(screen.getByText('Oak stool')).toBeVisible();
});

test('a double tap adds one line', async () => {
  const button = screen.getByRole('button', { name: 'Add item' });
  fireEvent.press(button);
  await pressElement(button);

  expect(await listDraftTotals('USD')).toEqual(['5750.00']);
});

test('requires a description', async () => {
  await enterText('Description', '  ');
  await pressButton('Add item');

  expect(screen.getByText('Enter a description')).toBeOnTheScreen();
});

test('keeps the description when the sheet is closed', async () => {
  await pressButton('Close');
  await pressButton('Add to invoice');

  expect(screen.getByDisplayValue('Oak stool')).toBeOnTheScreen();
});

test('a failed write can be retried without retyping', async () => {
  const restoreWrites = failDatabaseWrites(services.database);
  await pressButton('Add item');
  restoreWrites();
  await pressButton('Add item');

  expect(await listDraftTotals('USD')).toEqual(['5750.00']);
});
