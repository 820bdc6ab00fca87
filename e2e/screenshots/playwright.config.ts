import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'en').split(',');

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screens.ts',
  projects: LANGUAGES.map((language) => ({ name: language, use: { language } })),
});
