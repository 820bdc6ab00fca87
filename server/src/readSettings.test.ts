import { readSettings } from './readSettings';

const API_VARIABLES = {
  TRANSCRIPTION_API_URL: 'https://speech.example/v1/audio/transcriptions',
  TRANSCRIPTION_API_KEY: 'secret-key',
  TRANSCRIPTION_API_MODEL: 'whisper-1',
};

test.each([
  ['unset', {}],
  ['empty', { HOST: '' }],
])('listens on loopback when HOST is %s', (_name, variables) => {
  expect(readSettings(variables).host).toBe('127.0.0.1');
});

test('times out after 12 seconds by default', () => {
  expect(readSettings({}).timeoutMs).toBe(12_000);
});

test('offers all 40 languages through a transcription API', () => {
  expect(readSettings(API_VARIABLES).transcriptionApi.languages).toHaveLength(40);
});

test('limits the languages of a transcription API to those listed', () => {
  const settings = readSettings({ ...API_VARIABLES, TRANSCRIPTION_API_LANGUAGES: 'en, zh-Hans' });

  expect(settings.transcriptionApi.languages).toEqual(['en', 'zh-Hans']);
});

test.each([
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['WORKER_COUNT', 'two'],
  ['OCR_ENABLED', 'no'],
  ['TRANSCRIPTION_API_URL', 'speech.example'],
  ['TRANSCRIPTION_API_KEY', ''],
  ['TRANSCRIPTION_API_MODEL', ''],
  ['TRANSCRIPTION_API_LANGUAGES', 'en,xx'],
])('names %s when it is "%s"', (name, text) => {
  expect(() => readSettings({ ...API_VARIABLES, [name]: text })).toThrow(name);
});
