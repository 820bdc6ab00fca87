import { createHttpRecognitionService } from './createHttpRecognitionService';

const service = createHttpRecognitionService('https://backend.test/');

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        ),
    );
});

afterEach(() => fetchMock.mockRestore());

const setReply = (body, status = 200) =>
  fetchMock.mockResolvedValue(Response.json(body, { status }));

test('posts the image as base64 in JSON', async () => {
  setReply({ numbers: [] });

  await service.extractNumbers('AAEC');

  expect(fetchMock).toHaveBeenCalledWith(
    'https://backend.test/ocr',
    expect.objectContaining({ method: 'POST', body: '{"image":"AAEC"}' }),
  );
});

test('posts the recording as audio/mp4 with its language', async () => {
  const recording = new Uint8Array([1, 2]);
  setReply({ text: '' });

  await service.transcribe(recording, 'zh-Hans');

  expect(fetchMock).toHaveBeenCalledWith(
    'https://backend.test/transcribe?language=zh-Hans',
    expect.objectContaining({ headers: { 'Content-Type': 'audio/mp4' }, body: recording }),
  );
});

test('returns the numbers and their regions', async () => {
  const reply = {
    numbers: ['5.90'],
    regions: [{ number: '5.90', x: 0.1, y: 0.2, width: 0.3, height: 0.05 }],
  };
  setReply(reply);

  expect(await service.extractNumbers('')).toEqual({ status: 'ok', value: reply });
});

test.each([
  [401, 'unavailable'],
  [429, 'unavailable'],
  [500, 'unavailable'],
  [503, 'unavailable'],
  [413, 'unreadable'],
  [422, 'unreadable'],
])('reports status %i as %s', async (status, code) => {
  setReply({}, status);

  expect(await service.extractNumbers('')).toEqual({ status: 'error', code });
});

test.each([
  ['a sign-in page', '<html></html>'],
  ['a number that is not a string', '{"numbers":[5.9]}'],
  ['a string that is not a decimal', '{"numbers":["1,250.75"]}'],
])('reports %s as unavailable', async (_name, body) => {
  fetchMock.mockResolvedValue(new Response(body));

  expect(await service.extractNumbers('')).toEqual({ status: 'error', code: 'unavailable' });
});

test('reports a failed connection as unavailable', async () => {
  fetchMock.mockRejectedValue(new TypeError('fetch failed'));

  expect(await service.extractNumbers('')).toEqual({ status: 'error', code: 'unavailable' });
});

test('times out after 15 seconds', async () => {
  const result = service.extractNumbers('');

  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({ status: 'error', code: 'timeout' });
});

test('aborts the request when the caller aborts', () => {
  const controller = new AbortController();
  void service.extractNumbers('', controller.signal);

  controller.abort();

  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

test.each([undefined, ''])('contacts no address when backendUrl is %p', async (backendUrl) => {
  await createHttpRecognitionService(backendUrl).extractNumbers('');

  expect(fetchMock).not.toHaveBeenCalled();
});
