import { createLogger } from '@derkenar/server/core/logger';
import { connectSocket, waitForEvent } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { startInstance } from '../cluster/instance';
import { startDatabaseProxy } from './tcpProxy';
import { WAIT_OPTIONS } from './writeLoad';

const server = await createTestServer({ logger: createLogger('silent') });

test('an instance without Redis receives events again after its database connections hung', async () => {
  const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
  onTestFinished(proxy.stop);
  const instance = await startInstance({
    ...server.environment,
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '1',
  });
  onTestFinished(() => instance.stop('SIGKILL'));
  const reader = await server.createReader();
  const disconnection = waitForEvent(await connectSocket(instance.url, reader.token), 'disconnect');
  proxy.hangConnections();
  proxy.restore();
  expect(await disconnection).toBe('transport close');

  let socket;
  async function countDeliveries() {
    if (!socket?.connected) socket = await connectSocket(instance.url, reader.token);
    server.context.realtime.emitToUsers([reader.id], 'notifications:changed');
    return socket.receivedEvents.length;
  }
  await expect.poll(countDeliveries, WAIT_OPTIONS).toBeGreaterThan(0);
});
