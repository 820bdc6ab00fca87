import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pickOption, pressButton } from '../userActions';

test('80 in French is quatre-vingts', async () => {
  await renderApp();
  await pressButton('Number to Words');

  await pickOption('Language', 'Français');
  await enterText('Number', '80');

  expect(screen.getByText('quatre-vingts')).toBeVisible();
});
