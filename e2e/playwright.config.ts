import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PORT = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: ROOT_DIRECTORY,
    url: `http://localhost:${PORT}`,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
