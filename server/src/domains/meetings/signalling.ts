import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { hostname } from 'node:os';
import {
  MAX_JSON_BODY_BYTES,
  MEETING_HEARTBEAT_INTERVAL_MS,
  MEETING_PAGE_PATH,
} from '@derkenar/contract';
import { WebSocket, WebSocketServer } from 'ws';
import type { ServerContext } from '../../core/context';
import type { Logger } from '../../core/logger';
import { createAccessListener } from './accessListener';
import { acquireLease } from './leaseQueries';
import { MeetingRoom, type JoinSignal } from './meetingRoom';
import { SignalSocket } from './signalSocket';
import { verifyMeetingToken } from './tokens';

const SOCKET_PATH = `${MEETING_PAGE_PATH}socket`;
/** Marks a socket from another instance, which is never relayed a second time. */
const RELAY_HEADER = 'x-meeting-relay';
const JOIN_TIMEOUT_MS = 10_000;

function getListenUrl(httpServer: Server): string {
  const { address, port } = httpServer.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://${hostname()}:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

/** Passes a page's signals to and from the instance that hosts its meeting. Media goes directly. */
function relayToHost(
  socket: SignalSocket,
  join: JoinSignal,
  hostUrl: string,
  logger: Logger,
): void {
  const hostSocket = new WebSocket(new URL(SOCKET_PATH, hostUrl), {
    headers: { [RELAY_HEADER]: '1' },
    handshakeTimeout: JOIN_TIMEOUT_MS,
  });
  hostSocket.on('open', () => {
    hostSocket.send(JSON.stringify(join));
    socket.setReceiver(signal => hostSocket.send(JSON.stringify(signal)));
  });
  hostSocket.on('message', (data: Buffer) => socket.sendJson(data.toString()));
  hostSocket.on('error', error => logger.warn({ err: error, hostUrl }, 'meeting host unreachable'));
  hostSocket.on('close', () => socket.close());
  socket.addCloseListener(() => hostSocket.terminate());
}

/** Accepts meeting pages' WebSockets and hosts their rooms. Returns the function that stops it. */
export function serveSignalling(httpServer: Server, context: ServerContext): () => Promise<void> {
  const { config, database, logger, realtime } = context;
  const hostId = randomUUID();
  const rooms = new Map<string, MeetingRoom>();
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_JSON_BODY_BYTES });
  const accessListener = createAccessListener(context, () => {
    for (const room of rooms.values()) room.requestReconciliation();
  });
  const heartbeatTimer = setInterval(() => {
    if (rooms.size > 0) void accessListener.ensureConnected();
    for (const room of rooms.values()) room.runHeartbeat();
  }, MEETING_HEARTBEAT_INTERVAL_MS).unref();

  async function admitSocket(
    socket: SignalSocket,
    join: JoinSignal,
    isRelayed: boolean,
  ): Promise<void> {
    const claims = await verifyMeetingToken(config, join.token);
    if (claims === 'expired') return socket.close({ type: 'tokenExpired' });
    if (claims === 'invalid') return socket.close({ type: 'end', reason: 'invalid_token' });
    if (!socket.isOpen) return;

    const { eventId } = claims;
    const hostUrl = config.instanceUrl ?? getListenUrl(httpServer);
    const [lease] = await Promise.all([
      acquireLease(database, { eventId, hostId, hostUrl }),
      accessListener.ensureConnected(),
    ]);
    if (!socket.isOpen) return;
    if (lease.hostId === hostId) {
      const room =
        rooms.get(eventId) ?? new MeetingRoom(context, lease, () => rooms.delete(eventId));
      rooms.set(eventId, room);
      return room.admitParticipant(socket, claims, join);
    }
    if (!isRelayed) return relayToHost(socket, join, lease.hostUrl, logger);
    throw new Error(
      `The meeting's host is not at ${lease.hostUrl}: it has restarted, or its INSTANCE_URL is wrong`,
    );
  }

  realtime.handleUpgrade(SOCKET_PATH, (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, webSocket => {
      const socket = new SignalSocket(webSocket);
      const joinTimer = setTimeout(() => webSocket.terminate(), JOIN_TIMEOUT_MS).unref();
      socket.setReceiver(signal => {
        if (signal.type !== 'join') return webSocket.terminate();
        clearTimeout(joinTimer);
        socket.setReceiver(undefined);
        admitSocket(socket, signal, RELAY_HEADER in request.headers).catch((error: unknown) => {
          logger.warn({ err: error }, 'meeting join failed');
          socket.close();
        });
      });
    });
  });

  return async () => {
    clearInterval(heartbeatTimer);
    socketServer.close();
    const closures = [...rooms.values()].map(room => room.close());
    for (const webSocket of socketServer.clients) webSocket.terminate();
    await Promise.all([...closures, accessListener.close(), context.mediaEngine.close()]);
  };
}
