import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { cancelMicPress, holdMic, releaseMic, speakIntoMic } from '../../../../test/micActions';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  enterText,
  flushPendingWork,
  pressButton,
  runAccessibilityAction,
} from '../../../../test/userActions';

const getMicButton = () => screen.getByRole('button', { name: 'Mic' });

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.recognition.text = 'twenty dollars and five cents';
  await renderApp({ services });
  await pressButton('Number to Words');
});

async function emitLifecycleState(state) {
  act(() => services.appLifecycle.emitState(state));
  await advanceTime(500);
}

describe('a transcript', () => {
  test('fills the field', async () => {
    await speakIntoMic();

    expect(screen.getByDisplayValue('20.05')).toBeVisible();
  });

  test('is shown as heard', async () => {
    await speakIntoMic();

    expect(screen.getByText('Heard “twenty dollars and five cents”')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await enterText('Number', '1,5');
    await speakIntoMic();

    await pressButton('Undo');

    expect(screen.getByDisplayValue('1,5')).toBeVisible();
  });

  test('cannot be undone after an edit', async () => {
    await speakIntoMic();

    await enterText('Number', '20.5');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('that arrives late does not overwrite typing', async () => {
    services.recognition.delayMs = 3000;
    await speakIntoMic();

    await enterText('Number', '77');
    await advanceTime(3000);

    expect(screen.getByDisplayValue('77')).toBeVisible();
  });

  test.each([
    ['', 'Didn’t hear anything'],
    ['good morning', 'Didn’t understand that'],
    ['two thirds', 'Didn’t understand “thirds”'],
  ])('of "%s" shows "%s"', async (text, expected) => {
    services.recognition.text = text;

    await speakIntoMic();

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('recording', () => {
  test('says which language to speak', async () => {
    await holdMic();

    expect(screen.getByText('Speak in English')).toBeVisible();
  });

  test('counts down from 15 seconds', async () => {
    await holdMic(3000);

    expect(screen.getByText('0:12')).toBeVisible();
  });

  test('is sent after 15 seconds without a release', async () => {
    await holdMic(15_000);

    expect(services.recognition.requests).toHaveLength(1);
  });

  test('gives a hint after too short a press', async () => {
    await holdMic(100);
    await releaseMic();

    expect(screen.getByText('Hold the mic while you speak')).toBeVisible();
  });

  test('starts and stops with two screen reader activations', async () => {
    await runAccessibilityAction(getMicButton(), 'activate');
    await advanceTime(1000);
    await runAccessibilityAction(getMicButton(), 'activate');
    await advanceTime(500);

    expect(screen.getByDisplayValue('20.05')).toBeVisible();
  });

  test('reports a microphone that fails to start', async () => {
    services.microphone.startRecording = () => Promise.reject(new Error('In use'));

    await speakIntoMic();

    expect(screen.getByText('Couldn’t record')).toBeVisible();
  });
});

describe.each([
  ['sliding away', cancelMicPress],
  ['leaving the app', () => emitLifecycleState('background')],
  ['leaving the screen', () => pressButton('Back')],
])('%s while recording', (_name, interruptRecording) => {
  beforeEach(async () => {
    await holdMic();
    await interruptRecording();
    await advanceTime(500);
  });

  test('releases the microphone', () => {
    expect(services.microphone.isRecording).toBe(false);
  });

  test('sends nothing', () => {
    expect(services.recognition.requests).toEqual([]);
  });
});

describe('a request', () => {
  test('is aborted by Cancel', async () => {
    services.recognition.delayMs = 3000;
    await speakIntoMic();

    await pressButton('Cancel');

    expect(services.recognition.requests[0].signal.aborted).toBe(true);
  });

  test('that timed out is retried without speaking again', async () => {
    services.recognition.errorCode = 'timeout';
    await speakIntoMic();
    services.recognition.errorCode = null;

    await pressButton('Try again');

    expect(screen.getByDisplayValue('20.05')).toBeVisible();
  });

  test('needs internet', async () => {
    services.network.isOffline = true;

    await speakIntoMic();

    expect(screen.getByText('Needs internet')).toBeVisible();
  });
});

describe('a permission denied at the prompt', () => {
  beforeEach(async () => {
    let answerPrompt;
    services.microphone.permission = 'undetermined';
    services.microphone.requestPermission = () =>
      new Promise((resolve) => (answerPrompt = resolve));
    await holdMic();
    await cancelMicPress();
    answerPrompt(false);
    await flushPendingWork();
    await emitLifecycleState('foreground');
  });

  test('disables the button', () => {
    expect(getMicButton()).toBeDisabled();
  });

  test('offers the system settings', async () => {
    await pressButton('Open settings');

    expect(services.appLifecycle.systemSettingsOpenCount).toBe(1);
  });

  describe('and then granted in the system settings', () => {
    beforeEach(async () => {
      services.microphone.permission = 'granted';
      await emitLifecycleState('foreground');
    });

    test('enables the button', () => {
      expect(getMicButton()).toBeEnabled();
    });

    test('removes the notice', () => {
      expect(screen.queryByText('Microphone access is off')).toBeNull();
    });
  });
});
