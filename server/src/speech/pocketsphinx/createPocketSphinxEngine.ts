import type { FastifyBaseLogger } from 'fastify';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Settings } from '../../readSettings';
import type { SpeechEngine } from '../SpeechEngine';
import { convertAudio, FFMPEG } from './convertAudio';
import { createDictionary } from './createDictionary';
import { createLanguageModel } from './createLanguageModel';
import { estimateSignalToNoise } from './estimateSignalToNoise';
import { readTranscript } from './readTranscript';
import { runProgram } from './runProgram';

const DECODER = 'pocketsphinx_batch';

const DECODER_OPTIONS = {
  '-adcin': 'yes',
  '-cepdir': '.',
  '-cepext': '.raw',
  '-ctl': 'recordings.ctl',
  '-lm': 'calculator.lm',
  '-dict': 'calculator.dict',
  '-hypseg': 'segmentation.txt',
  // Scores every sound of English in each frame, which `readTranscript` relies on.
  '-compallsen': 'yes',
  // The second search doubles the time and adds no accuracy with this vocabulary.
  '-fwdflat': 'no',
};

/** Below this signal-to-noise ratio, most transcripts are wrong. */
const MIN_USABLE_DECIBELS = 12;

/** Noise removal gains accuracy below this signal-to-noise ratio, and loses it above. */
const MIN_CLEAN_DECIBELS = 21;

async function findMissingDependencies(modelPaths: string[]): Promise<string[]> {
  const missingPrograms: string[] = [];
  for (const program of [FFMPEG, DECODER]) {
    await runProgram(program, []).catch(() => missingPrograms.push(program));
  }
  return [...missingPrograms, ...modelPaths.filter((modelPath) => !existsSync(modelPath))];
}

/** Resolves to null, and logs what is missing, when a program or the model is not installed. */
export async function createPocketSphinxEngine(
  { pocketSphinxModelDirectory, workerCount }: Settings,
  log: FastifyBaseLogger,
): Promise<SpeechEngine | null> {
  const acousticModelPath = path.resolve(pocketSphinxModelDirectory, 'en-us');
  const dictionaryPath = path.resolve(pocketSphinxModelDirectory, 'cmudict-en-us.dict');
  const missingDependencies = await findMissingDependencies([acousticModelPath, dictionaryPath]);
  if (missingDependencies.length > 0) {
    log.error(`/transcribe will answer 503. Not installed: ${missingDependencies.join(', ')}`);
    return null;
  }
  const inputFiles = Object.entries({
    [DECODER_OPTIONS['-ctl']]: 'recording\n',
    [DECODER_OPTIONS['-lm']]: createLanguageModel(),
    [DECODER_OPTIONS['-dict']]: createDictionary(await readFile(dictionaryPath, 'utf8')),
  });

  async function decodeRecording(
    directory: string,
    isNoisy: boolean,
    signal: AbortSignal,
  ): Promise<string> {
    for (const [fileName, content] of inputFiles) {
      await writeFile(path.join(directory, fileName), content);
    }
    const options = {
      ...DECODER_OPTIONS,
      '-hmm': acousticModelPath,
      '-remove_noise': isNoisy ? 'yes' : 'no',
    };
    const decoderArguments = Object.entries(options).flat();
    const exitCode = await runProgram(DECODER, decoderArguments, { cwd: directory, signal });
    if (exitCode !== 0) {
      throw new Error(`${DECODER} exited with code ${exitCode}`);
    }
    return readFile(path.join(directory, DECODER_OPTIONS['-hypseg']), 'utf8');
  }

  return {
    languages: ['en'],
    concurrency: workerCount,
    async transcribe(audio, _language, signal) {
      const directory = await mkdtemp(path.join(tmpdir(), 'transcription-'));
      try {
        const decibels = estimateSignalToNoise(await convertAudio(audio, directory, signal));
        if (decibels < MIN_USABLE_DECIBELS) {
          return '';
        }
        const isNoisy = decibels < MIN_CLEAN_DECIBELS;
        return readTranscript(await decodeRecording(directory, isNoisy, signal));
      } finally {
        // After a timeout, a program can still create a file while it is being killed.
        await rm(directory, { recursive: true, maxRetries: 3 });
      }
    },
  };
}
