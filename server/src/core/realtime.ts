import type { Server as HttpServer } from 'node:http';
import { MAX_JSON_BODY_BYTES, type ServerToClientEvents } from '@derkenar/contract';
import { Server } from 'socket.io';
import type { Config } from './config';
import type { Logger } from './logger';
import type { Authenticate } from './session';

export interface Realtime {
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

export async function createRealtime({
  httpServer,
  authenticate,
}: RealtimeOptions): Promise<Realtime> {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
  });
  io.use((socket, next) => {
    authenticate(socket.handshake.auth.token)
      .then(session => socket.join([`user:${session.accountId}`, `session:${session.id}`]))
      .then(() => next(), next);
  });
  return {
    emitToUsers(userIds, event, ...payload) {
      if (userIds.length > 0)
        io.to(userIds.map(userId => `user:${userId}`)).emit(event as string, ...payload);
    },
    disconnectSession: sessionId => io.in(`session:${sessionId}`).disconnectSockets(true),
    async close() {
      io.engine.close();
    },
  };
}
