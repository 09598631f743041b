const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/*.test.ts', '<rootDir>/src/**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro reads this module's source too; its precompiled gesture callbacks are not worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/(Reanimated\\w+)$':
        'react-native-gesture-handler/src/components/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the lazily loaded React Native modules.
  testTimeout: 60_000,
};
