import { screen } from '@testing-library/react-native';

import { speakIntoMic } from '../../../test/micActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp();
  services.network.isOffline = true;
  await pressButton('Number to Words');
  await pressButton('Scan');
});

test('Try again opens the scan sheet once the connection is back', async () => {
  services.network.isOffline = false;

  await pressButton('Try again');

  expect(screen.getByText('Scan a number')).toBeOnTheScreen();
});

test('typing removes the offline notice', async () => {
  await enterText('Number', '7');

  expect(screen.queryByText('Needs internet')).toBeNull();
});

test('Scan and Mic show one offline notice between them', async () => {
  await speakIntoMic();

  expect(screen.getAllByText('Needs internet')).toHaveLength(1);
});
