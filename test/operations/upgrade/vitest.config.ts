import { defineConfig } from 'vitest/config';
import baseConfig from '../../../vitest.config.ts';
import { REPOSITORY_DIRECTORY } from '../../support/paths.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    root: REPOSITORY_DIRECTORY,
    include: ['test/operations/upgrade/storeRelease.ts'],
  },
});
