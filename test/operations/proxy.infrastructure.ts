import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { allocatePort } from '../cluster/ports';
import { startLoadBalancer } from '../cluster/services';

const REQUEST_COUNT = 6;

let ports: number[];
let loadBalancer: Awaited<ReturnType<typeof startLoadBalancer>>;
beforeEach(async () => {
  ports = [allocatePort(), allocatePort()];
  loadBalancer = await startLoadBalancer(ports);
  return loadBalancer.stop;
});

/** Unlike an instance on a busy machine, this always restarts within nginx's `fail_timeout`. */
async function startUpstream(port: number, statusCode = 200) {
  const server = createServer((_request, response) => response.writeHead(statusCode).end());
  const upstream = { connectionCount: 0, stop: () => server.close().closeAllConnections() };
  server.on('connection', () => (upstream.connectionCount += 1));
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(upstream.stop);
  return upstream;
}

async function listStatuses() {
  const statuses = new Set<number>();
  for (let index = 0; index < REQUEST_COUNT; index += 1)
    statuses.add((await fetch(`${loadBalancer.url}/books?q=gizli`)).status);
  return [...statuses].sort();
}

test('the documented proxy answers throughout a rolling restart', async () => {
  const upstreams = await Promise.all(ports.map(port => startUpstream(port)));
  for (const [index, upstream] of upstreams.entries()) {
    upstream.stop();
    expect(await listStatuses()).toEqual([200]);
    await startUpstream(ports[index]);
  }
});

test('the documented proxy keeps its connections to overloaded instances', async () => {
  const upstreams = await Promise.all(ports.map(port => startUpstream(port, 503)));
  expect(await listStatuses()).toEqual([503]);
  expect(upstreams).toMatchObject([{ connectionCount: 1 }, { connectionCount: 1 }]);
});

test("the documented proxy logs no failed request's URL or client address", async () => {
  expect(await listStatuses()).toEqual([502]);
  expect(await loadBalancer.readErrorLog()).not.toMatch(/gizli|client:/);
});
