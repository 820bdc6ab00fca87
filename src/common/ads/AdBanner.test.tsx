import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { flushPendingWork, pressButton, pressTab } from '../../../test/userActions';

const NO_CONSENT = { canRequestAds: false, hasPrivacyOptions: false };

const queryBanner = () => screen.queryByText('Advertisement');

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function returnToForeground() {
  act(() => services.appLifecycle.emitState('foreground'));
  await flushPendingWork();
}

test.each(['Tools', 'Calculator', 'Invoices', 'Settings'])('is on the %s tab', async (tabName) => {
  await renderApp();

  await pressTab(tabName);

  expect(queryBanner()).toBeVisible();
});

test('is collapsed until an ad has loaded', async () => {
  services.ads.setLoadStatus('pending');

  await renderApp({ services });

  expect(queryBanner()).toBeNull();
});

test('collapses when an ad fails to load', async () => {
  await renderApp({ services });

  act(() => services.ads.setLoadStatus('failed'));

  expect(queryBanner()).toBeNull();
});

test('hides while the keyboard is open', async () => {
  await useKeyboardState.withImplementation((select) => select({ isVisible: true }), renderApp);

  expect(queryBanner()).toBeNull();
});

test('retries a failed load when the app returns to the foreground', async () => {
  services.ads.loadStatus = 'failed';
  await renderApp({ services });
  services.ads.loadStatus = 'loaded';

  await returnToForeground();

  expect(queryBanner()).toBeVisible();
});

test('requests no ad without consent', async () => {
  services.ads.consent = NO_CONSENT;

  await renderApp({ services });

  expect(screen.queryByText('Advertisement', { includeHiddenElements: true })).toBeNull();
});

test('retries an unfinished consent flow when the app returns to the foreground', async () => {
  services.ads.consent = NO_CONSENT;
  await renderApp({ services });
  services.ads.consent = { ...NO_CONSENT, canRequestAds: true };

  await returnToForeground();

  expect(queryBanner()).toBeVisible();
});

describe('privacy choices', () => {
  test('apply as soon as the form closes', async () => {
    await renderApp({ services });
    await pressTab('Settings');
    services.ads.consent = NO_CONSENT;

    await pressButton('Ad privacy choices');

    expect(queryBanner()).toBeNull();
  });

  test('are absent where the consent service offers none', async () => {
    services.ads.consent = { canRequestAds: true, hasPrivacyOptions: false };
    await renderApp({ services });

    await pressTab('Settings');

    expect(screen.queryByRole('button', { name: 'Ad privacy choices' })).toBeNull();
  });

  test('report a form that fails to load', async () => {
    services.ads.showPrivacyOptions = () => Promise.reject(new Error('The form is unavailable'));
    await renderApp({ services });
    await pressTab('Settings');

    await pressButton('Ad privacy choices');

    expect(screen.getByText(/^Couldn’t open this/)).toBeOnTheScreen();
  });
});
