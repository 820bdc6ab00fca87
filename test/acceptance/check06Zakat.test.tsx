import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Finance');
  await enterText('Cash', '10,000');
  await enterText('Gold price', '70');
});

test('gold at 70 a gram gives a nisab of 5,950', () => {
  expect(screen.getByLabelText('Nisab (85 g gold)')).toHaveAccessibilityValue({
    text: '$5,950.00',
  });
});

test('cash of 10,000 gives a zakat of 250', () => {
  expect(screen.getByLabelText('Zakat due')).toHaveTextContent('$250.00');
});
