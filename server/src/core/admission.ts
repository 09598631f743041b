import type { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';
import { RequestError } from './errors';
import { createRequestQueue } from './requestQueue';

export const MAX_WAITING_QUERIES_PER_CONNECTION = 100;
/** A queue may exceed this length only for `MAX_BURST_MS`. */
export const MAX_STANDING_QUEUE_LENGTH = 250;
export const MAX_BURST_MS = 1000;
const BACKLOG_TURN_COUNT = 20;
/** Shared, since capturing a stack trace is a fifth of a refusal's cost. */
const OVERLOAD_ERROR = new RequestError('service_unavailable', { retryAfterSeconds: 1 });

interface AdmissionOptions {
  httpServer: EventEmitter;
  poolSize: number;
  /** The length of the queue for a database connection. */
  getWaitingCount(this: void): number;
}

/** Use it for new work only, so that admitted work finishes. */
export interface Admission {
  /** Throws `service_unavailable` past capacity. */
  assertCapacity(this: void): void;
  /**
   * Calls `assertCapacity` for an HTTP request, and `startRequest` when the request may run. A request
   * whose `connection` closes first never starts.
   */
  admitRequest(this: void, connection: Socket, startRequest: () => void): void;
}

/**
 * Node accepts one connection in each turn of the event loop. The returned function therefore tells
 * whether more wait in the listen backlog: it is true while many consecutive turns each accept one.
 */
function watchListenBacklog(httpServer: EventEmitter): () => boolean {
  let acceptCount = 0;
  function checkTurn(previousCount: number): void {
    if (acceptCount === previousCount) acceptCount = 0;
    else setImmediate(checkTurn, acceptCount);
  }
  httpServer.on('connection', () => {
    if (acceptCount === 0) setImmediate(checkTurn, 0);
    acceptCount += 1;
  });
  return () => acceptCount >= BACKLOG_TURN_COUNT;
}

/**
 * Limits the requests that wait to start and the queries that wait for a database connection, as one
 * queue. A saturated event loop lengthens it as a slow database does, since each database connection
 * finishes one query in a turn.
 */
export function createAdmission({
  httpServer,
  poolSize,
  getWaitingCount,
}: AdmissionOptions): Admission {
  const requestQueue = createRequestQueue(httpServer);
  const hasListenBacklog = watchListenBacklog(httpServer);
  let burstStartTime = Infinity;
  let lastRefusalTime = -Infinity;

  function assertCapacity(): void {
    const waitingCount = requestQueue.getLength() + getWaitingCount();
    const now = performance.now();
    const isQueueLong = waitingCount >= MAX_STANDING_QUEUE_LENGTH;
    burstStartTime = isQueueLong ? Math.min(burstStartTime, now) : Infinity;
    const isOverloaded =
      now - burstStartTime > MAX_BURST_MS || now - lastRefusalTime < MAX_BURST_MS;
    if (
      waitingCount >= poolSize * MAX_WAITING_QUERIES_PER_CONNECTION ||
      // Refusals keep the turns short, so the listen backlog is answered before its clients time out.
      (isOverloaded && (isQueueLong || hasListenBacklog()))
    ) {
      lastRefusalTime = now;
      throw OVERLOAD_ERROR;
    }
  }

  return {
    assertCapacity,
    admitRequest(connection, startRequest) {
      requestQueue.recordConnectionUse(connection);
      assertCapacity();
      requestQueue.addRequest(() => {
        if (!connection.destroyed) startRequest();
      });
    },
  };
}
