import { MAX_JSON_BODY_BYTES, type ErrorCode, type ServerToClientEvents } from '@derkenar/contract';
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { createClientEventRouter, type ClientEventRouter } from './clientEvents';
import type { Config } from './config';
import { RequestError } from './errors';
import { createEventRelay } from './eventRelay';
import { createKeyedQueue } from './keyedQueue';
import type { Logger } from './logger';
import {
  createPostgresAdapter,
  type RealtimeAdapter,
  type RealtimeAdapterOptions,
} from './realtimeAdapter';
import type { Authenticate, Session } from './session';
import { createUpgradeRouter, type UpgradeRouter } from './upgradeRouter';

/** How long a revoked session's socket can stay open while the link between instances is down. */
export const SESSION_CHECK_INTERVAL_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const CLOSE_TIMEOUT_MS = 1000;

export interface Realtime
  extends Pick<ClientEventRouter, 'handle' | 'handleUnverified' | 'observeEvents'>, UpgradeRouter {
  /** Runs `deliver`, an event's delivery or a fan-out, after earlier ones with this key. Logs its failure. */
  deliverInOrder(key: string, deliver: () => Promise<void>): void;
  /** Emits to every socket of each reader, on every instance. Call it after commit. */
  emitToUsers<Event extends keyof ServerToClientEvents>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<ServerToClientEvents[Event]>
  ): void;
  /** Closes the sockets of a revoked session, on every instance. */
  disconnectSession(sessionId: string): void;
  getSocketCount(): number;
  /** Whether this instance is connected to the service that carries events between instances. */
  isLinkUp(): boolean;
  /** Refuses new sockets and events, acknowledges the admitted events, and closes every socket. */
  drain(): Promise<void>;
  /** Publishes the pending deliveries and releases the adapter. Call it after `drain`. */
  close(): Promise<void>;
}

interface RealtimeOptions {
  httpServer: HttpServer;
  config: Config;
  logger: Logger;
  authenticate: Authenticate;
  /** Returns those of `sessionIds` that `authenticate` would still accept. */
  filterLiveSessions(this: void, sessionIds: string[]): Promise<string[]>;
  /** Throws while the server takes no new work. */
  assertCapacity(this: void): void;
}

interface SocketData {
  session: Session;
}

type ReaderSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

async function createRealtimeAdapter(options: RealtimeAdapterOptions): Promise<RealtimeAdapter> {
  const { redisUrl } = options.config;
  if (!redisUrl) return createPostgresAdapter(options);
  return (await import('./redisAdapter')).createRedisAdapter(redisUrl, options);
}

/** Sends the buffered packets first. A phone that lost its network never answers the close frame. */
async function closeTransport(socket: ReaderSocket): Promise<void> {
  const connection = socket.request.socket;
  socket.conn.close();
  await once(connection, 'close', { signal: AbortSignal.timeout(CLOSE_TIMEOUT_MS) }).catch(() =>
    connection.destroy(),
  );
}

/** Serves Socket.IO on `httpServer`. Resolves once other instances' events arrive here. */
export async function createRealtime({
  httpServer,
  config,
  logger,
  authenticate,
  filterLiveSessions,
  assertCapacity,
}: RealtimeOptions): Promise<Realtime> {
  let isDraining = false;
  let isClosed = false;
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(
    httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      destroyUpgrade: false,
      maxHttpBufferSize: MAX_JSON_BODY_BYTES,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      allowRequest: (_request, callback) => callback(null, !isDraining),
    },
  );
  const upgradeRouter = createUpgradeRouter(httpServer, io.path());
  const localSockets = io.sockets.sockets;
  const clientEventRouter = createClientEventRouter(authenticate, admitWork, logger);
  const runInOrder = createKeyedQueue();
  const eventRelay = createEventRelay(io, closeStaleSockets);

  /** Closes the sockets that were open at `lossTime`. Their clients reconnect and catch up. */
  function closeStaleSockets(lossTime: number): void {
    const sockets = [...localSockets.values()].filter(
      socket => socket.handshake.issued <= lossTime,
    );
    if (sockets.length === 0) return;
    logger.warn({ socketCount: sockets.length }, 'closing sockets that may have missed events');
    for (const socket of sockets) socket.conn.close();
  }

  function admitWork(): void {
    if (isDraining) throw new RequestError('service_unavailable', { retryAfterSeconds: 1 });
    assertCapacity();
  }

  /** Sets `socket.data.session`. Returns the reason when the token is not accepted. */
  async function authenticateSocket(socket: ReaderSocket): Promise<ErrorCode | undefined> {
    try {
      socket.data.session = await authenticate(socket.handshake.auth.token);
      return socket.data.session.viewer ? undefined : 'profile_required';
    } catch (error) {
      if (error instanceof RequestError) return error.code;
      logger.warn({ err: error }, 'socket authentication failed');
      return 'service_unavailable';
    }
  }

  async function disconnectRevokedSockets(sockets: ReaderSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    try {
      const liveIds = new Set(
        await filterLiveSessions(sockets.map(socket => socket.data.session.id)),
      );
      for (const socket of sockets)
        if (!liveIds.has(socket.data.session.id)) socket.disconnect(true);
    } catch (error) {
      logger.warn({ err: error }, 'session check failed');
      // A client reconnects after a closed transport, and stays away after disconnect().
      for (const socket of sockets) socket.conn.close();
    }
  }

  io.use((socket, next) => {
    try {
      admitWork();
    } catch (error) {
      return next(error as RequestError);
    }
    void authenticateSocket(socket).then(errorCode => next(errorCode && new Error(errorCode)));
  });
  io.on('connection', socket => {
    const { id, accountId } = socket.data.session;
    void socket.join([getUserRoom(accountId), getSessionRoom(id)]);
    clientEventRouter.attach(socket, accountId);
    // A revocation during the handshake found no socket in the session's room.
    void disconnectRevokedSockets([socket]);
  });

  const adapter = await createRealtimeAdapter({
    config,
    logger,
    onSubscribed: () => closeStaleSockets(Infinity),
  });
  io.adapter(adapter.createNamespaceAdapter);
  await adapter.waitForSubscription();
  const sessionCheckTimer = setInterval(
    () => void disconnectRevokedSockets([...localSockets.values()]),
    SESSION_CHECK_INTERVAL_MS,
  );

  return {
    handle: clientEventRouter.handle,
    handleUnverified: clientEventRouter.handleUnverified,
    handleUpgrade: upgradeRouter.handleUpgrade,
    observeEvents: clientEventRouter.observeEvents,
    getSocketCount: () => localSockets.size,
    isLinkUp: adapter.isConnected,
    deliverInOrder(key, deliver) {
      runInOrder(key, deliver).catch((error: unknown) =>
        logger.warn({ err: error, key }, 'delivery failed'),
      );
    },
    emitToUsers(userIds, name, ...payload) {
      if (!isClosed) eventRelay.emitEvent({ rooms: userIds.map(getUserRoom), name, payload });
    },
    disconnectSession(sessionId) {
      if (!isClosed) eventRelay.disconnectRoom(getSessionRoom(sessionId));
    },
    // io.close() would also close httpServer, which its owner does.
    async drain() {
      isDraining = true;
      clearInterval(sessionCheckTimer);
      await clientEventRouter.drain();
      await Promise.all([...localSockets.values()].map(closeTransport));
      io.engine.close();
    },
    async close() {
      await runInOrder.drain();
      isClosed = true;
      eventRelay.close();
      await io.sockets.adapter.close();
      await adapter.close();
    },
  };
}
