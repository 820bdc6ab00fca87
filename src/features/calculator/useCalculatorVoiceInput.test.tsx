import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { speakIntoMic } from '../../../test/micActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressButton, pressButtons, pressTab } from '../../../test/userActions';
import { createI18n } from '../../i18n/createI18n';

const getExpression = () => screen.getByLabelText('Expression');

describe('"twelve times four"', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressTab('Calculator');
  });

  test('gives 48', async () => {
    await speakIntoMic();

    expect(screen.getByLabelText('Result')).toHaveTextContent('48');
  });

  test.each([
    ['replaces a complete expression', ['7'], '12 × 4'],
    ['continues an unfinished expression', ['7', 'Plus'], '7 + 12 × 4'],
  ])('%s', async (_name, keyNames, expected) => {
    await pressButtons(...keyNames);

    await speakIntoMic();

    expect(getExpression()).toHaveTextContent(expected);
  });

  test('can be undone', async () => {
    await pressButton('7');
    await speakIntoMic();

    await pressButton('Undo');

    expect(getExpression()).toHaveTextContent('7');
  });

  test('gives way to the mode switch after 7 seconds', async () => {
    await speakIntoMic();

    await advanceTime(7000);

    expect(screen.getByRole('tab', { name: 'Scientific' })).toBeVisible();
  });

  test('does not overwrite a key pressed while waiting for it', async () => {
    services.recognition.delayMs = 3000;
    await speakIntoMic();

    await pressButton('7');
    await advanceTime(3000);

    expect(getExpression()).toHaveTextContent('7');
  });
});

test.each([
  ['the interface language when the backend offers it', ['en', 'de'], 'de'],
  ['English otherwise', ['en'], 'en'],
])('transcribes in %s', async (_name, speechLanguages, expected) => {
  const services = createFakeServices();
  services.featureFlagSource.overrides = { speech_languages: speechLanguages };
  await renderApp({ services, settings: { uiLanguage: 'de' } });
  await pressTab(createI18n('de').t('tabs.calculator'));

  await speakIntoMic();

  expect(services.recognition.requests).toMatchObject([{ language: expected }]);
});
