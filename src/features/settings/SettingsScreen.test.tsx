import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  pickOption,
  pressButton,
  pressTab,
  selectOption,
} from '../../../test/userActions';

const getRow = (name) => screen.getByRole('button', { name });

async function openSettings(deviceLocale = {}) {
  const services = createFakeServices();
  services.localization.setDeviceLocale(deviceLocale);
  await renderApp({ services });
  await pressTab('Settings');
  return services;
}

test.each([
  ['the device currency', { currencyCode: 'PKR' }, 'Default currency', 'PKR'],
  ['USD when the device has no currency', { currencyCode: null }, 'Default currency', 'USD'],
  ['the device decimal comma', { decimalMark: ',' }, 'Number format', '1.234.567,89'],
  ['Indian grouping in India', { regionCode: 'IN' }, 'Number format', '12,34,567.89'],
])('the first launch takes %s', async (_name, deviceLocale, rowName, text) => {
  await openSettings(deviceLocale);

  expect(getRow(rowName)).toHaveAccessibilityValue({ text });
});

test('the default currency survives a restart', async () => {
  const services = await openSettings();
  await pickOption('Default currency', 'KWD');

  await restartApp(services);
  await pressTab('Settings');

  expect(getRow('Default currency')).toHaveAccessibilityValue({ text: 'KWD' });
});

test('the theme also applies to native controls', async () => {
  const services = await openSettings();

  await pressButton('Theme');
  await selectOption('Dark');

  expect(services.appWindow.theme).toBe('dark');
});

test('seller details are kept when the sheet is closed without Done', async () => {
  await openSettings();
  await pressButton('Seller details');
  await enterText('Business name', 'Cedar Workshop');

  await pressButton('Close');

  expect(getRow('Seller details')).toHaveAccessibilityValue({ text: 'Cedar Workshop' });
});

test.each([
  ['Restart', 'rtl'],
  ['Cancel', 'ltr'],
])('choosing Arabic and then %s leaves the layout %s', async (buttonName, expected) => {
  const services = await openSettings();
  await pickOption('Interface language', 'العربية');

  await pressButton(buttonName);

  expect(services.layoutDirection.direction).toBe(expected);
});

test('Clear history empties Recent History after confirmation', async () => {
  await renderApp();
  await pressButton('Roman Numerals');
  await enterText('Number or numeral', '14');
  await pressButton('Save');
  await pressButton('Back');
  await pressTab('Settings');

  await pressButton('Clear history');
  await pressButton('Clear');
  await pressTab('Tools');

  expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
});

test('About shows the installed version', async () => {
  await openSettings();

  await pressButton('About');

  expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
});

test('a change of language applies at once', async () => {
  await openSettings();

  await pickOption('Interface language', 'Deutsch');

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeSelected();
});

test('the language survives a restart', async () => {
  const services = await openSettings();
  await pickOption('Interface language', 'Deutsch');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});
