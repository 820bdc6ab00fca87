import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Resolves to the exit code, or null if a signal ended the program. Rejects when the program cannot
 * start or `signal` aborts. Its output is discarded, because it can quote a transcript.
 */
export async function runProgram(
  program: string,
  programArguments: string[],
  options: { cwd?: string; signal?: AbortSignal } = {},
): Promise<number | null> {
  const child = spawn(program, programArguments, {
    ...options,
    stdio: 'ignore',
    killSignal: 'SIGKILL',
  });
  await once(child, 'exit');
  return child.exitCode;
}
