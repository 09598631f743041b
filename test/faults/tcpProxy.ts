import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { getDatabaseLocation } from '@derkenar/dev-server/postgres/location';

/** Forwards a loopback port to `target`, until a test breaks it. */
async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'refuse' | 'hang' = 'forward';
  let acceptedCount = 0;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, client => {
    acceptedCount += 1;
    trackSocket(client);
    if (mode === 'refuse') return client.resetAndDestroy();
    if (mode === 'hang') return client.resume();
    const upstream = trackSocket(connect({ ...target, noDelay: true }));
    client.on('close', () => upstream.destroy()).pipe(upstream);
    upstream.on('close', () => client.end()).pipe(client);
  }).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** The number of connections that clients have opened so far. */
    getAcceptedCount: () => acceptedCount,
    dropConnections,
    /** Closes the open connections, and resets new ones. */
    refuseConnections() {
      mode = 'refuse';
      dropConnections();
    },
    /** Discards the data of open and new connections without closing them, even after `restore`. */
    hangConnections() {
      mode = 'hang';
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore() {
      mode = 'forward';
    },
    stop() {
      server.close();
      dropConnections();
    },
  };
}

/** Starts a proxy for the service at `serviceUrl`. Its `url` replaces that URL. */
export async function startServiceProxy(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const proxy = await startTcpProxy({ host: url.hostname, port: Number(url.port) });
  url.port = String(proxy.port);
  return { ...proxy, url: url.href };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, role, databaseName } = getDatabaseLocation(databaseUrl);
  const proxy = await startTcpProxy({ path: path.join(host, `.s.PGSQL.${port}`) });
  return { ...proxy, url: `postgres://${role}@${LOOPBACK_ADDRESS}:${proxy.port}/${databaseName}` };
}
