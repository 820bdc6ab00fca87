import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  pickOption,
  pressButton,
  pressTab,
  selectOption,
} from '../../../test/userActions';

const MODES = [
  {
    mode: 'Percent of',
    texts: { Percent: '15', 'Base value': '80' },
    formula: '80 × 15 ÷ 100 = 12',
    historyRow: '12, What is 15% of 80?',
  },
  {
    mode: 'What percent',
    texts: { Part: '20', 'Base value': '60' },
    formula: '20 ÷ 60 × 100 ≈ 33.33333333%',
    historyRow: '33.33333333%, What percent is 20 of 60?',
  },
  {
    mode: 'Change',
    texts: { 'Base value': '-50', 'New value': '25' },
    formula: '(25 − (−50)) ÷ (−50) × 100 = −150%',
    historyRow: '−150%, What is the change from −50 to 25?',
  },
  {
    mode: 'Discount',
    texts: { 'Original price': '59.99', Percent: '25' },
    formula: '59.99 − 15.00 = 44.99',
    historyRow: '$44.99, What is $59.99 with 25% off?',
  },
  {
    mode: 'Add or subtract',
    texts: { 'Base value': '1250', Percent: '18' },
    formula: '1,250 + 225 = 1,475',
    historyRow: '1,475, What is 1,250 plus 18%?',
  },
];

async function enterQuestion(mode, texts, settings) {
  const services = await renderApp({ settings });
  await pressButton('Percentage');
  await selectOption(mode);
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
  return services;
}

async function reopenFromHistory(rowName) {
  await pressButton('Save');
  await pressButton('Back');
  await pressButton(rowName);
}

test.each(MODES)('$mode shows its formula', async ({ mode, texts, formula }) => {
  await enterQuestion(mode, texts);

  expect(screen.getByText(formula)).toBeVisible();
});

test.each(MODES)('$mode reopens from history', async ({ mode, texts, formula, historyRow }) => {
  await enterQuestion(mode, texts);

  await reopenFromHistory(historyRow);

  expect(screen.getByText(formula)).toBeVisible();
});

test('a subtraction reopens from history', async () => {
  await enterQuestion('Add or subtract', { 'Base value': '80', Percent: '15' });
  await pressTab('Minus');

  await reopenFromHistory('68, What is 80 minus 15%?');

  expect(screen.getByText('80 − 12 = 68')).toBeVisible();
});

test('a change from 0 is undefined', async () => {
  await enterQuestion('Change', { 'Base value': '0', 'New value': '5' });

  expect(screen.getByText('Undefined')).toBeVisible();
});

test('a rise from a negative base is an increase', async () => {
  await enterQuestion('Change', { 'Base value': '-50', 'New value': '25' });

  expect(screen.getByLabelText('Increase')).toHaveAccessibilityValue({ text: '75' });
});

test('shows by how much more than 100 percent exceeds the base', async () => {
  await enterQuestion('Percent of', { Percent: '150', 'Base value': '80' });

  expect(screen.getByLabelText('Above the base')).toHaveAccessibilityValue({ text: '40' });
});

test('explains a discount above 100 percent', async () => {
  await enterQuestion('Discount', { 'Original price': '10', Percent: '120' });

  expect(screen.getByText('A discount can’t be more than 100%')).toBeVisible();
});

test('remembers the currency of a discount', async () => {
  const services = await enterQuestion('Discount', {});
  await pickOption('Currency', 'JPY');

  await restartApp(services);
  await pressButton('Percentage');
  await selectOption('Discount');

  expect(screen.getByRole('button', { name: 'Currency' })).toHaveAccessibilityValue({
    text: 'JPY',
  });
});

test('copies the result in the number format', async () => {
  const texts = { Percent: '12,5', 'Base value': '10.001,00' };
  const services = await enterQuestion('Percent of', texts, { numberFormat: 'comma' });

  await pressButton('Copy');

  expect(services.clipboard.text).toBe('1250,125');
});

test('takes a value from another tool as the base', async () => {
  await renderApp();
  await pressButton('Roman Numerals');
  await enterText('Number or numeral', 'LXXX');

  await pressButton('Send to');
  await pressButton('Percentage');

  expect(screen.getByLabelText('Base value')).toHaveDisplayValue('80');
});

test('opens the mode chosen in the search', async () => {
  await renderApp();
  await enterText('Calculate or search', 'discount');

  await pressButton('Discount, Percentage');

  expect(screen.getByRole('radio', { name: 'Discount' })).toBeChecked();
});
