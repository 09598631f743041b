import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, test } from 'vitest';
import { readSampleReaders } from '../seed/sampleData';
import { buildDevTools } from './buildDevTools';

const APP_ORIGIN = 'http://localhost:8081';
const MARKUP = '<img src=x>';

const server = await createTestServer();
const [login, absentLogin] = readSampleReaders().filter(reader => reader.isTestLogin);
const { id } = await server.createReader({ handle: login.handle, displayName: login.displayName });
await server.runSql('UPDATE accounts SET email = $1 WHERE id = $2', [login.email, id]);
const otherReader = await server.createReader();
const devTools = await buildDevTools({
  context: server.context,
  mails: [
    {
      recipients: [MARKUP],
      subject: MARKUP,
      text: MARKUP,
      signInCode: null,
      receivedAt: new Date(),
    },
  ],
  appOrigins: [APP_ORIGIN],
});

function signIn(email: unknown) {
  return devTools.inject({ method: 'POST', url: '/test-logins/sign-in', payload: { email } });
}

test('lists the test logins that exist, and signs in as one', async () => {
  const { email, displayName, handle } = login;
  expect((await devTools.inject('/test-logins')).json()).toEqual([{ email, displayName, handle }]);
  expect((await signIn(email)).json()).toMatchObject({ token: expect.any(String), user: { id } });
});

test('returns 422 for any other email', async () => {
  for (const email of [otherReader.email, absentLogin.email, undefined, 1]) {
    expect((await signIn(email)).statusCode).toBe(422);
  }
});

test('allows only the origins and hosts of the app', async () => {
  const listLogins = (headers: Record<string, string>) =>
    devTools.inject({ url: '/test-logins', headers });
  const header = 'access-control-allow-origin';
  expect((await listLogins({ origin: APP_ORIGIN })).headers[header]).toBe(APP_ORIGIN);
  expect((await listLogins({ origin: 'https://other.example' })).headers[header]).toBeUndefined();
  expect((await listLogins({ host: 'other.example' })).statusCode).toBe(403);
});

test('escapes the recipients, subject and text of a mail', async () => {
  const { body } = await devTools.inject('/');
  expect(body).not.toContain(MARKUP);
  expect(body.match(/&lt;img src=x&gt;/g)).toHaveLength(3);
});
