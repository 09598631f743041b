import { defineConfig } from '@playwright/test';
import browserConfig from './playwright.config';

export default defineConfig(browserConfig, {
  testDir: 'screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 900_000,
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1),
  },
});
