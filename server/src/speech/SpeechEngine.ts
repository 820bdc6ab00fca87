import type { Language } from '../../../src/domain/languages/Language';

export interface SpeechEngine {
  languages: Language[];
  /** The number of recordings that it may process at once. */
  concurrency: number;
  /** Resolves to the text of an MP4 file. Rejects with a `RequestError` when that is invalid. */
  transcribe(audio: Buffer, language: Language, signal: AbortSignal): Promise<string>;
}
