import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, pressButton, toggleSwitch } from '../userActions';

test('a fresh install spells 1234.56 US dollars in English', async () => {
  await renderApp();
  await pressButton('Number to Words');

  await toggleSwitch('Currency mode');
  await enterText('Number', '1234.56');

  expect(
    screen.getByText('one thousand two hundred thirty-four dollars and fifty-six cents'),
  ).toBeVisible();
});
