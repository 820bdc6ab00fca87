import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';
import baseConfig from '../playwright.config';

const PORT = process.env.BENCHMARK_PORT ?? '8177';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.timings.ts',
  // The first test waits for Metro to build and minify the bundle.
  timeout: 360_000,
  workers: 2,
  reporter: [['dot'], ['./TimingReporter.ts']],
  use: {
    ...baseConfig.use,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: {
      ...CHROMIUM_LAUNCH_OPTIONS,
      // Hermes interprets its bytecode, so V8 does too.
      args: [...CHROMIUM_LAUNCH_OPTIONS.args, '--js-flags=--jitless'],
    },
  },
  webServer: {
    ...baseConfig.webServer,
    command: `npm run dev -- --no-dev --minify --port ${PORT}`,
    url: `http://localhost:${PORT}`,
  },
});
