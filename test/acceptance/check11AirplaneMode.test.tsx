import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { pickOption, pressButton, selectOption } from '../userActions';

beforeEach(async () => {
  const services = createFakeServices();
  services.network.isOffline = true;
  await renderApp({ services });
});

test('Scan shows "Needs internet"', async () => {
  await pressButton('Number to Words');

  await pressButton('Scan');

  expect(screen.getByText('Needs internet')).toBeVisible();
});

test('the unit converter still works', async () => {
  await pressButton('Unit Converter');
  await selectOption('Pressure');
  await pickOption(/^Convert from/, 'Bars');
  await pickOption(/^Convert to/, 'Pounds-force per square inch');

  await pressButton('2');

  expect(screen.getByText('29.0075')).toBeVisible();
});
