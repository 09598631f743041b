import { randomUUID } from 'node:crypto';
import { authRoutes, userRoutes } from '@derkenar/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../../../testing/apiClient';
import { createTestServer } from '../../../testing/testServer';
import { UndeliverableMailError } from '../../adapters/mailer';
import { authJobs } from './jobs';

const server = await createTestServer({ environment: { TRUSTED_PROXIES: '192.0.2.1' } });
const INVALID_CODE = { status: 422, code: 'invalid_code' };
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function sendCodeRequest(body = {}, options = {}) {
  return server.signedOut.getOutcome(authRoutes.requestSignInCode, {
    body: { email, ...body },
    ...options,
  });
}

function skipResendInterval() {
  return server.runSql(`UPDATE rate_limits SET expires_at = now() WHERE key LIKE 'codeResend:%'`);
}

async function requestCode(body = {}) {
  await skipResendInterval();
  expect(await sendCodeRequest(body)).toEqual({ status: 200 });
  const codes = server.sentMails.at(-1).text.match(/\d{6}/g);
  expect(codes).toHaveLength(1);
  return codes[0];
}

function verifyCode(code, body = {}) {
  return server.signedOut.getOutcome(authRoutes.verifySignInCode, {
    body: { email, code, ...body },
  });
}

async function signInWithCode(address) {
  const code = await requestCode({ email: address });
  return server.signedOut.call(authRoutes.verifySignInCode, {
    body: { email: address, code, deviceName: 'Pixel 8' },
  });
}

function sendWrongCodes(code, attemptCount, body) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(wrongCode, body)));
}

async function countAcceptedRequests(requestCount, getOptions) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    await skipResendInterval();
    if ((await sendCodeRequest({}, getOptions(index))).status === 200) acceptedCount += 1;
  }
  return acceptedCount;
}

describe('sign-in codes', () => {
  test('gives one account to two spellings of an address', async () => {
    const first = await signInWithCode('ALI@EXAMPLE.COM ');
    expect(first.user).toBeNull();
    const user = await createApiClient(server.app, first.token).call(userRoutes.saveProfile, {
      body: {
        handle: 'ali',
        displayName: 'Ali',
        city: 'Van',
        ageBand: 'adult',
        acceptsRules: true,
      },
    });
    expect((await signInWithCode('ali@example.com')).user).toMatchObject({
      id: user.id,
      email: 'ali@example.com',
    });
  });

  test('accepts a code once, under concurrent use too', async () => {
    const code = await requestCode();
    const outcomes = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual([200, 422, 422]);
  });

  test.each([
    [4, { status: 200 }],
    [5, INVALID_CODE],
  ])('answers the right code after %d wrong attempts with %j', async (attemptCount, expected) => {
    const code = await requestCode();
    await sendWrongCodes(code, attemptCount);
    expect(await verifyCode(code)).toMatchObject(expected);
  });

  test('keeps a code and its attempts to one challenge', async () => {
    const code = await requestCode({ challenge: 'own' });
    await sendWrongCodes(await requestCode({ challenge: 'other' }), 6, { challenge: 'other' });
    expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
    expect(await verifyCode(code, { challenge: 'own' })).toEqual({ status: 200 });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    await server.runSql(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
    expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
  });

  test('writes the mail in the request language', async () => {
    await sendCodeRequest({}, { headers: { 'accept-language': 'en-GB,en;q=0.9' } });
    expect(server.sentMails.at(-1).subject).toBe('Your Derkenar sign-in code');
  });

  test('returns 503 during a mail outage, keeps the earlier code and allows a retry', async () => {
    const code = await requestCode();
    await skipResendInterval();
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('Scripted mail outage'),
    );
    expect(await sendCodeRequest()).toMatchObject({ status: 503, code: 'mail_unavailable' });
    expect(await verifyCode(code)).toEqual({ status: 200 });
    expect(await sendCodeRequest()).toEqual({ status: 200 });
  });

  test('returns 422 for the email field when the recipient is refused', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new UndeliverableMailError());
    expect(await sendCodeRequest()).toMatchObject({
      status: 422,
      fields: { email: expect.any(String) },
    });
  });
});

describe('rate limits', () => {
  test('refuses a second code within 30 seconds, with Retry-After', async () => {
    await requestCode();
    const response = await server.signedOut.send(authRoutes.requestSignInCode, { body: { email } });
    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toSatisfy(
      seconds => seconds >= 1 && seconds <= 30,
    );
  });

  test('allows an address 10 codes a day from one IP address, whatever it forwards', async () => {
    expect(
      await countAcceptedRequests(12, index => ({
        headers: { 'x-forwarded-for': `198.51.100.${index}` },
      })),
    ).toBe(10);
  });

  test('treats an IPv6 /64 as one address', async () => {
    expect(
      await countAcceptedRequests(12, index => ({ remoteAddress: `2001:db8::${index}` })),
    ).toBe(10);
  });

  test('allows an address 30 codes a day through the trusted proxy', async () => {
    expect(
      await countAcceptedRequests(32, index => ({
        remoteAddress: '192.0.2.1',
        headers: { 'x-forwarded-for': `198.51.100.${index}` },
      })),
    ).toBe(30);
  });
});

describe('sessions', () => {
  test('lists devices and revokes one without the others', async () => {
    const reader = await server.createReader();
    const phone = createApiClient(server.app, (await signInWithCode(reader.email)).token);
    const { items } = await reader.call(authRoutes.listSessions);
    expect(items).toMatchObject([{ deviceName: 'Pixel 8', isCurrent: false }, { isCurrent: true }]);
    await reader.call(authRoutes.revokeSession, { params: items[0] });
    expect(await phone.getOutcome(userRoutes.getCurrentUser)).toMatchObject({ status: 401 });
    await reader.call(authRoutes.signOut);
    expect(await reader.getOutcome(userRoutes.getCurrentUser)).toMatchObject({ status: 401 });
  });

  test('expires and purges a session after 180 idle days, and use renews one', async () => {
    const [idleReader, activeReader] = [await server.createReader(), await server.createReader()];
    for (let step = 0; step < 2; step += 1) {
      await server.runSql(`UPDATE sessions SET last_used_at = last_used_at - interval '100 days'`);
      await activeReader.call(userRoutes.getCurrentUser);
    }
    expect(await idleReader.getOutcome(userRoutes.getCurrentUser)).toMatchObject({ status: 401 });
    await authJobs[0].run(server.context);
    expect(await server.runSql('SELECT account_id FROM sessions')).toEqual([
      { account_id: activeReader.id },
    ]);
  });
});
