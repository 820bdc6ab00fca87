import type { Rectangle } from './geometry';

/** One occurrence of `number`, in fractions of the image as displayed after EXIF orientation. */
interface NumberRegion extends Rectangle {
  number: string;
}

export interface OcrResult {
  numbers: string[];
  regions: NumberRegion[];
}

export interface OcrEngine {
  /** Rejects with a `RequestError` when `image` is unacceptable. */
  extractNumbers(image: Uint8Array, signal: AbortSignal): Promise<OcrResult>;
  close(): Promise<void>;
}
