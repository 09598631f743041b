import { bookRoutes, postRoutes, systemRoutes } from '@derkenar/contract';
import { createErrorReply, startFakeApi } from '@derkenar/dev-server/fakeApi/startFakeApi';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../app/src/services/api/client';
import { Connectivity } from '../../app/src/services/api/connectivity';
import { waitUntil } from './device';

const HEALTHY_REPLY = { status: 200, body: { status: 'ok' } };
const LIKE_INPUT = { params: { id: '7' } };

async function setUpClient(timeoutMs?: number) {
  const api = await startFakeApi(() => HEALTHY_REPLY);
  onTestFinished(api.close);
  const onUnauthorized = vi.fn();
  const client = createApiClient({
    baseUrl: api.url,
    token: 'secret',
    getLocale: () => 'en',
    onUnauthorized,
    timeoutMs,
  });
  return { api, client, onUnauthorized };
}

test('sends the token, the locale and an encoded query', async () => {
  const { api, client } = await setUpClient();
  await client.call(bookRoutes.searchBooks, { query: { q: 'ı&k' } });
  expect(api.requests).toMatchObject([
    {
      line: 'GET /books?q=%C4%B1%26k',
      headers: { authorization: 'Bearer secret', 'accept-language': 'en' },
    },
  ]);
});

test('declares no content type on a write without a body', async () => {
  const { api, client } = await setUpClient();
  api.queueReplies('PUT', { status: 204 });
  await client.call(postRoutes.likePost, LIKE_INPUT);
  expect(api.requests[0]?.headers).not.toHaveProperty('content-type');
});

test('returns the bearer header only for URLs of the own origin', () => {
  const client = createApiClient({
    baseUrl: 'https://api.test',
    token: 'secret',
    getLocale: () => 'tr',
  });
  expect(client.getAuthHeaders('https://api.test/media/1')).toEqual({
    Authorization: 'Bearer secret',
  });
  for (const origin of [
    'http://api.test',
    'https://api.test:8443',
    'https://api.test.other.test',
    'https://api.test@other.test',
  ]) {
    expect(client.getAuthHeaders(`${origin}/media/1`)).toBeUndefined();
  }
});

test('retries a read after a dropped connection and a 5xx', async () => {
  const { api, client } = await setUpClient();
  api.queueReplies('GET', 'drop', createErrorReply('internal_error'));
  await expect(client.call(systemRoutes.getHealth)).resolves.toEqual({ status: 'ok' });
  expect(api.requests).toHaveLength(3);
});

test.each([
  ['network_error', 'drop'],
  ['internal_error', createErrorReply('internal_error')],
  ['invalid_response', { status: 200, body: '<html>Wi-Fi sign-in</html>' }],
  ['invalid_response', { status: 401, body: '<html>Proxy sign-in</html>' }],
] as const)('rejects a write with %s, without a retry or a refusal', async (code, reply) => {
  const { api, client, onUnauthorized } = await setUpClient();
  api.queueReplies('PUT', reply);
  await expect(client.call(postRoutes.likePost, LIKE_INPUT)).rejects.toMatchObject({
    code,
    isRefusal: false,
  });
  expect(api.requests).toHaveLength(1);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each(['unauthorized', 'forbidden', 'invalid_input', 'rate_limited'] as const)(
  'does not retry a read after %s',
  async code => {
    const { api, client, onUnauthorized } = await setUpClient();
    api.queueReplies('GET', createErrorReply(code));
    await expect(client.call(systemRoutes.getHealth)).rejects.toMatchObject({
      code,
      isFromServer: true,
    });
    expect(api.requests).toHaveLength(1);
    expect(onUnauthorized).toHaveBeenCalledTimes(code === 'unauthorized' ? 1 : 0);
  },
);

test('treats a proxy’s 413 as a refusal', async () => {
  const { api, client } = await setUpClient();
  api.queueReplies('POST', { status: 413, body: '<html>Too large</html>' });
  await expect(client.uploadPhoto(new Blob(['a']))).rejects.toMatchObject({
    isRefusal: true,
    message: 'What you sent is too large.',
  });
});

test('times out a call and an upload that get no reply', async () => {
  const { api, client } = await setUpClient(100);
  api.queueReplies('', 'timeout', 'timeout');
  await expect(client.call(systemRoutes.getHealth)).rejects.toMatchObject({ code: 'timeout' });
  await expect(client.uploadPhoto(new Blob(['a']))).rejects.toMatchObject({ code: 'timeout' });
});

test('uploads the multipart field "file" and reports progress', async () => {
  const { api, client } = await setUpClient();
  const onProgress = vi.fn();
  await client.uploadPhoto(new Blob(['jpeg-bytes']), { onProgress });
  expect(api.requests[0]?.headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(api.requests[0]?.body).toMatch(/name="file"[^]*jpeg-bytes/);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('reports offline after an unanswered request, not a cancelled one, and recovers by polling', async () => {
  const { api, client } = await setUpClient();
  const connectivity = new Connectivity(client);
  onTestFinished(connectivity.start());
  await expect(
    client.call(systemRoutes.getHealth, {}, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(connectivity.isOffline()).toBe(false);

  api.queueReplies('PUT', 'drop');
  await expect(client.call(postRoutes.likePost, LIKE_INPUT)).rejects.toThrow();
  expect(connectivity.isOffline()).toBe(true);
  await waitUntil(() => expect(connectivity.isOffline()).toBe(false));
  expect(api.requests.at(-1)?.line).toBe('GET /health');
});
