import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readFields, readValue } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

const getButton = (name) => screen.getByRole('button', { name });

async function enterQuery(query, options) {
  const services = await renderApp(options);
  await enterText('Calculate or search', query);
  return services;
}

describe('tapping an answer', () => {
  test('opens the Calculator with the expression', async () => {
    await enterQuery('12*4+5');

    await pressButton('53, 12 × 4 + 5');

    expect(readValue('Expression')).toBe('12 × 4 + 5');
  });

  test('opens the Unit Converter with the value and units', async () => {
    await enterQuery('72f to c');

    await pressButton(/^22.22222222 °C, 72 °F/);

    expect(screen.getByText('22.2222')).toBeVisible();
  });

  test('opens Percentage with both numbers', async () => {
    await enterQuery('15% of 80');

    await pressButton('12, What is 15% of 80?');

    expect(readFields()).toEqual({ Percent: '15', 'Base value': '80' });
  });

  test('opens Fractions with both operands', async () => {
    await enterQuery('1/2+1/3');

    await pressButton('5/6, 1/2 + 1/3, ≈ 0.833333333333333');

    expect(readFields()).toMatchObject({ 'First denominator': '2', 'Second denominator': '3' });
  });

  test('opens Number to Words in currency mode', async () => {
    await enterQuery('20.75 eur');

    await pressButton(/^twenty euros and seventy-five cents/);

    expect(screen.getByRole('switch', { name: 'Currency mode' })).toBeChecked();
  });

  test('opens Date & Time with both zones', async () => {
    await enterQuery('3pm London in Karachi');

    await pressButton(/^20:00 Karachi/);

    expect(screen.getByText(/5 h ahead/)).toBeVisible();
  });

  test('opens Roman Numerals from a secondary answer', async () => {
    await enterQuery('1994');

    await pressButton('MCMXCIV, Roman Numerals');

    expect(readFields()).toEqual({ 'Number or numeral': '1994' });
  });

  test('leaves the query in place for Back', async () => {
    await enterQuery('XIV');
    await pressButton('14, XIV');

    await pressButton('Back');

    expect(readFields()).toEqual({ 'Calculate or search': 'XIV' });
  });
});

test('labels each reading of a gallon', async () => {
  await enterQuery('1 gal in l');

  expect(getButton('3.785411784 L, 1 US gal, Gallons (US) → Liters')).toBeVisible();
  expect(getButton('4.54609 L, 1 imp gal, Gallons (imperial) → Liters')).toBeVisible();
});

test('labels each instant of a time that occurs twice', async () => {
  const services = createFakeServices();
  services.clock.timestamp = Date.parse('2027-10-31T12:00:00Z');

  await enterQuery('1:30 London in Karachi', { services });

  expect(getButton(/^05:30 Karachi.*First, UTC\+1$/)).toBeVisible();
  expect(getButton(/^06:30 Karachi.*Second, UTC$/)).toBeVisible();
});

test('says how an ambiguous number was read', async () => {
  await enterQuery('1,234*2');

  expect(screen.getByText('Read as 1234')).toBeVisible();
});

test('names the cause of an error', async () => {
  await enterQuery('5/0');

  expect(screen.getByText('Can’t divide by zero')).toBeVisible();
});

test('copies a result without digit grouping', async () => {
  const { clipboard } = await enterQuery('1250*3');

  await pressButton('Copy');

  expect(clipboard.text).toBe('3750');
});

test.each([
  ['a sub-tab', 'EMI', 'Loan, Finance', 'Loan'],
  ['the Invoices tab', 'bill', 'Invoices', 'Invoices'],
])('opens %s from a keyword', async (_name, query, rowName, tabName) => {
  await enterQuery(query);

  await pressButton(rowName);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

test('answers an example offered for a query without a match', async () => {
  await enterQuery('qqq');

  await pressButton('15% of 80, Percentage');

  expect(getButton('12, What is 15% of 80?')).toBeVisible();
});

test('shows the tools again when the query is cleared', async () => {
  await enterQuery('12*4');

  await pressButton('Clear search');

  expect(getButton('Engineering')).toBeVisible();
});
