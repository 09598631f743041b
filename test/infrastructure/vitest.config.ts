import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';
import { REPOSITORY_DIRECTORY } from '../support/paths.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    root: REPOSITORY_DIRECTORY,
    globalSetup: [baseConfig.test.globalSetup, 'test/support/buildProductionServer.ts'],
    include: ['test/**/*.infrastructure.ts'],
    // A hung connection takes its real timeout to fail.
    testTimeout: 240_000,
    // The files share one network namespace, and one of them changes its addresses.
    fileParallelism: false,
  },
});
