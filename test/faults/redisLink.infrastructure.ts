import { authRoutes, clientEvents } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { createClub } from '@derkenar/server/testing/clubs';
import { connectSocket, waitForEvent } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startEntryPoint, startInstance } from '../cluster/instance';
import { allocatePort } from '../cluster/ports';
import { startRedis } from '../cluster/services';
import { fetchRoute } from '../support/http';
import { startServiceProxy } from './tcpProxy';
import { WAIT_OPTIONS } from './writeLoad';

// An instance has two Redis clients, and its publisher discards its queue at the 21st failure.
const QUEUE_DISCARD_CONNECTION_COUNT = 2 * 23;

const redis = await startRedis();
const server = await createTestServer();
const environment = { ...server.environment, REDIS_URL: redis.url };
const linkedInstance = await startInstance(environment);
afterAll(() => linkedInstance.stop('SIGKILL').then(redis.stop));
const [admin, member] = [await server.createReader(), await server.createReader()];
const { channelId } = await createClub(admin, [member]);

async function startRedisProxy() {
  const proxy = await startServiceProxy(redis.url);
  onTestFinished(proxy.stop);
  return proxy;
}

async function startSecondInstance(variables) {
  const instance = await startInstance({ ...environment, ...variables });
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

async function sendMessage(socket) {
  const payload = { channelId, idempotencyKey: randomUUID(), text: 'Merhaba' };
  return (await socket.emitWithAck(clientEvents.sendMessage.name, payload)).data;
}

async function expectDelivery(senderSocket, receiverSocket) {
  const { id } = await sendMessage(senderSocket);
  await expect
    .poll(() => receiverSocket.receivedEvents, WAIT_OPTIONS)
    .toContainEqual({ event: 'message:new', payload: expect.objectContaining({ id }) });
}

test("an instance's sockets reconnect after only another instance lost Redis", async () => {
  const proxy = await startRedisProxy();
  const instance = await startSecondInstance({ REDIS_URL: proxy.url });
  const revokedSession = await server.signIn(member.email);
  const adminSocket = await connectSocket(instance.url, admin.token);
  const memberSocket = await connectSocket(linkedInstance.url, member.token);
  const revokedSocket = await connectSocket(linkedInstance.url, revokedSession.token);
  const disconnections = [adminSocket, memberSocket].map(socket =>
    waitForEvent(socket, 'disconnect'),
  );

  proxy.refuseConnections();
  await sendMessage(adminSocket);
  await fetchRoute(instance.url, revokedSession.token, authRoutes.signOut);
  const expectedCount = proxy.getAcceptedCount() + QUEUE_DISCARD_CONNECTION_COUNT;
  await expect.poll(proxy.getAcceptedCount, WAIT_OPTIONS).toBeGreaterThan(expectedCount);
  proxy.restore();

  expect(await Promise.all(disconnections)).toEqual(['transport close', 'transport close']);
  await expectDelivery(
    await connectSocket(instance.url, admin.token),
    await connectSocket(linkedInstance.url, member.token),
  );
  expect(revokedSocket).toMatchObject({ connected: false, receivedEvents: [] });
});

test('an instance starts without Redis, reports the link as down, and connects later', async () => {
  const proxy = await startRedisProxy();
  proxy.refuseConnections();
  const metricsPort = String(allocatePort());
  const instance = await startSecondInstance({ REDIS_URL: proxy.url, METRICS_PORT: metricsPort });
  const readMetrics = async () =>
    (await fetch(`http://${LOOPBACK_ADDRESS}:${metricsPort}/metrics`)).text();
  expect((await fetch(`${instance.url}/health`)).status).toBe(200);
  expect(await readMetrics()).toMatch(/^derkenar_event_link_up 0$/m);
  const disconnection = waitForEvent(await connectSocket(instance.url, member.token), 'disconnect');

  proxy.restore();
  expect(await disconnection).toBe('transport close');
  await expect.poll(readMetrics, WAIT_OPTIONS).toMatch(/^derkenar_event_link_up 1$/m);
  await expectDelivery(
    await connectSocket(linkedInstance.url, admin.token),
    await connectSocket(instance.url, member.token),
  );
});

test('an instance exits when Redis refuses its credentials', async () => {
  const REDIS_URL = redis.url.replace('//', '//derkenar:wrong@');
  expect(await startEntryPoint('main', { ...environment, REDIS_URL }).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Redis refused REDIS_URL: WRONGPASS'),
  });
});
