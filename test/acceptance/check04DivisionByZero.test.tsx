import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButtons, pressTab } from '../userActions';

beforeEach(async () => {
  await renderApp();
  await pressTab('Calculator');
  await pressButtons('5', 'Divide', '0');
});

test('5÷0 shows Error', () => {
  expect(screen.getByLabelText('Result')).toHaveTextContent('Error');
});

test('the calculator still responds after the error', async () => {
  await pressButtons('Backspace', '2');

  expect(screen.getByLabelText('Result')).toHaveTextContent('2.5');
});
