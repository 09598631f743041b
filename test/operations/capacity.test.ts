import { clientEvents, postRoutes } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { probePort } from '@derkenar/dev-server/ports';
import { MAX_WAITING_QUERIES_PER_CONNECTION } from '@derkenar/server/core/admission';
import { serveMetrics } from '@derkenar/server/core/metrics';
import { connectSocket, listenOnLoopback } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';

const server = await createTestServer({ environment: { DATABASE_POOL_SIZE: '1' } });
const { database, config } = server.context;
const metricsPort = await probePort(LOOPBACK_ADDRESS, 0);
await serveMetrics(server.app, { ...server.context, config: { ...config, metricsPort } });
const url = await listenOnLoopback(server);
const reader = await server.createReader();

function joinChannel(socket) {
  return socket.emitWithAck(clientEvents.join.name, { channelId: '1' });
}

// Runs before any refusal, since the limits are lower for MAX_BURST_MS after one.
test('serves a burst below capacity that arrives on new connections', async () => {
  const requestCount = MAX_WAITING_QUERIES_PER_CONNECTION / 2;
  const statuses = await Promise.all(
    Array.from({ length: requestCount }, async () => {
      const response = await fetch(url + postRoutes.getFeed.path, {
        headers: { authorization: `Bearer ${reader.token}` },
      });
      await response.arrayBuffer();
      return response.status;
    }),
  );
  expect(statuses).toEqual(Array(requestCount).fill(200));
});

test('refuses new work past capacity, stays live, and recovers', async () => {
  const socket = await connectSocket(url, reader.token);
  let releaseConnection = () => {};
  const release = new Promise<void>(resolve => (releaseConnection = resolve));
  onTestFinished(() => releaseConnection());
  const admittedWork = Promise.allSettled([
    database.runTransaction(() => release),
    ...Array.from({ length: MAX_WAITING_QUERIES_PER_CONNECTION }, () => server.runSql('SELECT')),
  ]);

  const refusal = await reader.send(postRoutes.getFeed);
  expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([503, '1']);
  expect(await joinChannel(socket)).toMatchObject({
    code: 'service_unavailable',
    retryAfterSeconds: 1,
  });
  await expect(connectSocket(url, reader.token)).rejects.toThrow('service_unavailable');
  expect((await server.app.inject('/health')).statusCode).toBe(503);
  expect((await server.app.inject('/health/live')).statusCode).toBe(200);

  releaseConnection();
  await admittedWork;
  expect(await reader.getOutcome(postRoutes.getFeed)).toEqual({ status: 200 });
  expect(await joinChannel(socket)).toMatchObject({ code: 'forbidden' });
});

test('serves metrics only on METRICS_PORT, with no label that a client chose', async () => {
  const socket = await connectSocket(url, reader.token);
  await socket.emitWithAck('gizli');
  await server.app.inject('/gizli');
  await reader.send(postRoutes.getPost, { params: { id: 'gizli' } });

  const metrics = await (await fetch(`http://${LOOPBACK_ADDRESS}:${metricsPort}/metrics`)).text();
  expect(metrics).toContain('_seconds_count{method="GET",route="/posts/:id",status="404"} 1');
  expect(metrics).toContain('_seconds_count{method="SOCKET",route="unknown",status="404"} 1');
  expect(metrics).toContain('derkenar_jobs{state="failed"} 0');
  expect(metrics).toMatch(/^derkenar_sockets [12]$/m);
  expect(metrics).not.toContain('gizli');
  expect((await server.app.inject('/metrics')).statusCode).toBe(404);
});
