// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a crash to its source map, and omits Session Replay for browsers.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel converts the modules, as in Jest and in React Native's default configuration. Expo's own
// conversion adds a getter for each export and repeats its interop helpers in each module.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
