import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,meeting,dev/server,test,bench}/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    // Test files share no module state, and importing the server once for each worker is faster.
    isolate: false,
    // A busy CI machine can exceed the real timeouts of a server under test.
    retry: process.env.CI ? 2 : 0,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
