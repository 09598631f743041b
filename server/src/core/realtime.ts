import { MAX_JSON_BODY_BYTES, type ErrorCode, type ServerToClientEvents } from '@derkenar/contract';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { createClientEventRouter, type ClientEventRouter } from './clientEvents';
import type { Config } from './config';
import { RequestError } from './errors';
import { createKeyedQueue } from './keyedQueue';
import type { Logger } from './logger';
import { createRealtimeAdapter } from './realtimeAdapter';
import type { Authenticate, Session } from './session';

/** How long a revoked session's socket can stay open if `disconnectSession`'s message is lost. */
export const SESSION_CHECK_INTERVAL_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;

export interface Realtime extends Pick<ClientEventRouter, 'handle'> {
  /** Runs `deliver`, which reads recipients and emits, after earlier deliveries with this key. */
  deliverInOrder(key: string, deliver: () => Promise<void>): void;
  /** Emits to every socket of each reader, on every instance. Call it after commit. */
  emitToUsers<Event extends keyof ServerToClientEvents>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<ServerToClientEvents[Event]>
  ): void;
  /** Closes the sockets of a revoked session, on every instance. */
  disconnectSession(sessionId: string): void;
  close(): Promise<void>;
}

interface RealtimeOptions {
  httpServer: HttpServer;
  config: Config;
  logger: Logger;
  authenticate: Authenticate;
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

/** Serves Socket.IO on `httpServer`. Resolves once other instances' events arrive here. */
export async function createRealtime({
  httpServer,
  config,
  logger,
  authenticate,
}: RealtimeOptions): Promise<Realtime> {
  let isClosed = false;
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(
    httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BODY_BYTES,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      allowRequest: (_request, callback) => callback(null, !isClosed),
    },
  );
  const localSockets = io.sockets.sockets;
  const clientEventRouter = createClientEventRouter(authenticate, logger);
  const runInOrder = createKeyedQueue();

  /** Refreshes `socket.data.session`. Returns the reason when the token is not accepted. */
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

  async function disconnectIfRevoked(socket: ReaderSocket): Promise<void> {
    const errorCode = await authenticateSocket(socket);
    // A client reconnects after a closed transport, and stays away after disconnect().
    if (errorCode === 'service_unavailable') socket.conn.close();
    else if (errorCode) socket.disconnect(true);
  }

  async function checkSessions(): Promise<void> {
    for (const socket of localSockets.values()) await disconnectIfRevoked(socket);
  }

  io.use((socket, next) => {
    void authenticateSocket(socket).then(errorCode => next(errorCode && new Error(errorCode)));
  });
  io.on('connection', socket => {
    const { id, accountId } = socket.data.session;
    void socket.join([getUserRoom(accountId), getSessionRoom(id)]);
    clientEventRouter.attach(socket);
    // A revocation during the handshake found no socket in the session's room.
    void disconnectIfRevoked(socket);
  });

  const closeAdapter = await new Promise<() => Promise<void>>(resolve => {
    const adapter = createRealtimeAdapter({
      databaseUrl: config.databaseUrl,
      logger,
      onSubscribed() {
        // Open sockets missed events while nothing listened. Clients catch up when they reconnect.
        for (const socket of localSockets.values()) socket.conn.close();
        resolve(() => adapter.close());
      },
    });
    io.adapter(adapter.createNamespaceAdapter);
  });
  const sessionCheckTimer = setInterval(() => void checkSessions(), SESSION_CHECK_INTERVAL_MS);

  return {
    handle: clientEventRouter.handle,
    deliverInOrder(key, deliver) {
      runInOrder(key, deliver).catch((error: unknown) =>
        logger.warn({ err: error }, 'delivery failed'),
      );
    },
    emitToUsers(userIds, event, ...payload) {
      // An empty list of rooms would address every socket.
      if (!isClosed && userIds.length > 0)
        io.to(userIds.map(getUserRoom)).emit(event as string, ...payload);
    },
    disconnectSession(sessionId) {
      if (isClosed) return;
      // The adapter reaches local sockets only after it has published.
      io.local.in(getSessionRoom(sessionId)).disconnectSockets(true);
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    // io.close() would also close httpServer, which its owner does.
    async close() {
      isClosed = true;
      clearInterval(sessionCheckTimer);
      // A phone that lost its network never answers a close frame, and would delay the shutdown.
      for (const socket of localSockets.values()) socket.request.socket.destroy();
      io.engine.close();
      await io.sockets.adapter.close();
      await closeAdapter();
    },
  };
}
