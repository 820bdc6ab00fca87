import type { Result } from '../../../src/domain/Result';
import type { RequestErrorCode } from '../RequestError';
import { decodeImage } from './engine/decodeImage';
import { loadOcrModels } from './engine/loadOcrModels';
import { readPage } from './engine/readPage';
import { extractNumbers } from './extraction/extractNumbers';
import type { OcrResult } from './OcrEngine';

export type OcrWorkerResult = Result<OcrResult, RequestErrorCode>;

const modelsPromise = loadOcrModels();

/** Resolves to the worker's process ID once its models are loaded. */
export async function waitUntilReady(): Promise<number> {
  await modelsPromise;
  return process.pid;
}

export async function recognizeImage(file: Uint8Array): Promise<OcrWorkerResult> {
  const photo = await decodeImage(file);
  if (photo.status === 'error') {
    return photo;
  }
  const page = await readPage(await modelsPromise, photo.value);
  if (page.status === 'error') {
    return page;
  }
  return { status: 'ok', value: extractNumbers(page.value) };
}
