import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { probePort } from '@derkenar/dev-server/ports';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { postJson } from '../support/http';
import { startScript } from '../support/npmScript';

const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-'));
// Only the name is kept: the command creates the database.
const database = await createTemporaryDatabase();
await database.drop();
afterAll(() => Promise.all([database.drop(), rm(emptyDirectory, { recursive: true })]));

const ports = await Promise.all([0, 0, 0].map(port => probePort(LOOPBACK_ADDRESS, port)));
const [PORT, APP_PORT, DEV_TOOLS_PORT] = ports.map(String);
const environment = {
  DATABASE_URL: database.url,
  MEDIA_DIRECTORY: emptyDirectory,
  PORT,
  APP_PORT,
  DEV_TOOLS_PORT,
  DEV_SMTP_PORT: '',
  DEV_OPENID_PORT: '',
};

test('creates and seeds the database, serves what it prints, and stops on SIGTERM', async () => {
  const script = startScript('dev', environment);
  onTestFinished(async () => void (await script.stop()));
  const summary = await script.waitForOutput('For a phone');
  const [appUrl, inboxUrl, apiUrl] = summary.match(/http:\S+/g)!.slice(-3);

  expect(await (await fetch(appUrl)).text()).toContain('Derkenar');
  expect(await (await fetch(`${apiUrl}/auth/providers`)).json()).toMatchObject({
    items: [{ id: 'local' }],
  });

  const [{ email }] = await (await fetch(`${inboxUrl}/test-logins`)).json();
  expect(summary).toContain(email);
  const { token } = (await postJson(`${inboxUrl}/test-logins/sign-in`, { email })).body;
  const feedResponse = await fetch(`${apiUrl}/feed`, {
    headers: { authorization: `Bearer ${token}`, origin: appUrl },
  });
  expect(feedResponse.headers.get('access-control-allow-origin')).toBe(appUrl);
  expect((await feedResponse.json()).items).toHaveLength(20);

  await postJson(`${apiUrl}/auth/code`, { email: 'yeni@example.com' });
  expect(await (await fetch(inboxUrl)).text()).toMatch(/yeni@example\.com.*<code>\d{6}</s);

  const { exitCode, output } = await script.stop();
  expect(exitCode, output).toBe(0);
  for (const port of ports) expect(await probePort(LOOPBACK_ADDRESS, port)).toBe(port);
}, 180_000);

test('names the variable of a busy port', async () => {
  const listener = createServer().listen(Number(APP_PORT), LOOPBACK_ADDRESS);
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { exitCode, output } = await startScript('dev', environment).result;
  expect(exitCode).toBe(1);
  expect(output.split('\n')).toEqual([
    expect.stringContaining(`Port ${APP_PORT} (APP_PORT) is in use`),
    expect.stringMatching(/APP_PORT=\d+ npm run dev$/),
  ]);
});

test.each(['dev', 'test'])('npm run %s gives the fix for an unreachable database', async name => {
  const { exitCode, output } = await startScript(name, {
    ...environment,
    DATABASE_URL: `postgres:///derkenar_dev?host=${emptyDirectory}`,
  }).result;
  expect(exitCode).toBe(1);
  expect(output.split('\n').slice(-2)).toEqual([
    expect.stringContaining(`Cannot reach PostgreSQL at ${emptyDirectory}`),
    expect.stringMatching(/^To start it: /),
  ]);
});
