import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButtons, pressTab } from '../userActions';

test('sin(30) in degrees shows 0.5 before = is pressed', async () => {
  await renderApp();
  await pressTab('Calculator');
  await pressTab('Scientific');

  await pressButtons('Sine', '3', '0', 'Close parenthesis');

  expect(screen.getByLabelText('Result')).toHaveTextContent('0.5');
});
