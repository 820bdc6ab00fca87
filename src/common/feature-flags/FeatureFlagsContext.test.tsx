import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function renderWithOverrides(overrides) {
  const services = createFakeServices();
  services.featureFlagSource.overrides = overrides;
  return renderApp({ services });
}

const listRecognitionButtons = () =>
  ['Scan', 'Mic'].filter((name) => screen.queryByRole('button', { name }));

test('starts with the bundled flags while the backend has not replied', async () => {
  await renderWithOverrides(new Promise(() => undefined));

  await pressButton('Number to Words');

  expect(listRecognitionButtons()).toEqual(['Scan', 'Mic']);
});

test.each([
  ['ocr_enabled', ['Mic']],
  ['voice_enabled', ['Scan']],
])('removes only the control of %s when it is off', async (flag, expected) => {
  await renderWithOverrides({ [flag]: false });

  await pressButton('Number to Words');

  expect(listRecognitionButtons()).toEqual(expected);
});

test('removes the banner when ads_enabled is off', async () => {
  await renderWithOverrides({ ads_enabled: false });

  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('applies the cached flags from the first render when the backend is unreachable', async () => {
  const { database } = await renderWithOverrides({ ads_enabled: false });
  const services = createFakeServices(database);

  await restartApp(services);

  expect(services.ads.consentRequestCount).toBe(0);
});

test('prefers the reply to the cached flags', async () => {
  const services = await renderWithOverrides({ ads_enabled: false });
  services.featureFlagSource.overrides = { ads_enabled: true };

  await restartApp(services);

  expect(screen.getByText('Advertisement')).toBeVisible();
});
