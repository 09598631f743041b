import type { ErrorCode, ServerToClientEvents } from '@derkenar/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { computeBackoffMs } from '../api/backoff';

const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const REVOKED_SESSION_CODE: ErrorCode = 'unauthorized';

export interface RealtimeEvents extends ServerToClientEvents {
  /** Follows every connection. No event is stored meanwhile, so fetch what was missed. */
  connect: () => void;
}

export interface RealtimeClient {
  /** Connects, and stays connected until the returned function is called. */
  start: () => () => void;
  /** Returns the unsubscribe function. */
  subscribe: <Event extends keyof RealtimeEvents>(
    event: Event,
    listener: RealtimeEvents[Event],
  ) => () => void;
}

interface RealtimeClientOptions {
  apiUrl: string;
  token: string;
  onUnauthorized: () => void;
}

/** Creates the owner of one session's socket. It has no side effects until `start`. */
export function createRealtimeClient({
  apiUrl,
  token,
  onUnauthorized,
}: RealtimeClientOptions): RealtimeClient {
  // Socket.IO would read a path in its URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket: Socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: BASE_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself only after a transport failure, never after a refusal.
  function scheduleRetry(): void {
    const delayMs = computeBackoffMs(refusalCount, BASE_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  function skipBackoff(isAvailable: boolean): void {
    if (isAvailable && !socket.connected) socket.disconnect().connect();
  }

  socket.on('connect', () => (refusalCount = 0));
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') scheduleRetry();
  });
  socket.on('connect_error', error => {
    if (socket.active) return;
    if (error.message === REVOKED_SESSION_CODE) onUnauthorized();
    else scheduleRetry();
  });

  return {
    start() {
      socket.connect();
      const unsubscribeFunctions = [
        focusManager.subscribe(skipBackoff),
        onlineManager.subscribe(skipBackoff),
      ];
      return () => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
    subscribe(event, listener) {
      socket.on<string>(event, listener);
      return () => socket.off<string>(event, listener);
    },
  };
}
