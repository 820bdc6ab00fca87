import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Fractions');
  await enterText('First numerator', '1');
  await enterText('First denominator', '2');
  await enterText('Second numerator', '1');
  await enterText('Second denominator', '3');
});

test('1/2 + 1/3 is 5/6', () => {
  expect(screen.getByRole('math', { name: '5/6' })).toBeVisible();
});

test('1/2 + 1/3 lists three steps', () => {
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});
