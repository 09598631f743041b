import {
  ERROR_STATUSES,
  type Acknowledgement,
  type ClientEventDefinition,
  type ClientEventResult,
  type ErrorCode,
  type Locale,
  type ServerToClientEvents,
} from '@derkenar/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { computeBackoffMs } from '../api/backoff';
import { ApiError } from '../api/errors';

const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const DEFAULT_TIMEOUT_MS = 15_000;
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
  /** Resolves with the acknowledgement's data or rejects with an `ApiError`. Nothing is buffered. */
  emitEvent: <Event extends ClientEventDefinition>(
    event: Event,
    payload: z.input<Event['payload']>,
  ) => Promise<ClientEventResult<Event>>;
  /** Connects now if it is waiting to. */
  reconnect: () => void;
}

interface RealtimeClientOptions {
  apiUrl: string;
  token: string;
  getLocale: () => Locale;
  onUnauthorized: () => void;
  /** The limit for an acknowledgement. */
  timeoutMs?: number;
}

/** Creates the owner of one session's socket. It has no side effects until `start`. */
export function createRealtimeClient({
  apiUrl,
  token,
  getLocale,
  onUnauthorized,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RealtimeClientOptions): RealtimeClient {
  // Socket.IO would read a path in its URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket: Socket = io(origin, {
    path: pathname,
    auth: sendAuth => sendAuth({ token, locale: getLocale() }),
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

  async function emitEvent<Event extends ClientEventDefinition>(
    { name }: Event,
    payload: z.input<Event['payload']>,
  ): Promise<ClientEventResult<Event>> {
    const message = `Event ${name} received no acknowledgement`;
    if (!socket.connected) throw new ApiError({ code: 'network_error', message });
    const reply = (await socket
      .timeout(timeoutMs)
      .emitWithAck(name, payload)
      .catch(() => {
        if (!socket.connected) throw new ApiError({ code: 'network_error', message });
        // After a change of network, a dead connection looks open until its heartbeat times out.
        socket.disconnect().connect();
        throw new ApiError({ code: 'timeout', message });
      })) as Acknowledgement<ClientEventResult<Event>>;
    if (reply.ok) return reply.data;
    const code = reply.code as ErrorCode;
    if (code === REVOKED_SESSION_CODE) onUnauthorized();
    // A code from a newer server is a refusal, so that it cannot block the outbox.
    const status = ERROR_STATUSES[code] ?? ERROR_STATUSES.invalid_input;
    throw new ApiError({
      ...reply,
      code,
      status,
      retryAfterMs: (reply.retryAfterSeconds ?? 0) * 1000,
    });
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
    emitEvent,
    reconnect: () => skipBackoff(true),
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
