import { execFileSync } from 'node:child_process';

/** Launch options for the system's Chromium: `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic'],
};
