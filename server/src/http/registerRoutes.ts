import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { OcrEngine } from '../ocr/OcrEngine';
import type { Settings } from '../readSettings';
import { RequestError } from '../RequestError';
import type { SpeechEngine } from '../speech/SpeechEngine';
import { registerOcrRoute } from './registerOcrRoute';
import { registerTranscribeRoute } from './registerTranscribeRoute';

interface RouteOptions {
  settings: Settings;
  ocrEngine: OcrEngine;
  /** Null when the speech programs are not installed. */
  speechEngine: SpeechEngine | null;
}

export async function registerRoutes(
  server: FastifyInstance,
  { settings, ocrEngine, speechEngine }: RouteOptions,
): Promise<void> {
  await server.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new RequestError('rateLimited'),
  });
  await server.register(registerOcrRoute, { settings, ocrEngine });
  await server.register(registerTranscribeRoute, { settings, speechEngine });

  server.get('/flags', { config: { rateLimit: false } }, async () => ({
    ...settings.flags,
    speech_languages: speechEngine?.languages ?? [],
  }));
  server.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, async () => ({
    status: 'ok',
  }));
}
