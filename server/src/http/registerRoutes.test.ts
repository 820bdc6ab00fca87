import { setTimeout } from 'node:timers/promises';

import { readSettings } from '../readSettings';
import { createServer } from './createServer';
import { registerRoutes } from './registerRoutes';

const MIB = 1024 * 1024;

let server;

afterEach(() => {
  server.server.closeAllConnections();
  return server.close();
});

/** Starts the routes with engines that echo their input. */
async function startServer(variables = {}, engines = {}) {
  const settings = readSettings({ LOG_LEVEL: 'silent', WORKER_COUNT: '1', ...variables });
  server = createServer(settings);
  await registerRoutes(server, {
    settings,
    ocrEngine: {
      extractNumbers: async (image) => ({ numbers: [String(image.length)], regions: [] }),
    },
    speechEngine: {
      languages: ['en', 'de'],
      concurrency: 1,
      transcribe: async (audio, language) => `${audio.length} bytes in ${language}`,
    },
    ...engines,
  });
  await server.listen({ host: '127.0.0.1', port: 0 });
}

async function sendRequest({ url, ...options }) {
  const response = await fetch(server.listeningOrigin + url, options);
  return { statusCode: response.status, body: await response.json() };
}

const createImageRequest = (byteCount = 3) => ({
  method: 'POST',
  url: '/ocr',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ image: Buffer.alloc(byteCount).toString('base64') }),
});

const createAudioRequest = (byteCount = 3) => ({
  method: 'POST',
  url: '/transcribe?language=de',
  headers: { 'content-type': 'audio/mp4' },
  body: Buffer.alloc(byteCount),
});

test('accepts an image of 10 MiB', async () => {
  await startServer();

  const response = await sendRequest(createImageRequest(10 * MIB));

  expect(response.body).toEqual({ numbers: ['10485760'], regions: [] });
});

test('accepts a recording of 1 MiB, with its language', async () => {
  await startServer();

  const response = await sendRequest(createAudioRequest(MIB));

  expect(response.body).toEqual({ text: '1048576 bytes in de' });
});

// prettier-ignore
test.each([
  ['an image one byte over the limit', createImageRequest(10 * MIB + 1), 413, '10 MiB'],
  ['an image far over the limit', createImageRequest(12 * MIB), 413, '10 MiB'],
  ['an empty image', createImageRequest(0), 400, '"image"'],
  ['an image that is not a string', { ...createImageRequest(), body: '{"image":5}' }, 400, '"image"'],
  ['malformed JSON', { ...createImageRequest(), body: '{' }, 400, 'JSON'],
  ['an image outside JSON', { ...createAudioRequest(), url: '/ocr' }, 415, 'Media Type'],
  ['a recording over the limit', createAudioRequest(MIB + 1), 413, '1 MiB'],
  ['an empty recording', createAudioRequest(0), 400, 'MP4'],
  ['a recording in JSON', { ...createImageRequest(), url: '/transcribe' }, 415, 'Media Type'],
  ['a language not on offer', { ...createAudioRequest(), url: '/transcribe?language=fr' }, 400, '"language"'],
])('refuses %s', async (_name, request, statusCode, cause) => {
  await startServer();

  const response = await sendRequest(request);

  expect(response.statusCode).toBe(statusCode);
  expect(response.body.message).toContain(cause);
});

describe('answers 503', () => {
  const waitUntilAborted = (_image, signal) => setTimeout(30_000, null, { signal });
  const getOutcome = (response) => `${response.statusCode} ${response.body.code}`;

  test('when recognition times out', async () => {
    const ocrEngine = { extractNumbers: waitUntilAborted };
    await startServer({ TIMEOUT_MS: '10' }, { ocrEngine });

    expect(getOutcome(await sendRequest(createImageRequest()))).toBe('503 timeout');
  });

  test('at once when the queue is full', async () => {
    const ocrEngine = { extractNumbers: () => new Promise(() => {}) };
    await startServer({}, { ocrEngine });

    const responses = Array.from({ length: 5 }, () => sendRequest(createImageRequest()));

    expect(getOutcome(await Promise.race(responses))).toBe('503 overloaded');
  });

  test('without the details of an engine failure', async () => {
    const ocrEngine = { extractNumbers: () => Promise.reject(new Error('internal detail')) };
    await startServer({}, { ocrEngine });

    const response = await sendRequest(createImageRequest());

    expect(getOutcome(response)).toBe('503 engineUnavailable');
    expect(JSON.stringify(response.body)).not.toContain('internal detail');
  });

  test.each([
    ['OCR_ENABLED', createImageRequest()],
    ['VOICE_ENABLED', createAudioRequest()],
  ])('when %s is false', async (name, request) => {
    await startServer({ [name]: 'false' });

    expect(getOutcome(await sendRequest(request))).toBe('503 disabled');
  });
});

test('lists the flags and the speech languages', async () => {
  await startServer({ ADS_ENABLED: 'false' });

  expect((await sendRequest({ url: '/flags' })).body).toEqual({
    ocr_enabled: true,
    voice_enabled: true,
    ads_enabled: false,
    speech_languages: ['en', 'de'],
  });
});

describe('the rate limit', () => {
  test.each([
    ['ignores X-Forwarded-For by default', '', '192.0.2.2', 429],
    ['counts one client behind a trusted proxy', '127.0.0.0/8', '192.0.2.1', 429],
    ['separates two clients behind a trusted proxy', '127.0.0.0/8', '192.0.2.2', 200],
    ['ignores an address that the client supplied', '127.0.0.0/8', '192.0.2.2, 192.0.2.1', 429],
  ])('%s', async (_name, trustedProxies, secondHeader, expectedStatusCode) => {
    await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: trustedProxies });
    const request = createImageRequest();
    const sendForwardedRequest = (header) =>
      sendRequest({ ...request, headers: { ...request.headers, 'x-forwarded-for': header } });

    await sendForwardedRequest('192.0.2.1');

    expect((await sendForwardedRequest(secondHeader)).statusCode).toBe(expectedStatusCode);
  });

  test.each(['/health', '/flags'])('exempts %s', async (url) => {
    await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendRequest(createImageRequest());

    expect((await sendRequest({ url })).statusCode).toBe(200);
  });
});
