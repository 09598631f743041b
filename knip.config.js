// Knip evaluates app/app.config.ts, which requires this variable.
process.env.PUBLIC_URL = 'https://derkenar.example';

const TEST_FILES = '**/*.test.{ts,tsx}';

export default {
  // Every workspace is private, so an export that no other one imports is unused.
  includeEntryExports: true,
  // Expo loads each config plugin by its path.
  ignoreIssues: { 'app/plugins/*.ts': ['exports'] },
  workspaces: {
    // The icon renderer uses the server's sharp and the app's font.
    '.': {
      entry: ['dev/brand/renderIcons.ts'],
      ignoreDependencies: ['sharp', '@expo-google-fonts/playfair-display'],
    },
    contract: { entry: [TEST_FILES] },
    server: { entry: ['src/commands/*.ts', 'testing/registerTsx.js', TEST_FILES] },
    // style.css imports the fonts.
    meeting: {
      entry: ['src/main.ts', TEST_FILES],
      ignoreDependencies: ['@fontsource/playfair-display', '@fontsource/roboto'],
    },
    // These must be the copies that jest-expo, expo and @sentry/react-native install.
    app: {
      entry: ['plugins/*.ts', TEST_FILES],
      ignoreDependencies: ['babel-jest', 'babel-preset-expo', '@sentry/react'],
    },
    'dev/app': { ignoreDependencies: ['expo-system-ui'] },
    'dev/server': { entry: [TEST_FILES], ignoreBinaries: ['dpkg'] },
    test: {
      entry: [TEST_FILES],
      playwright: { config: ['*.config.ts'] },
      ignoreBinaries: ['mount', 'umount'],
      vitest: { config: ['**/vitest.config.ts'] },
    },
    bench: {
      entry: [
        'src/meetings/main.ts',
        'src/prohibitedTerms/measureRates.ts',
        'src/baselineServer.ts',
      ],
    },
  },
};
