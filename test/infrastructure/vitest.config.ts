import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/infrastructure/*.infrastructure.ts'],
    // The files share one network namespace, and one of them changes its addresses.
    fileParallelism: false,
  },
});
