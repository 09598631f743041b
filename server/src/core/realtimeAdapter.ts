import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Namespace } from 'socket.io';
import type { Config } from './config';
import { createPool, getConnectionConfig, RESPONSE_TIMEOUT_OPTIONS } from './connection';
import { createKeyedQueue } from './keyedQueue';
import type { Logger } from './logger';

// NOTIFY refuses a payload of 8,000 bytes or more; the adapter's default lets exactly 8,000 through.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
/** A subscribed connection sends nothing else, so only a heartbeat shows that it hangs. */
export const HEARTBEAT_INTERVAL_MS = 5000;

export interface RealtimeAdapterOptions {
  config: Config;
  logger: Logger;
  /** Runs each time this instance starts to receive other instances' events. */
  onSubscribed(): void;
}

export interface RealtimeAdapter {
  createNamespaceAdapter: (namespace: Namespace) => Namespace['adapter'];
  /** Resolves at the first `onSubscribed`, or earlier if the server can run without the link. */
  waitForSubscription(): Promise<void>;
  isConnected(this: void): boolean;
  /** Releases the connections. Close the namespace's adapter first. */
  close(): Promise<void>;
}

/** Links instances through PostgreSQL's LISTEN and NOTIFY. */
export function createPostgresAdapter({
  config,
  logger,
  onSubscribed,
}: RealtimeAdapterOptions): RealtimeAdapter {
  function logError(error: Error): void {
    logger.warn({ err: error }, 'realtime adapter failed');
  }

  // One connection listens and one publishes. A second publisher would reorder events.
  const pool = createPool(
    { ...getConnectionConfig(config.databaseUrl), ...RESPONSE_TIMEOUT_OPTIONS, max: 2 },
    logError,
  );
  let listener: pg.PoolClient | undefined;
  let isConnecting = false;
  let isClosed = false;
  let confirmSubscription: () => void;
  const subscription = new Promise<void>(resolve => (confirmSubscription = resolve));
  // A large event takes an extra query to publish and to receive, so a later one could overtake it.
  const runInOrder = createKeyedQueue();
  pool.on('release', (_error, client) => {
    if (client === listener) listener = undefined;
  });

  // The adapter never releases a lost listener, can start two reconnection loops, and keeps
  // reconnecting after close(). A promise that never settles ends a loop that is not needed.
  async function connectListener(): Promise<pg.PoolClient> {
    if (isClosed || isConnecting || listener) return new Promise(() => undefined);
    isConnecting = true;
    const client = await pool.connect().finally(() => (isConnecting = false));
    if (isClosed) {
      client.release();
      return connectListener();
    }
    listener = client;
    client.once('end', () => client === listener && client.release(true));
    // The adapter's only statement on this connection is LISTEN.
    client.once('drain', () => {
      const receive = client.listeners('notification')[0] as (
        event: pg.Notification,
      ) => Promise<void>;
      client
        .removeAllListeners('notification')
        .on('notification', event => void runInOrder('receive', () => receive(event)));
      onSubscribed();
      confirmSubscription();
    });
    return client;
  }

  const heartbeatTimer = setInterval(
    () => void listener?.query('SELECT').catch(logError),
    HEARTBEAT_INTERVAL_MS,
  );
  const adapterPool = {
    connect: connectListener,
    query: (text: string, values?: unknown[]): Promise<unknown> => pool.query(text, values),
  };
  const createUnorderedAdapter = createAdapter(adapterPool as pg.Pool, {
    payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
    errorHandler: logError,
  });
  return {
    // Socket.IO calls this with `new`.
    createNamespaceAdapter: function (namespace) {
      const adapter = createUnorderedAdapter(namespace);
      const publish = adapter['doPublish'].bind(adapter);
      adapter['doPublish'] = message => runInOrder('publish', () => publish(message));
      return adapter;
    },
    waitForSubscription: () => subscription,
    isConnected: () => listener !== undefined,
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      // pool.end() would drop the events that still wait for the publishing connection.
      await runInOrder('publish', () => pool.query('SELECT').catch(logError));
      listener?.release(true);
      await pool.end();
    },
  };
}
