import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  globalSetup: [baseConfig.globalSetup, './support/buildProductionServer.ts'],
  grep: /@acceptance/,
  // A network namespace holds one Janus.
  workers: 1,
  use: { hasCluster: true },
});
