import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../test/renderApp';
import { pressButton } from '../test/userActions';

describe('when the database fails to open once', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ services });
  });

  test('the app says so', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Couldn’t open your data');
  });

  test('the splash screen does not cover the message', () => {
    expect(services.appWindow.isSplashScreenVisible).toBe(false);
  });

  test('Try again opens the app', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Tools' })).toBeVisible();
  });
});

test('a render error shows the recovery screen', async () => {
  const services = createFakeServices();
  services.clock.getTimestamp = () => {
    throw new Error('Render failure');
  };
  // React logs every error that a boundary catches.
  console.error = jest.fn();

  await renderApp({ services });

  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
});

describe('on a device in Arabic', () => {
  let services;

  beforeEach(() => {
    services = createFakeServices();
    services.localization.setDeviceLocale({ languageTags: ['ar-SA'] });
  });

  test('the first launch mirrors the layout', async () => {
    await renderApp({ services });

    expect(services.layoutDirection.direction).toBe('rtl');
  });

  test('a reload that leaves the direction unchanged is not repeated', async () => {
    services.layoutDirection.reloadWithDirection = jest.fn();
    await renderApp({ services });

    await restartApp(services);

    expect(services.layoutDirection.reloadWithDirection).toHaveBeenCalledTimes(1);
  });
});
