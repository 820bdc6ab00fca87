import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Roman Numerals');
});

test('shows the breakdown of a numeral', async () => {
  await enterText('Number or numeral', 'mcmxciv');

  expect(screen.getByText('M + CM + XC + IV')).toBeVisible();
});

test('shows the value of a part', async () => {
  await enterText('Number or numeral', '1994');

  expect(screen.getByLabelText('CM = 900')).toBeVisible();
});

test('states the range for a number outside it', async () => {
  await enterText('Number or numeral', '4000');

  expect(screen.getByText('Enter a whole number from 1 to 3999')).toBeVisible();
});
