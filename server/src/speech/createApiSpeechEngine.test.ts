import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createApiSpeechEngine } from './createApiSpeechEngine';

const AUDIO = Buffer.from('recorded bytes');
const NEVER_ABORTED = new AbortController().signal;

let mockApi;

/** Starts a mock of the transcription API. Without `statusCode` it never replies. */
async function startMockApi(statusCode, body) {
  const requests = [];
  mockApi = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const form = await new Response(await buffer(request), { headers }).formData();
    requests.push({ method, url, headers, fields: Object.fromEntries(form) });
    if (statusCode !== undefined) {
      response.writeHead(statusCode).end(body);
    }
  }).listen(0, '127.0.0.1');
  await once(mockApi, 'listening');
  const url = `http://127.0.0.1:${mockApi.address().port}/v1/audio/transcriptions`;
  return { requests, engine: createApiSpeechEngine({ url, key: 'secret', model: 'whisper-1' }) };
}

afterEach(() => {
  mockApi.closeAllConnections();
  mockApi.close();
});

test('posts the recording as a form with the key, model and language', async () => {
  const { engine, requests } = await startMockApi(200, '{"text":""}');

  await engine.transcribe(AUDIO, 'de', NEVER_ABORTED);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/audio/transcriptions',
      headers: { authorization: 'Bearer secret' },
      fields: { model: 'whisper-1', language: 'de', response_format: 'json' },
    },
  ]);
});

test('names the file with the extension from which the API infers its format', async () => {
  const { engine, requests } = await startMockApi(200, '{"text":""}');

  await engine.transcribe(AUDIO, 'de', NEVER_ABORTED);

  const { file } = requests[0].fields;
  expect([file.name, await file.text()]).toEqual(['recording.m4a', 'recorded bytes']);
});

test.each([
  ['zh-Hant', 'zh'],
  ['nb', 'no'],
])('sends the language %s as %s', async (language, expected) => {
  const { engine, requests } = await startMockApi(200, '{"text":""}');

  await engine.transcribe(AUDIO, language, NEVER_ABORTED);

  expect(requests[0].fields.language).toBe(expected);
});

test('returns the trimmed text', async () => {
  const { engine } = await startMockApi(200, '{"text":" 12 mal 4."}');

  await expect(engine.transcribe(AUDIO, 'de', NEVER_ABORTED)).resolves.toBe('12 mal 4.');
});

test.each([
  ['a refused file', 400, '{"error":{}}', 'invalidAudio'],
  ['a wrong key', 401, '{"error":{}}', 'engineUnavailable'],
  ['an exhausted quota', 429, '{"error":{}}', 'engineUnavailable'],
  ['a reply that is not JSON', 200, '<html>', 'engineUnavailable'],
])('reports %s', async (_name, statusCode, body, code) => {
  const { engine } = await startMockApi(statusCode, body);

  await expect(engine.transcribe(AUDIO, 'de', NEVER_ABORTED)).rejects.toMatchObject({ code });
});

test('stops waiting when its signal aborts', async () => {
  const { engine } = await startMockApi();

  const result = engine.transcribe(AUDIO, 'de', AbortSignal.timeout(200));

  await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
});
