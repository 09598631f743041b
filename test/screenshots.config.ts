import { defineConfig } from '@playwright/test';
import browserConfig from './playwright.config';

export default defineConfig(browserConfig, {
  testDir: 'screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  use: {
    viewport: { width: Number(process.env.SCREENSHOT_WIDTH || 390), height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1),
  },
});
