import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  pickOption,
  pressButton,
  pressButtons,
  pressElement,
  pressTab,
  toggleSwitch,
} from '../../../test/userActions';

async function openWithNumber(text, options) {
  const services = await renderApp(options);
  await pressButton('Number to Words');
  await enterText('Number', text);
  return services;
}

async function reopenWithNumber(text, services) {
  await restartApp(services);
  await pressButton('Number to Words');
  await enterText('Number', text);
}

async function togglePinnedLanguage(buttonName, languageName) {
  await pressButton(buttonName);
  await enterText('Search', languageName);
  await pressElement(screen.getByRole('checkbox', { name: languageName }));
  await pressButton('Close');
}

describe('input', () => {
  test.each([
    ['16 integer digits', '1000000000000000', 'Number too large'],
    ['a third decimal', '0.125', 'Use at most 2 decimal places'],
  ])('rejects %s', async (_name, text, expectedMessage) => {
    await openWithNumber(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test.each([
    ['KWD', 'zero Kuwaiti dinars and one hundred twenty-five fils'],
    ['JPY', 'Enter a whole number'],
  ])('applies the minor unit of %s', async (currency, expectedText) => {
    await openWithNumber('0.125');

    await toggleSwitch('Currency mode');
    await pickOption('Currency', currency);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('changes the sign', async () => {
    await openWithNumber('7');

    await pressButton('Change sign: Number');

    expect(screen.getByText('minus seven')).toBeVisible();
  });

  test('spells a value sent from another tool', async () => {
    await renderApp();
    await pressButton('Roman Numerals');
    await enterText('Number or numeral', 'XIV');

    await pressButtons('Send to', 'Number to Words');

    expect(screen.getByText('fourteen')).toBeVisible();
  });
});

describe('styles', () => {
  test('Cheque turns currency mode on', async () => {
    await openWithNumber('12.5');

    await pressTab('Cheque');

    expect(screen.getByText('Twelve and 50/100 dollars')).toBeVisible();
  });

  test('turning currency mode off leaves Cheque', async () => {
    await openWithNumber('12');
    await pressTab('Cheque');

    await toggleSwitch('Currency mode');

    expect(screen.getByRole('tab', { name: 'lower case' })).toBeSelected();
  });

  test.each([
    ['no Cheque without a convention', 'Français', ['lower case', 'Sentence', 'UPPER']],
    ['no letter case for a caseless script', 'العربية', ['Standard', 'Cheque']],
    ['no control for a single style', 'فارسی', []],
  ])('offers %s', async (_name, languageName, expectedLabels) => {
    await openWithNumber('1');

    await pickOption('Language', languageName);

    const labels = screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });
});

describe('choices', () => {
  test('the currency defaults to the one in Settings', async () => {
    await openWithNumber('2', { settings: { defaultCurrency: 'EUR' } });

    await toggleSwitch('Currency mode');

    expect(screen.getByText('two euros')).toBeVisible();
  });

  test('the language defaults to the variant of the device’s region', async () => {
    const services = createFakeServices();
    services.localization.setDeviceLocale({ regionCode: 'IN' });

    await openWithNumber('100000', { services });

    expect(screen.getByText('one lakh')).toBeVisible();
  });

  test('are remembered across launches', async () => {
    const services = await openWithNumber('1');
    await pickOption('Language', 'Français');
    await toggleSwitch('Currency mode');
    await pickOption('Currency', 'CHF');
    await pressTab('UPPER');

    await reopenWithNumber('2', services);

    expect(screen.getByText('DEUX FRANCS SUISSES')).toBeVisible();
  });

  test('are restored from a history entry', async () => {
    await openWithNumber('12.5');
    await pressTab('Cheque');
    await pressButton('Save');
    await pickOption('Language', 'Français');
    await toggleSwitch('Currency mode');

    await pressButtons('Back', /\$12\.50 · English/);

    expect(screen.getByRole('tab', { name: 'Cheque' })).toBeSelected();
    expect(screen.getByText('Twelve and 50/100 dollars')).toBeVisible();
  });
});

describe('Also in', () => {
  let services;

  beforeEach(async () => {
    services = await openWithNumber('80');
    await togglePinnedLanguage('Add languages', 'Français');
  });

  test('copies the words of a pinned language', async () => {
    await pressButton('Copy: Français');

    expect(services.clipboard.text).toBe('quatre-vingts');
  });

  test('remembers a pinned language across launches', async () => {
    await reopenWithNumber('2', services);

    expect(screen.getByText('deux')).toBeVisible();
  });

  test('removes an unpinned language', async () => {
    await togglePinnedLanguage('Edit', 'Français');

    expect(screen.queryByText('quatre-vingts')).toBeNull();
  });

  test('does not repeat the selected language', async () => {
    await pickOption('Language', 'Français');

    expect(screen.getAllByText('quatre-vingts')).toHaveLength(1);
  });

  test('is part of the shared text', async () => {
    await pressButton('Share');

    expect(services.shareSheet.sharedTexts).toEqual([
      'Number to Words\n\nNumber: 80\n\nEnglish: eighty\nFrançais: quatre-vingts',
    ]);
  });
});

describe('a German compound', () => {
  let services;

  beforeEach(async () => {
    services = await openWithNumber('1234');
    await pickOption('Language', 'Deutsch');
  });

  test('can wrap between its parts', () => {
    expect(screen.getByText('eintausend\u00adzweihundert\u00advierunddreißig')).toBeVisible();
  });

  test('is copied as one word', async () => {
    await pressButton('Copy');

    expect(await services.clipboard.readText()).toBe('eintausendzweihundertvierunddreißig');
  });
});
