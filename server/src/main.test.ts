import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';

import { IMAGE_SIZE, renderTextImage } from '../test/renderTextImage';
import { postAudio, postImage } from '../test/requests';
import { startServerProcess } from '../test/startServerProcess';

const RECEIPT_LINES = ['Date 31/03/2026 18:43', 'Lamp 5.90', 'Total 1,250.75', 'Cash 4800'];

/** One worker, and no speech programs. */
const VARIABLES = { WORKER_COUNT: '1', PATH: __dirname };

const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

let receipt;
let server;

beforeAll(async () => {
  receipt = await renderTextImage(RECEIPT_LINES);
});

const recognizeImage = async (image) => (await postImage(server.url, image)).json();

describe('with the real OCR engine', () => {
  beforeAll(async () => {
    server = await startServerProcess(VARIABLES);
  });
  afterAll(() => server.stop());

  test.each([
    ['an upright JPEG', (image) => image.jpeg()],
    ['a WebP file', (image) => image.webp()],
    ['a greyscale image', (image) => image.toColourspace('b-w')],
    ['a CMYK image', (image) => image.toColourspace('cmyk').jpeg()],
    ['a transparent image', (image) => image.unflatten()],
    ['light text on a dark ground', (image) => image.negate({ alpha: false })],
    ['a tilted image', (image) => image.rotate(25, { background: 'grey' })],
    ['a sideways image', (image) => image.rotate(270)],
    ['an upside-down image', (image) => image.rotate(180)],
  ])('reads %s', async (_name, transformImage) => {
    const { numbers } = await recognizeImage(await transformImage(sharp(receipt)).toBuffer());

    expect(numbers).toEqual(['1250.75', '5.90', '4800']);
  });

  test.each([
    ['an upright image', (image) => image],
    ['a sideways image', (image) => image.rotate(90)],
    ['an upside-down image', (image) => image.rotate(180)],
    ['an image with an EXIF orientation', (image) => image.withMetadata({ orientation: 6 })],
  ])('outlines a number within 15 px in %s', async (_name, transformImage) => {
    const renderTransformed = async (label) =>
      transformImage(sharp(await renderTextImage([`${label} 1,250.75`]))).toBuffer();
    const numberOnly = await sharp(await renderTransformed('<span color="white">Total</span>'))
      .autoOrient()
      .toBuffer();
    const { width, height } = await sharp(numberOnly).metadata();
    const { info: ink } = await sharp(numberOnly).trim().toBuffer({ resolveWithObject: true });

    const { regions } = await recognizeImage(await renderTransformed('Total'));

    const [region] = regions;
    const margins = [
      -ink.trimOffsetLeft - region.x * width,
      -ink.trimOffsetTop - region.y * height,
      (region.x + region.width) * width - (ink.width - ink.trimOffsetLeft),
      (region.y + region.height) * height - (ink.height - ink.trimOffsetTop),
    ];
    expect(margins.filter((margin) => margin < -2 || margin > 15)).toEqual([]);
  });

  test.each([
    ['a blank page', IMAGE_SIZE.width, IMAGE_SIZE.height],
    ['a single pixel', 1, 1],
    ['a thin strip', 9000, 2],
  ])('finds no numbers in %s', async (_name, width, height) => {
    const image = await createBlankImage(width, height).png().toBuffer();

    expect(await recognizeImage(image)).toEqual({ numbers: [], regions: [] });
  });

  test.each([
    ['text', async () => Buffer.from('not an image'), 'invalidImage'],
    ['an SVG file', async () => Buffer.from('<svg width="9" height="9"/>'), 'invalidImage'],
    ['a truncated file', async () => receipt.subarray(0, 2000), 'invalidImage'],
    ['over 50 megapixels', () => createBlankImage(10_000, 5001).jpeg().toBuffer(), 'tooManyPixels'],
  ])('refuses %s', async (_name, createFile, code) => {
    expect(await recognizeImage(await createFile())).toMatchObject({ code });
  });

  test('reads a large progressive JPEG, for which it reloads its models', async () => {
    const image = await sharp(receipt).resize(4500).jpeg({ progressive: true }).toBuffer();

    expect((await recognizeImage(image)).numbers).toContain('1250.75');
  });

  test('refuses a page with too much text', async () => {
    const line = await sharp(await renderTextImage(['Minimum amount 1,250.75']))
      .trim()
      .resize({ height: 16 })
      .extend({ bottom: 8, right: 10, background: 'white' })
      .toBuffer();
    const page = createBlankImage(2000, 2000).composite([{ input: line, tile: true }]);

    expect(await recognizeImage(await page.jpeg().toBuffer())).toMatchObject({
      code: 'tooMuchText',
    });
  });

  test('answers each of 50 simultaneous requests with a result or 503', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => postImage(server.url, receipt)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 503]));
  });

  test('answers /health while it reads an image', async () => {
    const recognition = postImage(server.url, receipt);

    const firstResponse = await Promise.race([recognition, fetch(`${server.url}/health`)]);
    await recognition;

    expect(await firstResponse.json()).toEqual({ status: 'ok' });
  });

  test('logs neither the image nor its numbers', async () => {
    await recognizeImage(receipt);

    expect(server.logLines.join()).not.toMatch(/iVBORw0KGgo|"1250\.75"|1,250\.75/);
  });

  test('answers /transcribe with 503 when the speech programs are missing', async () => {
    expect((await postAudio(server.url, Buffer.from('audio'))).status).toBe(503);
  });

  test('logs the names of the missing speech programs', () => {
    expect(server.logLines).toContainEqual(expect.stringMatching(/ffmpeg, pocketsphinx_batch/));
  });
});

describe('the worker pool', () => {
  afterEach(() => server.stop());

  test('replaces a crashed worker', async () => {
    server = await startServerProcess(VARIABLES);
    const interruptedRequest = postImage(server.url, receipt);

    process.kill(server.workerPids[0], 'SIGKILL');
    await interruptedRequest;

    expect((await recognizeImage(receipt)).numbers).toContain('1250.75');
  });

  test('replaces a worker that has stopped responding', async () => {
    server = await startServerProcess({ ...VARIABLES, TIMEOUT_MS: '1000' });
    const invalidImage = Buffer.from('not an image');
    process.kill(server.workerPids[0], 'SIGSTOP');

    const codes = [];
    do {
      codes.push((await recognizeImage(invalidImage)).code);
    } while (codes.at(-1) === 'timeout');

    expect([codes[0], codes.at(-1)]).toEqual(['timeout', 'invalidImage']);
  });

  test('finishes a request in progress, then exits, on SIGTERM', async () => {
    server = await startServerProcess(VARIABLES);
    const request = postImage(server.url, receipt);
    while (!server.logLines.join().includes('incoming request')) {
      await setTimeout(5);
    }

    const exitCode = await server.stop();

    expect([(await request).status, exitCode]).toEqual([200, 0]);
  });
});
