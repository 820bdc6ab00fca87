import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Command = [program: string, ...programArguments: string[]];

const ENCODING_ARGUMENTS = '-v error -ar 44100 -ac 1 -c:a aac -b:a 64k output.m4a'.split(' ');

function createRecording(...commands: Command[]): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'synthesized-'));
  try {
    for (const [program, ...programArguments] of commands) {
      execFileSync(program, programArguments, { cwd: directory });
    }
    return readFileSync(path.join(directory, 'output.m4a'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns an MP4 file in which a Flite voice says `text`, passed through an ffmpeg filter graph. */
export function synthesizeSpeech(text: string, voice = 'slt', filterGraph = 'anull'): Buffer {
  return createRecording(
    ['flite', '-voice', voice, '-t', text, '-o', 'speech.wav'],
    ['ffmpeg', '-i', 'speech.wav', '-filter_complex', filterGraph, ...ENCODING_ARGUMENTS],
  );
}

/** Returns an MP4 file of an ffmpeg audio source, such as "anullsrc=duration=2" for silence. */
export function synthesizeSound(source: string): Buffer {
  return createRecording(['ffmpeg', '-f', 'lavfi', '-i', source, ...ENCODING_ARGUMENTS]);
}

/** Returns a filter graph that adds pink noise about `decibels` below the speech. */
export function createNoiseFilter(decibels: number): string {
  // At an amplitude of 0.5, the noise has the level of the normalized speech: -20 dBFS.
  const amplitude = 0.5 / 10 ** (decibels / 20);
  return [
    'loudnorm=I=-20,aresample=16000[speech]',
    `anoisesrc=color=pink:amplitude=${amplitude}:seed=1:r=16000[noise]`,
    '[speech][noise]amix=duration=first:normalize=0',
  ].join(';');
}
