import { tmpdir } from 'node:os';
import createExpoConfig from './app.config';

function createConfig(publicUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, PUBLIC_URL: publicUrl });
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
