import type { Result } from '../domain/Result';

export type PickedText = Result<string, 'cancelled' | 'tooLarge'>;

/** Reads and writes UTF-8 files. */
export interface TextFiles {
  /** Writes a file for the share sheet, replacing any earlier one named `fileName`. */
  writeTemporaryFile: (
    fileName: string,
    text: string,
  ) => Promise<{ uri: string; byteCount: number }>;
  /** Opens the system's file picker. A file over `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickedText>;
}
