import { screen } from '@testing-library/react-native';

import { fillFields, readFields, readValue } from '../../../../test/formActions';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { enterText, pickOption, pressButton, selectOption } from '../../../../test/userActions';

let services;

async function chooseOptions(choices) {
  for (const [rowName, optionName] of Object.entries(choices)) {
    await pressButton(rowName);
    await selectOption(optionName);
  }
}

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Finance');
  await fillFields({ 'Gold price': '70', Cash: '10000' });
});

test.each([
  ['met', '10000'],
  ['not met', '100'],
])('mentions the lunar year when the nisab is %s', async (_name, cash) => {
  await enterText('Cash', cash);

  expect(screen.getByText(/held for one lunar year/)).toBeVisible();
});

test('names the threshold that applied', async () => {
  await enterText('Silver price', '1');

  expect(readValue('Nisab (595 g silver)')).toBe('$595.00');
});

test('shows how far the assets are below the nisab', async () => {
  await enterText('Debts', '5000');

  expect(readValue('Short of nisab')).toBe('$950.00');
});

test('asks for a price when the only one is zero', async () => {
  await enterText('Gold price', '0');

  expect(screen.getByText('Enter today’s price of gold or silver.')).toBeVisible();
});

test.each([
  ['silver is held without its price', 'Silver', '100'],
  ['the debts are unreadable', 'Debts', '12abc34'],
])('shows no figure while %s', async (_name, label, text) => {
  await enterText(label, text);

  expect(screen.queryByLabelText('Zakat due')).toBeNull();
});

test('the PDF itemises the value of a metal', async () => {
  await fillFields({ Gold: '10', 'Gold purity': '18' });
  await pressButton('PDF');

  expect(services.pdfPrinter.jobs[0].html).toMatch(/>Gold(<[^>]+>)+\$525\.00</);
});

test('a price typed on this visit stays when the currency is corrected', async () => {
  await pickOption('Currency', 'EUR');

  expect(readValue('Nisab (85 g gold)')).toBe('€5,950.00');
});

describe('a remembered price', () => {
  beforeEach(async () => {
    services.clock.timestamp = Date.parse('2027-03-01T12:00:00Z');
    await restartApp(services);
    await pressButton('Finance');
  });

  test('fills its field', () => {
    expect(readFields()['Gold price']).toBe('70');
  });

  test('shows the date on which it was entered', () => {
    expect(screen.getByText('Entered on Jan 8, 2027')).toBeVisible();
  });

  test('is not used for another currency', async () => {
    await pickOption('Currency', 'PKR');

    expect(screen.getByLabelText('Gold price')).toHaveDisplayValue('');
  });

  test('is not used for another price unit', async () => {
    await chooseOptions({ 'Price unit': 'Tola' });

    expect(screen.getByLabelText('Gold price')).toHaveDisplayValue('');
  });
});

describe('reopening from history after later choices', () => {
  const texts = {
    'Gold price': '2000',
    'Silver price': '25',
    Cash: '10000',
    Gold: '8',
    'Gold purity': '18',
    Silver: '16',
    'Trade goods': '300',
    Receivables: '200',
    Debts: '150',
  };
  const choices = { 'Nisab based on': 'Gold', 'Weight unit': 'Tola', 'Price unit': 'Troy ounce' };

  beforeEach(async () => {
    await chooseOptions(choices);
    await fillFields(texts);
    await pressButton('Save');
    await chooseOptions({
      'Nisab based on': 'Silver',
      'Weight unit': 'Gram',
      'Price unit': 'Gram',
    });
    await pressButton('Back');
    await pressButton('$375.00, Zakat · Net assets $15,000.00');
  });

  test('restores every field', () => {
    expect(readFields()).toEqual(texts);
  });

  test('restores every option', () => {
    expect(Object.keys(choices).map(readValue)).toEqual(Object.values(choices));
  });
});
