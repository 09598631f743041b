import type { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';

/** One request starts after this many paused turns, even if new connections never stop arriving. */
export const MAX_PAUSED_TURN_COUNT = 20;

interface RequestQueue {
  /** Call it for every request, including a refused one. */
  recordConnectionUse(connection: Socket): void;
  /** Calls `startRequest` at once, unless new connections are being accepted or requests wait. */
  addRequest(startRequest: () => void): void;
  getLength(): number;
}

/**
 * Node accepts one connection in each turn of the event loop, and running requests make turns long.
 * A sudden load therefore waits in the listen backlog, where it can be neither counted nor refused.
 * This queue starts no request while each turn reads from a new connection, which empties the
 * backlog. It then starts a batch in each turn, one request larger than the last.
 */
export function createRequestQueue(httpServer: EventEmitter): RequestQueue {
  const unusedConnections = new WeakSet<Socket>();
  const waitingRequests: (() => void)[] = [];
  let hasNewConnection = false;
  httpServer.on('connection', (connection: Socket) => unusedConnections.add(connection));

  function startBatch(previousBatchSize: number, pausedTurnCount: number): void {
    const isPaused = hasNewConnection && pausedTurnCount < MAX_PAUSED_TURN_COUNT;
    hasNewConnection = false;
    const batch = waitingRequests.splice(0, isPaused ? 0 : previousBatchSize + 1);
    if (waitingRequests.length > 0)
      setImmediate(startBatch, batch.length, isPaused ? pausedTurnCount + 1 : 0);
    for (const startRequest of batch) startRequest();
  }

  return {
    recordConnectionUse(connection) {
      // A WebSocket or an idle connection sends no request, so many of them cause no pause.
      if (unusedConnections.delete(connection)) hasNewConnection = true;
    },
    addRequest(startRequest) {
      if (waitingRequests.length === 0) {
        if (!hasNewConnection) return startRequest();
        setImmediate(startBatch, 0, 0);
      }
      waitingRequests.push(startRequest);
    },
    getLength: () => waitingRequests.length,
  };
}
