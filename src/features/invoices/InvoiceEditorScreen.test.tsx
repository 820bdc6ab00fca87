import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { failDatabaseWrites } from '../../../test/fakes/failDatabaseWrites';
import { addItem, openInvoices } from '../../../test/invoiceActions';
import { createIssuedInvoice, createLines } from '../../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../../test/storeSampleInvoices';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pickOption,
  pressButton,
  pressTab,
  runAccessibilityAction,
  selectOption,
  toggleSwitch,
} from '../../../test/userActions';
import { createInvoiceRecords } from '../../database/invoices/writeInvoiceRecords';
import { writeAtomically } from '../../database/writeAtomically';

const getButton = (name) => screen.getByRole('button', { name });

async function openNewDraft(storeRecords) {
  const services = await openInvoices(storeRecords);
  await pressButton('Add invoice');
  return services;
}

async function openStoredInvoice(storeInvoice, changes) {
  const services = await openInvoices((database) => storeInvoice(database, changes));
  await pressButton(/^Harbour Café/);
  return services;
}

describe('a new draft', () => {
  test('is not kept when it is untouched', async () => {
    await openNewDraft();
    await addItem({});

    await pressButton('Back');

    expect(screen.getByText('Create your first invoice.')).toBeVisible();
  });

  test('keeps a half-typed line when the app is closed', async () => {
    const services = await openNewDraft();
    await pressButton('Add item');
    await enterText('Unit price', '12,5');

    await restartApp(services);
    await pressTab('Invoices');

    expect(getButton('No client, Edited 09:41, $12.50')).toBeVisible();
  });

  test('announces the total of a line once typing pauses', async () => {
    await openNewDraft();
    await pressButton('Add item');
    await enterText('Quantity', '3');
    await enterText('Unit price', '7');

    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Total, $21.00');
  });

  test('leaves the typed text on screen when the write fails', async () => {
    const { database } = await openNewDraft();
    failDatabaseWrites(database);
    await pressButton('To');
    await enterText('Client name', 'Atlas');

    await pressButton('Done');

    expect(screen.getByDisplayValue('Atlas')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  test.each(['Issue', 'Export PDF'])('says that %s needs an item', async (buttonName) => {
    await openNewDraft();

    await pressButton(buttonName);

    expect(screen.getByText('Add at least one item first.')).toBeOnTheScreen();
  });

  test('takes a suggested client’s address', async () => {
    await openNewDraft(storeIssuedInvoice);
    await pressButton('To');
    await enterText('Client name', 'cafe');

    await pressButton('Harbour Café');

    expect(screen.getByDisplayValue('4 Quay Street')).toBeOnTheScreen();
  });

  test.each([
    ['with its price in the same currency', 'USD', 'Oak stool, 1 × $100.00 · 15% tax, $115.00'],
    ['without its price in another currency', 'JPY', 'Oak stool, 1 × $0.00 · 15% tax, $0.00'],
  ])('takes a suggested item %s', async (_name, currency, expected) => {
    await openNewDraft((database) => storeIssuedInvoice(database, { currency }));
    await pressButton('Add item');

    await pressButton('Oak stool');
    await pressButton('Done');

    expect(getButton(expected)).toBeVisible();
  });

  test('takes a value sent from another tool as a unit price', async () => {
    await renderApp();
    await pressButton('Roman Numerals');
    await enterText('Number or numeral', 'XIV');
    await pressButton('Send to');
    await pressButton('Invoice line');

    await pressButton('Done');

    expect(getButton('Item, 1 × $14.00, $14.00')).toBeVisible();
  });
});

describe('a stored draft', () => {
  let services;

  beforeEach(async () => {
    services = await openStoredInvoice(storeDraft);
  });

  test('moves a line from its form', async () => {
    await pressButton(/^Oak stool/);

    await pressButton('Move down');

    expect(screen.getByRole('heading', { name: 'Item 2 of 2' })).toBeOnTheScreen();
  });

  test('puts a deleted line back at its index on Undo', async () => {
    await runAccessibilityAction(getButton(/^Oak stool/), 'Delete');

    await pressButton('Undo');
    await pressButton(/^Oak stool/);

    expect(screen.getByRole('heading', { name: 'Item 1 of 2' })).toBeOnTheScreen();
  });

  test('drops a new line whose text was erased again', async () => {
    await pressButton('Add item');
    await enterText('Description', 'x');
    await enterText('Description', '');

    await pressButton('Close');

    expect(screen.getAllByRole('button', { name: /×/ })).toHaveLength(2);
  });

  test.each([
    ['Quantity', '0', 'Enter more than 0'],
    ['Discount', '101', 'Can’t be more than 100%'],
    ['Unit price', '12abc34', 'Remove the letters or symbols'],
  ])('refuses the %s "%s"', async (label, text, message) => {
    await pressButton(/^Oak stool/);
    await pressButton('Add discount');

    await enterText(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  test('spells the total in the chosen language', async () => {
    await pickOption('Words language', 'Français');

    expect(screen.getByText(/^Cinq mille huit cent quarante-deux dollars/)).toBeVisible();
  });

  test('takes the tax out of prices that include it', async () => {
    await pressButton('More options');

    await toggleSwitch('Prices include tax');

    expect(screen.getByText('Subtotal $4,417.40 · Tax $662.60')).toBeVisible();
  });

  test('takes a due date from the calendar', async () => {
    await pressButton('More options');
    await pressButton('Due date');
    await pressButton('Choose a date');

    await enterText('Due date', '2027-03-31');
    await pressButton('Done');

    expect(getButton('Due date')).toHaveAccessibilityValue({ text: 'Mar 31, 2027' });
  });

  test('prints the chosen due date', async () => {
    await pressButton('More options');
    await pressButton('Due date');
    await selectOption('In 30 days');

    await pressButton('Export PDF');

    expect(services.pdfPrinter.jobs[0].html).toContain('February 7, 2027');
  });
});

test('a draft with 500 lines refuses another', async () => {
  await openStoredInvoice(storeDraft, { lines: createLines(500) });

  await pressButton('Add item');

  expect(screen.getByText(/^An invoice holds up to 500 items/)).toBeOnTheScreen();
});

describe('an issued invoice', () => {
  test('has no control that edits it', async () => {
    await openStoredInvoice(storeIssuedInvoice);

    const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(buttonNames).toEqual(['Back', 'More actions', 'Export PDF']);
  });

  test('opens its duplicate as a draft', async () => {
    await openStoredInvoice(storeIssuedInvoice);
    await pressButton('More actions');

    await pressButton('Duplicate');

    expect(getButton(/^Oak stool/)).toBeVisible();
  });

  test('shows its stored words after its currency is withdrawn', async () => {
    const invoice = { ...createIssuedInvoice(), currency: 'DEM' };

    await openStoredInvoice((database) =>
      writeAtomically(database, (batch) => createInvoiceRecords(batch, invoice)),
    );

    expect(screen.getByText('Five thousand eight hundred forty-two dollars')).toBeVisible();
  });
});
