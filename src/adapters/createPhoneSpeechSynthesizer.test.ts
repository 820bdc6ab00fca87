import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { createPhoneSpeechSynthesizer } from './createPhoneSpeechSynthesizer';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const VOICES = [
  { identifier: 'de-de-x-deb-network', language: 'de-DE' },
  { identifier: 'pt-br-x-afs-network', language: 'pt-BR' },
  { identifier: 'pt-br-x-afs-local', language: 'pt-BR' },
];

async function startSpeaking(platform = 'android') {
  Platform.OS = platform;
  const synthesizer = createPhoneSpeechSynthesizer();
  await synthesizer.listVoiceLanguages();
  const completion = synthesizer.speakText('um real', 'pt-BR');
  return { synthesizer, completion, options: speak.mock.lastCall[1] };
}

beforeEach(() => getAvailableVoicesAsync.mockResolvedValue(VOICES));

test('omits the voices that need the network', async () => {
  expect(await createPhoneSpeechSynthesizer().listVoiceLanguages()).toEqual(['pt-BR']);
});

test('selects an offline voice by identifier on Android', async () => {
  const { options } = await startSpeaking('android');

  expect(options.voice).toBe('pt-br-x-afs-local');
});

test('leaves the choice of voice to iOS', async () => {
  const { options } = await startSpeaking('ios');

  expect(options).toMatchObject({ language: 'pt-BR', voice: undefined });
});

test.each(['onDone', 'onStopped'])('resolves after %s', async (callbackName) => {
  const { completion, options } = await startSpeaking();

  options[callbackName]();

  await expect(completion).resolves.toBeUndefined();
});

test('resolves when stopped without an event from the device', async () => {
  const { synthesizer, completion } = await startSpeaking();

  await synthesizer.stopSpeaking();

  await expect(completion).resolves.toBeUndefined();
});

test('rejects after onError', async () => {
  const { completion, options } = await startSpeaking();

  options.onError(new Error('Engine failure'));

  await expect(completion).rejects.toThrow('Engine failure');
});
