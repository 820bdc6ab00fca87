import { expect, test } from '@playwright/test';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renderTextImage } from '../server/test/renderTextImage';
import { postAudio } from '../server/test/requests';
import { startServerProcess } from '../server/test/startServerProcess';
import {
  createNoiseFilter,
  synthesizeSound,
  synthesizeSpeech,
} from '../server/test/synthesizeAudio';
import { createHttpFeatureFlagSource } from '../src/adapters/createHttpFeatureFlagSource';
import { createHttpRecognitionService } from '../src/adapters/createHttpRecognitionService';
import { parseSpokenExpression } from '../src/domain/speech/parseSpokenExpression';

// The tests share one server.
test.describe.configure({ mode: 'default' });

let temporaryDirectory;
let server;

const startServer = (variables) =>
  startServerProcess({ WORKER_COUNT: '1', TMPDIR: temporaryDirectory, ...variables });
const transcribeAudio = async (audio) => (await postAudio(server.url, audio)).json();

/** Leaves out the compiler cache of tsx. */
const listTemporaryFiles = () =>
  readdirSync(temporaryDirectory).filter((name) => !name.startsWith('tsx'));

test.beforeAll(async () => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'server-test-'));
  server = await startServer();
});

test.afterAll(async () => {
  await server.stop();
  rmSync(temporaryDirectory, { recursive: true });
});

for (const text of [
  'twelve times four',
  'one thousand two hundred and fifty point seven five',
  'five oh three five',
  'fifty one fifty six',
  'two lakh fifty thousand',
  'twenty dollars and five cents',
  'fifteen percent of two hundred',
  'square root of eighty one',
  'cosine of forty five',
  'five factorial',
]) {
  test(`transcribes "${text}"`, async () => {
    expect(await transcribeAudio(synthesizeSpeech(text))).toEqual({ text });
  });
}

for (const [name, createAudio] of Object.entries({
  silence: () => synthesizeSound('anullsrc=duration=2'),
  noise: () => synthesizeSound('anoisesrc=duration=2:color=pink:amplitude=0.2:seed=1'),
  'a recording of 10 ms': () => synthesizeSound('sine=duration=0.01'),
  'speech in loud noise': () => synthesizeSpeech('twelve times four', 'slt', createNoiseFilter(0)),
  'unrelated speech': () => synthesizeSpeech('the weather is nice today'),
})) {
  test(`returns no text for ${name}`, async () => {
    expect(await transcribeAudio(createAudio())).toEqual({ text: '' });
  });
}

test('transcribes across a long pause', async () => {
  const audio = synthesizeSpeech('seven', 'slt', 'apad=pad_dur=2,aloop=loop=1:size=999999');

  expect(await transcribeAudio(audio)).toEqual({ text: 'seven seven' });
});

test('refuses a truncated recording', async () => {
  const audio = synthesizeSpeech('twelve times four').subarray(0, 2000);

  expect(await transcribeAudio(audio)).toMatchObject({ code: 'invalidAudio' });
});

test('refuses a recording that it would have to cut short', async () => {
  const audio = synthesizeSound('anullsrc=duration=20');

  expect(await transcribeAudio(audio)).toMatchObject({ code: 'audioTooLong' });
});

test('leaves no temporary file after a transcription', async () => {
  await transcribeAudio(synthesizeSpeech('twelve times four'));

  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no temporary file after a refusal', async () => {
  await transcribeAudio(Buffer.from('not a recording'));

  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no temporary file after a timeout', async () => {
  const { url, stop } = await startServer({ TIMEOUT_MS: '20' });

  const response = await postAudio(url, synthesizeSpeech('twelve times four')).finally(stop);

  expect([response.status, listTemporaryFiles()]).toEqual([503, []]);
});

test('logs no transcript', async () => {
  await transcribeAudio(synthesizeSpeech('twelve times four'));

  expect(server.logLines.join()).not.toContain('twelve');
});

test.describe("the app's HTTP client", () => {
  const { signal } = new AbortController();

  test('reads the flags', async () => {
    expect(await createHttpFeatureFlagSource(server.url).fetchOverrides()).toEqual({
      ocr_enabled: true,
      voice_enabled: true,
      ads_enabled: true,
      speech_languages: ['en'],
    });
  });

  test('reads the numbers of an image', async () => {
    const image = await renderTextImage(['Lamp 5.90', 'Total 1.250,75']);

    const result = await createHttpRecognitionService(server.url).extractNumbers(
      image.toString('base64'),
      signal,
    );

    expect(result.value).toMatchObject({
      numbers: ['1250.75', '5.90'],
      regions: [{ number: '5.90' }, { number: '1250.75' }],
    });
  });

  test('turns a recording into an expression', async () => {
    const audio = synthesizeSpeech('twelve times four');

    const result = await createHttpRecognitionService(server.url).transcribe(audio, 'en', signal);

    expect(parseSpokenExpression(result.value.text)).toEqual({ status: 'ok', value: '12×4' });
  });
});
