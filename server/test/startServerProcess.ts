import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  workerPids: number[];
  logLines: string[];
  /** Sends SIGTERM, and resolves to the exit code. */
  stop: () => Promise<number | null>;
}

/** Starts the real server on an ephemeral loopback port. It inherits only `PATH`. */
export function startServerProcess(variables: Record<string, string> = {}): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '..'),
    env: {
      NODE_ENV: 'production',
      PATH: process.env.PATH,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '10000',
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(child, 'close');
  const logLines: string[] = [];
  const workerPids: number[] = [];

  async function stop(): Promise<number | null> {
    child.kill();
    await closeEvent;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const entry: { msg: string; workerPids?: number[] } = JSON.parse(line);
      logLines.push(line);
      workerPids.push(...(entry.workerPids ?? []));
      const url = /^Server listening at (.+)/.exec(entry.msg)?.[1];
      if (url !== undefined) {
        resolve({ url, workerPids, logLines, stop });
      }
    });
  });
}
