import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { startJanus } from '@derkenar/dev-server/mediaServers/mediaServers';
import type { Environment } from '@derkenar/server/core/config';
import { startInstance, type Instance } from './instance';
import { allocatePort } from './ports';
import { startLoadBalancer, startObjectStore, startRedis } from './services';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Starts nginx, Redis, SeaweedFS and Janus for two API instances. */
export async function startCluster() {
  const instancePorts = [allocatePort(), allocatePort()];
  const services = await Promise.all([
    startLoadBalancer(instancePorts),
    startRedis(),
    startObjectStore(),
    startJanus(),
  ]);
  const [{ port }, redis, objectStore, janus] = services;
  let instances: Instance[] = [];

  return {
    environment: {
      ...objectStore.environment,
      ...janus.environment,
      REDIS_URL: redis.url,
      TRUSTED_PROXIES: LOOPBACK_ADDRESS,
    },
    async startInstances(environment: Environment) {
      instances = await Promise.all(
        instancePorts.map(instancePort => startInstance(environment, instancePort)),
      );
    },
    forwardRequest(request: IncomingMessage, response: ServerResponse) {
      const { method, url: path, headers } = request;
      const upstream = sendRequest({ host: LOOPBACK_ADDRESS, port, method, path, headers }, reply =>
        pipeline(reply, response.writeHead(reply.statusCode!, reply.headers), () => {}),
      );
      request.pipe(upstream).on('error', () => response.destroy());
    },
    forwardUpgrade({ url, headers }: IncomingMessage, socket: Socket) {
      const upstream = connect({ host: LOOPBACK_ADDRESS, port, noDelay: true });
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
      pipeline(socket, upstream, socket, () => {});
    },
    stopInstances: () => Promise.all(instances.map(instance => instance.stop('SIGKILL'))),
    stopServices: () => Promise.all(services.map(service => service.stop())),
  };
}
