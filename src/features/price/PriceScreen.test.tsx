import { screen } from '@testing-library/react-native';

import { fillFields, readFields, readValue } from '../../../test/formActions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { enterText, pickOption, pressButton, pressTab } from '../../../test/userActions';

const BATCH = { 'Unit cost': '76', 'Extra costs': '200', Quantity: '50', 'Tax rate': '15' };

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Price & Cost');
});

test('says what is missing before there is a result', () => {
  expect(screen.getByText('Enter a cost and a markup.')).toBeVisible();
});

test('shows what the customer pays for the whole batch', async () => {
  await fillFields({ ...BATCH, Markup: '25' });

  expect(readValue('Customer pays')).toBe('$5,750.00');
});

test('labels a negative profit as a loss', async () => {
  await fillFields({ 'Unit cost': '80', Markup: '-10' });

  expect(readValue('Loss')).toBe('−$8.00');
});

test.each([
  ['Target margin', '100', 'Margin must be below 100%'],
  ['Quantity', '0', 'Quantity must be at least 1'],
])('rejects a %s of %s', async (label, text, message) => {
  await pressTab('Target margin');
  await enterText(label, text);

  expect(screen.getByText(message)).toBeVisible();
});

test('gives no result while an optional field is unreadable', async () => {
  await fillFields({ 'Unit cost': '80', Markup: '25', 'Extra costs': '1.2.3' });

  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('shows the formula with the entered values', async () => {
  await fillFields({ ...BATCH, Markup: '25' });
  await pressButton('Steps');

  expect(screen.getByText('80 × (1 + 25%) = 100.00')).toBeVisible();
});

test('Reset keeps only the tax rate', async () => {
  await fillFields({ ...BATCH, Markup: '25' });
  await pressButton('Reset');

  expect(Object.values(readFields()).filter(Boolean)).toEqual(['15']);
});

test('remembers the tax rate across launches', async () => {
  await enterText('Tax rate', '7,5');
  await restartApp(services);
  await pressButton('Price & Cost');

  expect(readFields()['Tax rate']).toBe('7.5');
});

test('remembers the currency across launches', async () => {
  await pickOption('Currency', 'JPY');
  await restartApp(services);
  await pressButton('Price & Cost');

  expect(readValue('Currency')).toBe('JPY');
});

test.each([
  ['Markup', 'Target margin', '$96.00 per unit, Cost $80.00 · 20% markup'],
  ['Target margin', 'Markup', '$100.00 per unit, Cost $80.00 · 20% margin'],
])('%s mode reopens from history over later choices', async (mode, laterMode, rowName) => {
  const texts = { ...BATCH, [mode]: '20' };
  await pressTab(mode);
  await fillFields(texts);
  await pressButton('Save');
  await pressTab(laterMode);
  await enterText('Tax rate', '5');
  await pressButton('Back');

  await pressButton(rowName);

  expect(readFields()).toEqual(texts);
});
