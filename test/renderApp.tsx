import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { initializeSettings } from '../src/database/settings/settingsOperations';
import { createDefaultSettings } from '../src/domain/settings/createDefaultSettings';
import { createFakeServices } from './fakes/createFakeServices';
import { flushPendingWork } from './userActions';

/** Renders the whole app on fake services and returns them. `settings` override the defaults. */
export async function renderApp({ services = createFakeServices(), settings = {} } = {}) {
  jest.useFakeTimers();
  const defaultSettings = createDefaultSettings(services.localization.getDeviceLocale());
  void initializeSettings(services.database, { ...defaultSettings, ...settings });
  render(<App services={services} />);
  await flushPendingWork();
  return services;
}

/** Closes the app and launches it again on the same database. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}
