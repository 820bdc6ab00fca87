import { screen } from '@testing-library/react-native';

import { FAKE_SPEECH_DURATION_MS } from '../../../test/fakes/FakeSpeechSynthesizer';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pickOption,
  pressButton,
  pressTab,
} from '../../../test/userActions';

let speechSynthesizer;

beforeEach(async () => {
  ({ speechSynthesizer } = await renderApp());
  await pressButton('Number to Words');
  await enterText('Number', '80');
});

test('reads the words with the voice of their language', async () => {
  await pickOption('Language', 'Français');

  await pressButton('Read aloud');

  expect(speechSynthesizer.currentUtterance).toEqual({
    text: 'quatre-vingts',
    languageTag: 'fr-FR',
  });
});

test('reads a cheque amount without its fraction in digits', async () => {
  await pressTab('Cheque');

  await pressButton('Read aloud');

  expect(speechSynthesizer.currentUtterance.text).toBe('eighty dollars');
});

test('is hidden when the device has no voice for the language', async () => {
  await pickOption('Language', 'Suomi');

  expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
});

test.each([
  ['the button is pressed again', () => pressButton('Stop reading')],
  ['the number changes', () => enterText('Number', '81')],
  ['the screen closes', () => pressButton('Back')],
])('stops when %s', async (_name, interrupt) => {
  await pressButton('Read aloud');

  await interrupt();

  expect(speechSynthesizer.currentUtterance).toBeNull();
});

test('offers to read again after the speech ends', async () => {
  await pressButton('Read aloud');

  await advanceTime(FAKE_SPEECH_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeEnabled();
});

test('reports a failure', async () => {
  speechSynthesizer.shouldFail = true;

  await pressButton('Read aloud');

  expect(screen.getByText(/^Couldn’t read aloud/)).toBeOnTheScreen();
});
