// Knip evaluates app/app.config.ts, which requires this variable.
process.env.PUBLIC_URL = 'https://derkenar.example';

const TEST_FILES = '**/*.test.{ts,tsx}';

export default {
  // Every workspace is private, so an export that no other one imports is unused.
  includeEntryExports: true,
  workspaces: {
    '.': { entry: ['dev/brand/renderIcons.ts'] },
    contract: { entry: [TEST_FILES] },
    server: { entry: ['src/main.ts', 'src/commands/*.ts', TEST_FILES] },
    app: { entry: [TEST_FILES] },
    'dev/app': {},
    'dev/server': { entry: [TEST_FILES] },
    test: { entry: [TEST_FILES], playwright: { config: ['*.config.ts'] } },
    bench: { entry: [TEST_FILES] },
  },
};
