import type { FastifyInstance } from 'fastify';

import { MAX_AUDIO_BYTES } from '../limits';
import type { Settings } from '../readSettings';
import { RequestError } from '../RequestError';
import type { SpeechEngine } from '../speech/SpeechEngine';
import { TaskQueue } from '../TaskQueue';
import { createDisconnectSignal } from './createDisconnectSignal';
import { createErrorHandler } from './createErrorHandler';

/** As many as one slot finishes well within the timeout. */
const WAITING_RECORDINGS_PER_SLOT = 8;

export async function registerTranscribeRoute(
  server: FastifyInstance,
  { settings, speechEngine }: { settings: Settings; speechEngine: SpeechEngine | null },
): Promise<void> {
  const concurrency = speechEngine?.concurrency ?? 0;
  const queue = new TaskQueue({
    concurrency,
    maxWaitingCount: concurrency * WAITING_RECORDINGS_PER_SLOT,
    timeoutMs: settings.timeoutMs,
  });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('audio/mp4', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  server.setErrorHandler(createErrorHandler('audioTooLarge'));

  server.post<{ Querystring: { language?: unknown } }>(
    '/transcribe',
    { bodyLimit: MAX_AUDIO_BYTES },
    async ({ body, query }, reply) => {
      if (!settings.flags.voice_enabled) {
        throw new RequestError('disabled');
      }
      if (speechEngine === null) {
        throw new RequestError('engineUnavailable');
      }
      const language = speechEngine.languages.find((code) => code === (query.language ?? 'en'));
      if (language === undefined) {
        throw new RequestError('unsupportedLanguage');
      }
      if (!Buffer.isBuffer(body) || body.length === 0) {
        throw new RequestError('invalidAudio');
      }
      const text = await queue.run(
        (signal) => speechEngine.transcribe(body, language, signal),
        createDisconnectSignal(reply),
      );
      return { text };
    },
  );
}
