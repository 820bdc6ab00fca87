import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';

async function changeLoadStatusWhileTyping(initialStatus, nextStatus) {
  const services = createFakeServices();
  services.ads.setLoadStatus(initialStatus);
  await renderApp({ services });
  await pressTab('Calculator');
  await pressButton('7');
  act(() => services.ads.setLoadStatus(nextStatus));
}

test('the banner does not appear while the calculator has an expression', async () => {
  await changeLoadStatusWhileTyping('pending', 'loaded');

  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('the banner does not collapse while the calculator has an expression', async () => {
  await changeLoadStatusWhileTyping('loaded', 'failed');

  expect(screen.getByText('Advertisement')).toBeVisible();
});

test.each([
  ['once the expression is cleared', () => pressButton('All clear')],
  ['on another tab', () => pressTab('Tools')],
])('the banner appears %s', async (_name, releaseLock) => {
  await changeLoadStatusWhileTyping('pending', 'loaded');

  await releaseLock();

  expect(screen.getByText('Advertisement')).toBeVisible();
});
