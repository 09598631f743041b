import {
  LOCALES,
  type Acknowledgement,
  type ClientEventDefinition,
  type ClientEventResult,
} from '@derkenar/contract';
import { setImmediate } from 'node:timers/promises';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import { createInputError, RequestError } from './errors';
import { describeError } from './http/errorHandler';
import { getRequestLocale } from './http/locale';
import { createKeyedQueue } from './keyedQueue';
import type { Logger } from './logger';
import { requireViewer, type Authenticate, type UnverifiedViewer, type Viewer } from './session';

// Bounds the memory that one socket's waiting events can hold.
const MAX_PENDING_EVENTS = 1000;

type ClientEventHandler<Event extends ClientEventDefinition, Caller> = (
  caller: Caller,
  payload: z.output<Event['payload']>,
) => Promise<ClientEventResult<Event>>;

type EventObserver = (name: string, statusCode: number, durationMs: number) => void;

export interface ClientEventRouter {
  /** Serves a client event. The session and the payload are checked before `handler` runs. */
  handle<Event extends ClientEventDefinition>(
    this: void,
    event: Event,
    handler: ClientEventHandler<Event, Viewer>,
  ): void;
  /** Serves an event whose `handler` checks the session, with a `defineAuthenticatedQuery`. */
  handleUnverified<Event extends ClientEventDefinition>(
    this: void,
    event: Event,
    handler: ClientEventHandler<Event, UnverifiedViewer>,
  ): void;
  /** Answers a socket's events one at a time, so that its messages are stored in the order sent. */
  attach(socket: Socket, userId: string): void;
  /** Calls `observer` for each answered event, with the HTTP status of its outcome. */
  observeEvents(this: void, observer: EventObserver): void;
  /** Resolves once the events admitted so far are acknowledged. */
  drain(): Promise<void>;
}

export function createClientEventRouter(
  authenticate: Authenticate,
  admitWork: () => void,
  logger: Logger,
): ClientEventRouter {
  const routes = new Map<
    unknown,
    (payload: unknown) => (caller: UnverifiedViewer) => Promise<unknown>
  >();
  const runInOrder = createKeyedQueue();
  const observers: EventObserver[] = [];

  const handleUnverified: ClientEventRouter['handleUnverified'] = (event, handler) => {
    const payloadSchema = z.compile(event.payload);
    const resultSchema = event.result && z.compile(event.result);
    routes.set(event.name, payload => {
      const { data, error } = payloadSchema.safeParse(payload);
      if (error) throw createInputError(error);
      return async caller => {
        const result = await handler(caller, data as Parameters<typeof handler>[1]);
        return resultSchema?.parse(result);
      };
    });
  };

  return {
    observeEvents: observer => void observers.push(observer),

    async drain() {
      await runInOrder.drain();
      // An acknowledgement is written some microtasks after its handler settles.
      await setImmediate();
    },

    handleUnverified,
    handle: (event, handler) =>
      handleUnverified(event, async ({ token }, payload) =>
        handler(requireViewer(await authenticate(token)), payload),
      ),

    attach(socket, userId) {
      const { auth } = socket.handshake;
      let pendingCount = 0;

      async function runEvent(name: unknown, payload: unknown): Promise<unknown> {
        admitWork();
        const run = routes.get(name)?.(payload);
        if (!run) throw new RequestError('not_found');
        if (pendingCount >= MAX_PENDING_EVENTS)
          throw new RequestError('rate_limited', { retryAfterSeconds: 1 });
        pendingCount += 1;
        return runInOrder(socket.id, () => {
          pendingCount -= 1;
          return run({ id: userId, token: auth.token });
        });
      }

      function toRefusal(error: unknown): [number, Acknowledgement<never>] {
        const locale =
          LOCALES.find(value => value === auth.locale) ?? getRequestLocale(socket.handshake);
        const { statusCode, body, retryAfterSeconds } = describeError(error, locale, logger);
        return [statusCode, { ok: false, ...body, retryAfterSeconds }];
      }

      socket.onAny((name: unknown, ...parameters: unknown[]) => {
        const acknowledge =
          typeof parameters.at(-1) === 'function'
            ? (parameters.pop() as (reply: Acknowledgement<unknown>) => void)
            : undefined;
        const startTime = performance.now();
        function sendReply(statusCode: number, reply: Acknowledgement<unknown>): void {
          acknowledge?.(reply);
          const knownName = routes.has(name) ? String(name) : 'unknown';
          for (const observer of observers)
            observer(knownName, statusCode, performance.now() - startTime);
        }
        runEvent(name, parameters[0]).then(
          data => sendReply(200, { ok: true, data }),
          (error: unknown) => sendReply(...toRefusal(error)),
        );
      });
    },
  };
}
