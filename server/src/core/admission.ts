import type { EventEmitter } from 'node:events';
import { RequestError } from './errors';

export const MAX_WAITING_QUERIES_PER_CONNECTION = 100;
/** A queue may exceed this length only for `MAX_BURST_MS`. */
export const MAX_STANDING_QUEUE_LENGTH = 250;
export const MAX_BURST_MS = 1000;
const BACKLOG_TURN_COUNT = 20;

interface AdmissionOptions {
  httpServer: EventEmitter;
  poolSize: number;
  /** The length of the queue for a database connection. */
  getWaitingCount(this: void): number;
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
 * Returns a function that throws `service_unavailable` past capacity. Call it before new work only,
 * so that admitted work finishes. A saturated event loop lengthens the queue as a slow database does,
 * since each connection finishes one query in a turn.
 */
export function createAdmissionCheck({
  httpServer,
  poolSize,
  getWaitingCount,
}: AdmissionOptions): () => void {
  const hasListenBacklog = watchListenBacklog(httpServer);
  let burstStartTime = Infinity;
  let lastRefusalTime = -Infinity;

  return () => {
    const waitingCount = getWaitingCount();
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
      throw new RequestError('service_unavailable', { retryAfterSeconds: 1 });
    }
  };
}
