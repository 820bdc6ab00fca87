import type { FastifyBaseLogger } from 'fastify';
import path from 'node:path';
import { Tinypool } from 'tinypool';

import { RequestError } from '../RequestError';
import type { OcrEngine } from './OcrEngine';
import type { OcrWorkerResult } from './ocrWorker';

/** Limits glibc to one heap. One per thread would fragment the worker's memory. */
const WORKER_ENVIRONMENT = { MALLOC_ARENA_MAX: '1' };

/** Runs OCR in child processes, which the pool replaces when they crash or time out. */
export async function createOcrEngine(
  workerCount: number,
  log: FastifyBaseLogger,
): Promise<OcrEngine> {
  const pool = new Tinypool({
    filename: path.join(__dirname, 'ocrWorker.ts'),
    // Stopping ONNX Runtime in a worker thread would abort the whole process.
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: ['--import', 'tsx'],
    env: WORKER_ENVIRONMENT,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  pool.on('error', (error) => log.error({ err: error }, 'An idle OCR worker failed'));

  const workerPids: number[] = await Promise.all(
    Array.from({ length: workerCount }, () => pool.run({}, { name: 'waitUntilReady' })),
  );
  log.info({ workerPids }, 'OCR workers are ready');

  return {
    async extractNumbers(image, signal) {
      const result: OcrWorkerResult = await pool.run(image, { name: 'recognizeImage', signal });
      if (result.status === 'error') {
        throw new RequestError(result.code);
      }
      return result.value;
    },
    close: () => pool.destroy(),
  };
}
