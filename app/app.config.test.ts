import { tmpdir } from 'node:os';
import createExpoConfig from './app.config';
import withHttpsCheck from './plugins/withHttpsCheck';

function createConfig(publicUrl, variables = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, PUBLIC_URL: publicUrl, ...variables });
  return createExpoConfig({ projectRoot: `${tmpdir()}/derkenar-absent/app` });
}

afterEach(() => jest.restoreAllMocks());

test('derives apiUrl and universal links from an HTTPS PUBLIC_URL', () => {
  const config = createConfig('https://kitap.example/');
  expect(config.extra.apiUrl).toBe('https://kitap.example');
  expect(config.ios.associatedDomains).toEqual(['applinks:kitap.example']);
  expect(config.android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'kitap.example', pathPrefix: '/open/' },
  ]);
});

test.each(['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000'])(
  'accepts loopback PUBLIC_URL %s without universal links',
  publicUrl => {
    expect(createConfig(publicUrl)).toMatchObject({
      extra: { apiUrl: publicUrl },
      ios: { associatedDomains: [] },
    });
  },
);

test.each([
  [undefined, 'PUBLIC_URL is required'],
  ['kitap.example', 'PUBLIC_URL must use https:'],
  ['http://kitap.example', 'PUBLIC_URL must use https:'],
  ['http://localhost.kitap.example', 'PUBLIC_URL must use https:'],
])('rejects PUBLIC_URL %s', (publicUrl, expectedMessage) => {
  expect(() => createConfig(publicUrl)).toThrow(expectedMessage);
});

test.each(['0', '1.2', '2100000001'])('rejects BUILD_NUMBER %s', BUILD_NUMBER => {
  expect(() => createConfig('https://kitap.example', { BUILD_NUMBER })).toThrow('BUILD_NUMBER');
});

test('declares crash data in the privacy manifest only with SENTRY_DSN', () => {
  const getManifest = SENTRY_DSN =>
    JSON.stringify(createConfig('https://kitap.example', { SENTRY_DSN }).ios.privacyManifests);
  expect(getManifest('')).not.toContain('CrashData');
  expect(getManifest('https://key@sentry.example/1')).toContain('CrashData');
});

test.each(['ios', 'android'])(
  'stops a native %s build with a loopback PUBLIC_URL',
  async platform => {
    const config = createConfig('http://localhost:3000');
    const [, options] = config.plugins.find(([name]) => name.includes('withHttpsCheck'));
    const { dangerous } = withHttpsCheck(config, options).mods[platform];
    await expect(dangerous({ ...config, modRequest: {} })).rejects.toThrow(
      'PUBLIC_URL must use https: in a native build, received "http://localhost:3000"',
    );
  },
);
