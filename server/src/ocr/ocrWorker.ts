import type { Result } from '../../../src/domain/Result';
import type { RequestErrorCode } from '../RequestError';
import { decodeImage } from './engine/decodeImage';
import { loadOcrModels } from './engine/loadOcrModels';
import { readPage } from './engine/readPage';
import { extractNumbers } from './extraction/extractNumbers';
import type { OcrResult } from './OcrEngine';

export type OcrWorkerResult = Result<OcrResult, RequestErrorCode>;

let modelsPromise = loadOcrModels();

/** Frees the working memory, about 250 MB, that ONNX Runtime keeps between runs. */
async function reloadModels(): Promise<void> {
  const models = await modelsPromise;
  await models.release();
  modelsPromise = loadOcrModels();
}

/** Resolves to the worker's process ID once its models are loaded. */
export async function waitUntilReady(): Promise<number> {
  await modelsPromise;
  return process.pid;
}

export async function recognizeImage(file: Uint8Array): Promise<OcrWorkerResult> {
  const photo = await decodeImage(file, reloadModels);
  if (photo.status === 'error') {
    return photo;
  }
  const page = await readPage(await modelsPromise, photo.value);
  if (page.status === 'error') {
    return page;
  }
  return { status: 'ok', value: extractNumbers(page.value) };
}
