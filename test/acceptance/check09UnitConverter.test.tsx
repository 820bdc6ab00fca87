import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pickOption, pressButton, selectOption } from '../userActions';

test('1 bar is 14.5038 psi', async () => {
  await renderApp();
  await pressButton('Unit Converter');
  await selectOption('Pressure');
  await pickOption(/^Convert from/, 'Bars');
  await pickOption(/^Convert to/, 'Pounds-force per square inch');

  await pressButton('1');

  expect(screen.getByText('14.5038')).toBeVisible();
});
