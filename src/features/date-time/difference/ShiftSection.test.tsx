import { screen } from '@testing-library/react-native';

import { openDateTime } from '../../../../test/dateTimeActions';
import { enterText, pressButton, pressTab, selectOption } from '../../../../test/userActions';

beforeEach(async () => {
  await openDateTime('Difference');
  await pressTab('Add or subtract');
});

test('adds business days to today', async () => {
  await pressButton('Unit');
  await selectOption('Business days');

  await enterText('Amount', '6');

  expect(screen.getByText('January 18, 2027')).toBeVisible();
});

test('states the range for a date outside it', async () => {
  await enterText('Amount', '9999999');

  expect(screen.getByText('The date must fall in the years 1583 to 9999')).toBeVisible();
});

test('reopens a saved subtraction from the history', async () => {
  await selectOption('Subtract');
  await enterText('Amount', '10');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/Jan 8, 2027 − 10 days/);

  expect(screen.getByText('December 29, 2026')).toBeVisible();
});
