import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLocalEnvironment, LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { startSmtpServer } from '@derkenar/dev-server/mail/startSmtpServer';
import { probePort } from '@derkenar/dev-server/ports';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { withClient } from '@derkenar/server/core/connection';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import buildProductionServer from '../support/buildProductionServer';
import { postJson } from '../support/http';
import { startScript } from '../support/npmScript';
import { REPOSITORY_DIRECTORY } from '../support/paths';
import { isDevelopmentSource, readSourceMaps } from './sourceMaps';

beforeAll(buildProductionServer);

test('the build holds nothing from dev/ or test/', () => {
  const sourcePaths = readSourceMaps(path.join(REPOSITORY_DIRECTORY, 'server/dist'))
    .flatMap(({ mapPath, sources }) => sources.map(source => path.resolve(mapPath, '..', source)))
    .map(sourcePath => path.relative(REPOSITORY_DIRECTORY, sourcePath));
  expect(sourcePaths).toContain('server/src/buildServer.ts');
  expect(sourcePaths.filter(isDevelopmentSource)).toEqual([]);
});

test('npm start names every invalid variable, and prints no secret', async () => {
  const { exitCode, output } = await startScript('start', {
    DATABASE_URL: 'mysql://derkenar:hunter2@db.example/derkenar',
    SECRET_KEY: 'hunter2',
    SMTP_URL: '',
    MAIL_FROM: '',
    PUBLIC_URL: 'http://derkenar.example',
  }).result;
  expect(exitCode).toBe(1);
  expect(output.split('\n')).toEqual([
    'DATABASE_URL must use the postgres: or postgresql: scheme, received "mysql:"',
    'SECRET_KEY must have at least 32 characters',
    'SMTP_URL is required',
    'MAIL_FROM is required',
    'PUBLIC_URL must use the https: scheme unless its host is loopback',
  ]);
});

describe('two instances that start together on an empty database', async () => {
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-media-'));
  let instances: Awaited<ReturnType<typeof startInstance>>[] = [];

  async function startInstance() {
    const port = await probePort(LOOPBACK_ADDRESS, 0);
    const url = `http://${LOOPBACK_ADDRESS}:${port}`;
    const script = startScript('start', {
      ...createLocalEnvironment(database.url),
      SECRET_KEY: 'a key that both instances have in common',
      SMTP_URL: smtpServer.url,
      MEDIA_DIRECTORY: mediaDirectory,
      PUBLIC_URL: url,
      HOST: LOOPBACK_ADDRESS,
      PORT: String(port),
      LOG_LEVEL: 'info',
    });
    return { ...script, url };
  }

  beforeAll(async () => {
    instances = [await startInstance(), await startInstance()];
    await Promise.all(instances.map(instance => instance.waitForOutput('Server listening')));
  });

  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    await Promise.all([
      smtpServer.stop(),
      database.drop(),
      rm(mediaDirectory, { recursive: true }),
    ]);
  });

  test('both serve /health, with no sample data or test login', async () => {
    for (const { url } of instances) {
      expect((await fetch(`${url}/health`)).status).toBe(200);
      expect((await fetch(`${url}/test-logins`)).status).toBe(404);
    }
    const { rowCount } = await withClient(database.url, client =>
      client.query('SELECT FROM accounts UNION ALL SELECT FROM books'),
    );
    expect(rowCount).toBe(0);
  });

  test('a code that one mails over SMTP signs in at the other', async () => {
    const email = 'okur@example.com';
    await postJson(`${instances[0].url}/auth/code`, { email });
    expect(smtpServer.mails).toMatchObject([{ recipients: [email] }]);
    const code = smtpServer.mails[0].signInCode;
    expect(await postJson(`${instances[1].url}/auth/verify`, { email, code })).toEqual({
      status: 200,
      body: { token: expect.any(String), user: null },
    });
  });

  test('the reader is told when the mail server is down', async () => {
    await smtpServer.stop();
    const response = await postJson(`${instances[0].url}/auth/code`, { email: 'ali@example.com' });
    expect(response).toEqual({
      status: 503,
      body: { code: 'mail_unavailable', message: expect.stringMatching(/e-posta/i) },
    });
  });

  test('both exit with 0 on SIGTERM, and have logged no address', async () => {
    for (const instance of instances) {
      const { exitCode, output } = await instance.stop();
      expect(exitCode, output).toBe(0);
      expect(output).not.toContain('@example.com');
      await expect(fetch(`${instance.url}/health`)).rejects.toThrow('fetch failed');
    }
  });
});
