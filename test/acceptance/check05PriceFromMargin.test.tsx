import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pressButton, pressTab } from '../userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Price & Cost');
  await pressTab('Target margin');
  await enterText('Unit cost', '80');
  await enterText('Target margin', '20');
});

test('a cost of 80 at a 20% margin sells for 100.00', () => {
  expect(screen.getByLabelText('Selling price per unit, before tax')).toHaveTextContent('$100.00');
});

test('a cost of 80 at a 20% margin earns 20.00', () => {
  expect(screen.getByLabelText('Profit')).toHaveAccessibilityValue({ text: '$20.00' });
});
