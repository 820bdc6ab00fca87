import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';

import { MAX_IMAGE_BYTES } from '../limits';
import type { OcrEngine } from '../ocr/OcrEngine';
import type { Settings } from '../readSettings';
import { RequestError } from '../RequestError';
import { TaskQueue } from '../TaskQueue';
import { createDisconnectSignal } from './createDisconnectSignal';
import { createErrorHandler } from './createErrorHandler';

/** Base64 adds a third, and some encoders add line breaks. */
const MAX_BODY_BYTES = 1.5 * MAX_IMAGE_BYTES;

/** As many as a worker finishes well within the timeout. */
const WAITING_IMAGES_PER_WORKER = 3;

const bodySchema = type({ image: 'string > 0' });

export async function registerOcrRoute(
  server: FastifyInstance,
  { settings, ocrEngine }: { settings: Settings; ocrEngine: OcrEngine },
): Promise<void> {
  const queue = new TaskQueue({
    concurrency: settings.workerCount,
    maxWaitingCount: settings.workerCount * WAITING_IMAGES_PER_WORKER,
    timeoutMs: settings.timeoutMs,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(createErrorHandler('imageTooLarge'));

  server.post('/ocr', { bodyLimit: MAX_BODY_BYTES }, async ({ body }, reply) => {
    if (!settings.flags.ocr_enabled) {
      throw new RequestError('disabled');
    }
    if (!bodySchema.allows(body)) {
      throw new RequestError('invalidBody');
    }
    const image = Buffer.from(body.image, 'base64');
    if (image.length > MAX_IMAGE_BYTES) {
      throw new RequestError('imageTooLarge');
    }
    return queue.run(
      (signal) => ocrEngine.extractNumbers(image, signal),
      createDisconnectSignal(reply),
    );
  });
}
