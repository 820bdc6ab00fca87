import type { Language } from '../domain/languages/Language';
import type { Result } from '../domain/Result';

export type BackendErrorCode = 'timeout' | 'unavailable' | 'unreadable';

/** The box of one printed number. Coordinates are fractions, from 0 to 1, of the image's size. */
export interface NumberRegion {
  number: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ExtractedNumbers {
  /** Distinct decimal strings, the likely total first. */
  numbers: string[];
  regions?: NumberRegion[];
}

/** The bytes of an `audio/mp4` file. */
export type Recording = Uint8Array<ArrayBuffer>;

/** Neither method rejects. After `signal` aborts, the result is an error that callers ignore. */
export interface RecognitionService {
  extractNumbers: (
    imageBase64: string,
    signal?: AbortSignal,
  ) => Promise<Result<ExtractedNumbers, BackendErrorCode>>;
  /** `text` is empty for silence. */
  transcribe: (
    audio: Recording,
    language: Language,
    signal?: AbortSignal,
  ) => Promise<Result<{ text: string }, BackendErrorCode>>;
}
