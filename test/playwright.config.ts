import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { loadEnvironmentFile } from '@derkenar/server/core/runCommand';
import { defineConfig } from '@playwright/test';
import { MEETING_CHROMIUM_ARGUMENTS } from './meetings/chromiumArguments';

loadEnvironmentFile();
// Each worker loads this file again, with the environment that the global set-up left.
process.env.BROWSER_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.spec.ts',
  globalSetup: './harness/globalSetup.ts',
  outputDir: `../test-results/${process.env.BROWSER_RUN_ID}`,
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passed only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
        ...MEETING_CHROMIUM_ARGUMENTS,
      ],
    },
  },
});
