import { authRoutes, bookRoutes, postRoutes, userRoutes } from '@derkenar/contract';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { createPost } from '../../../testing/content';
import { listenOnLoopback } from '../../../testing/sockets';
import { createTestServer } from '../../../testing/testServer';
import { buildServer } from '../../buildServer';
import { createLogger } from '../logger';

const logLines = [];
const logger = createLogger('debug', { write: line => logLines.push(line) });
const server = await createTestServer({ logger });
const reader = await server.createReader();
const headers = { 'content-type': 'application/json' };

test.each([
  ['malformed JSON', { headers, body: '{"text":' }, 400, 'malformed_request'],
  ['a __proto__ key', { headers, body: '{"__proto__":{}}' }, 400, 'malformed_request'],
  [
    'another content type',
    { headers: { 'content-type': 'text/plain' }, body: 'a' },
    400,
    'malformed_request',
  ],
  ['a body over 256 KB', { body: { text: 'a'.repeat(263_000) } }, 413, 'payload_too_large'],
  ['no body', { headers }, 422, 'invalid_input'],
  ['an array', { body: [] }, 422, 'invalid_input'],
])('refuses %s', async (_name, input, status, code) => {
  expect(await reader.getOutcome(postRoutes.createPost, input)).toMatchObject({ status, code });
});

test('accepts the JSON content type on a route without a body', async () => {
  expect(
    await reader.getOutcome(postRoutes.likePost, { params: await createPost(reader), headers }),
  ).toEqual({ status: 204 });
});

test.each(['abc', '0', '-1', '9223372036854775808', '1'.repeat(300), '\0'])(
  'returns 404 for id %j',
  async id => {
    expect(await reader.getOutcome(postRoutes.getPost, { params: { id } })).toMatchObject({
      status: 404,
      code: 'not_found',
    });
  },
);

test('returns 422 for a foreign cursor', async () => {
  expect(await reader.getOutcome(postRoutes.getFeed, { query: { cursor: 'abc' } })).toMatchObject({
    status: 422,
  });
});

test.each([
  [undefined, 'Oturumun sona ermiş. Yeniden giriş yap.'],
  ['de', 'Oturumun sona ermiş. Yeniden giriş yap.'],
  ['de, en-US;q=0.8, tr;q=0.5', 'Your session has ended. Sign in again.'],
])('answers Accept-Language %s', async (language, message) => {
  const outcome = await server.signedOut.getOutcome(userRoutes.getCurrentUser, {
    headers: language && { 'accept-language': language },
  });
  expect(outcome.message).toBe(message);
});

test.each([
  ['/health', "default-src 'none';frame-ancestors 'none'"],
  ['/unknown', "default-src 'none';frame-ancestors 'none'"],
  ['/legal/privacy', expect.stringContaining("script-src 'self';")],
])('sends security headers with %s', async (url, policy) => {
  expect((await server.app.inject({ url })).headers).toMatchObject({
    'content-security-policy': policy,
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('logs no token, email address or user text', async () => {
  await server.signedOut.call(authRoutes.requestSignInCode, {
    body: { email: 'gizli@example.com' },
  });
  await reader.send(bookRoutes.searchBooks, { query: { q: 'gizli' } });
  await createPost(reader, { text: 'gizli' });
  await server.app.inject('/gizli');
  logger.error(
    { err: await server.runSql('SELECT $1::integer', ['gizli']).catch(error => error) },
    'failed',
  );
  logger.error({ err: new Error('550 <gizli@example.com> refused') }, 'failed');
  const log = logLines.join('');
  expect(log).toContain('"route":"/posts"');
  expect(log).not.toContain('gizli');
  expect(log).not.toContain(reader.token);
});

test('shuts down while a connection has sent no request', async () => {
  const { app } = await buildServer(server.context.config, server.context, logger);
  const { hostname, port } = new URL(await listenOnLoopback({ app }));
  const closure = once(connect(Number(port), hostname), 'close');
  await once(app.server, 'connection');
  await app.close();
  expect(await closure).toEqual([false]);
});
