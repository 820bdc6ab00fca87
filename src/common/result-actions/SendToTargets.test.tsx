import { screen } from '@testing-library/react-native';

import { fillFields, readFields, readValue } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressButtons, pressTab } from '../../../test/userActions';

async function sendCalculatorResult(expression, targetName) {
  const { clipboard } = await renderApp();
  await pressTab('Calculator');
  clipboard.text = expression;
  await pressButtons('Paste', 'Use this result', targetName);
}

async function sendOneThird(targetName) {
  await renderApp();
  await pressButton('Fractions');
  await fillFields({
    'First numerator': '1',
    'First denominator': '6',
    'Second numerator': '1',
    'Second denominator': '6',
  });
  await pressButtons('Send to', targetName);
}

const FIELD_TARGETS = [
  ['Number to Words', 'Number'],
  ['Percentage', 'Base value'],
  ['Tax', 'Amount'],
  ['Invoice line', 'Unit price'],
];

describe.each(FIELD_TARGETS)('%s', (targetName, fieldLabel) => {
  test('receives a value with its sign', async () => {
    await sendCalculatorResult('-2501.5/2', targetName);

    expect(readFields()[fieldLabel]).toBe('-1250.75');
  });

  test('says that it rounded a value', async () => {
    await sendCalculatorResult('2/3', targetName);

    expect(screen.getByText('Rounded from 0.66666666666666666667')).toBeOnTheScreen();
  });

  test('refuses a value of 20 integer digits', async () => {
    await sendCalculatorResult('10^19', targetName);

    expect(screen.getByText('Number too large')).toBeOnTheScreen();
  });
});

test('the Unit Converter receives a value', async () => {
  await sendCalculatorResult('2501.5/2', 'Unit Converter');

  expect(readValue('Value')).toBe('1,250.75');
});

test('the Unit Converter says that it rounded a value', async () => {
  await sendCalculatorResult('2/3', 'Unit Converter');

  expect(screen.getByText('Rounded from 0.66666666666666666667')).toBeOnTheScreen();
});

test('the Calculator receives more digits than it displays', async () => {
  await sendOneThird('Calculator');

  await pressButtons('Multiply', '3');

  expect(readValue('Result')).toBe('1');
});

test('a calculator result becomes an invoice line with no typing', async () => {
  await sendCalculatorResult('12*4+5', 'Invoice line');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Item, 1 × $53.00, $53.00' })).toBeVisible();
});

test('Back returns to the first tool with its inputs', async () => {
  await sendOneThird('Percentage');

  await pressButton('Back');

  expect(readFields()).toMatchObject({ 'First denominator': '6', 'Second denominator': '6' });
});

test('Back returns to the Calculator tab with its expression', async () => {
  await sendCalculatorResult('12*4+5', 'Tax');

  await pressButton('Back');

  expect(readValue('Expression')).toBe('12 × 4 + 5');
});

test('a scanned amount reaches the Calculator with no typing', async () => {
  await renderApp();
  await pressButtons('Number to Words', 'Scan', 'Gallery', '1,250.75');

  await pressButtons('Send to', 'Calculator');

  expect(readValue('Expression')).toBe('1,250.75');
});
