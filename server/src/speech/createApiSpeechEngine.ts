import { type } from 'arktype';

import type { Language } from '../../../src/domain/languages/Language';
import type { TranscriptionApiSettings } from '../readSettings';
import { RequestError } from '../RequestError';
import type { SpeechEngine } from './SpeechEngine';

const MAX_CONCURRENT_REQUESTS = 16;

/** The API takes ISO 639-1 codes, and Whisper knows Norwegian only as "no". */
const API_LANGUAGE_CODES: Partial<Record<Language, string>> = {
  nb: 'no',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh',
};

const replySchema = type({ text: 'string' });

/** Transcribes through an endpoint compatible with OpenAI's `POST /v1/audio/transcriptions`. */
export function createApiSpeechEngine(settings: TranscriptionApiSettings): SpeechEngine {
  return {
    languages: settings.languages,
    concurrency: MAX_CONCURRENT_REQUESTS,
    async transcribe(audio, language, signal) {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(audio)], { type: 'audio/mp4' }), 'recording.m4a');
      form.set('model', settings.model);
      form.set('language', API_LANGUAGE_CODES[language] ?? language);
      form.set('response_format', 'json');

      const response = await fetch(settings.url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${settings.key}` },
        body: form,
        signal,
      });
      // A JSON syntax error quotes the body, which must not reach the log.
      const reply: unknown = await response.json().catch(() => null);
      if (response.ok && replySchema.allows(reply)) {
        return reply.text.trim();
      }
      throw new RequestError(
        response.status === 400 ? 'invalidAudio' : 'engineUnavailable',
        new Error(`TRANSCRIPTION_API_URL returned status ${response.status} and no "text"`),
      );
    },
  };
}
