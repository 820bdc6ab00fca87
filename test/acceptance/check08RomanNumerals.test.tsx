import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Roman Numerals');
});

test('1994 is MCMXCIV', async () => {
  await enterText('Number or numeral', '1994');

  expect(screen.getByText('MCMXCIV')).toBeVisible();
});

test('IIII is rejected', async () => {
  await enterText('Number or numeral', 'IIII');

  expect(screen.getByText('Not a valid numeral')).toBeVisible();
});
