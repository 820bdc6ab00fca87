import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_AUDIO_SECONDS } from '../../limits';
import { RequestError } from '../../RequestError';
import { runProgram } from './runProgram';

export const FFMPEG = 'ffmpeg';

const SAMPLE_RATE_HZ = 16_000;

// The input is a file because an MP4 index can follow the audio, out of a pipe's reach.
// prettier-ignore
const FFMPEG_ARGUMENTS = [
  '-nostdin', '-protocol_whitelist', 'file', '-f', 'mov', '-i', 'recording.m4a',
  '-t', String(MAX_AUDIO_SECONDS), '-ar', String(SAMPLE_RATE_HZ), '-ac', '1',
  '-f', 's16le', 'recording.raw',
];

/** Returns the samples of the MP4 file `audio`, and leaves them in `directory` as recording.raw. */
export async function convertAudio(
  audio: Buffer,
  directory: string,
  signal: AbortSignal,
): Promise<Int16Array> {
  await writeFile(path.join(directory, 'recording.m4a'), audio);
  const exitCode = await runProgram(FFMPEG, FFMPEG_ARGUMENTS, { cwd: directory, signal });
  if (exitCode !== 0) {
    throw new RequestError('invalidAudio');
  }
  const bytes = new Uint8Array(await readFile(path.join(directory, 'recording.raw')));
  const samples = new Int16Array(bytes.buffer);
  if (samples.length >= MAX_AUDIO_SECONDS * SAMPLE_RATE_HZ) {
    throw new RequestError('audioTooLong');
  }
  return samples;
}
