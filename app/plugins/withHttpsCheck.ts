import { withDangerousMod, type ConfigPlugin, type Mod } from 'expo/config-plugins';

/** Stops `expo prebuild` unless `apiUrl` is HTTPS. An exported bundle may still use loopback. */
const withHttpsCheck: ConfigPlugin<{ apiUrl: string }> = (config, { apiUrl }) => {
  const assertHttps: Mod<unknown> = mod => {
    if (apiUrl.startsWith('https:')) return mod;
    throw new Error(`PUBLIC_URL must use https: in a native build, received "${apiUrl}"`);
  };
  return withDangerousMod(withDangerousMod(config, ['ios', assertHttps]), ['android', assertHttps]);
};

export default withHttpsCheck;
