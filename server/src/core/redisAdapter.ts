import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { once } from 'node:events';
import { OperatorError } from './errors';
import {
  HEARTBEAT_INTERVAL_MS,
  type RealtimeAdapter,
  type RealtimeAdapterOptions,
} from './realtimeAdapter';
import { computeKeyedHash } from './secrets';

const REDIS_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

/** The adapter ignores its commands' promises, and an unhandled rejection would end the process. */
class AdapterClient extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    parameters[0].promise.catch(() => undefined);
    return super.sendCommand(...parameters);
  }
}

function isAuthenticationError(error: unknown): error is Error {
  return error instanceof Error && /^(NOAUTH|WRONGPASS)/.test(error.message);
}

/** Links instances through Redis Pub/Sub. It stores nothing in Redis. */
export async function createRedisAdapter(
  redisUrl: string,
  { config, logger, onSubscribed }: RealtimeAdapterOptions,
): Promise<RealtimeAdapter> {
  const options = {
    connectTimeout: REDIS_TIMEOUT_MS,
    socketTimeout: REDIS_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS,
  };
  // The publisher discards its queue after every 20 failed reconnections, which bounds its memory.
  const publisher = new AdapterClient(redisUrl, options);
  const subscriber = new AdapterClient(redisUrl, { ...options, maxRetriesPerRequest: null });
  const clients = [publisher, subscriber];

  function logError(error: unknown): void {
    logger.warn({ err: error }, 'realtime adapter failed');
  }

  // Redis answers in order, so the reply to PING follows those to the subscriptions.
  function confirmSubscription(): Promise<void> {
    return subscriber.ping().then(onSubscribed, logError);
  }

  function pingConnectedClients(): Promise<unknown> {
    return Promise.allSettled(
      clients.filter(client => client.status === 'ready').map(client => client.ping()),
    );
  }

  for (const client of clients) client.on('error', logError);
  try {
    await Promise.all(clients.map(client => once(client, 'ready')));
  } catch (error) {
    if (isAuthenticationError(error)) {
      for (const client of clients) client.disconnect();
      throw new OperatorError(`Redis refused REDIS_URL: ${error.message}`);
    }
    logger.error({ err: error }, 'cannot reach Redis at REDIS_URL; starting without it');
  }
  const heartbeatTimer = setInterval(() => void pingConnectedClients(), HEARTBEAT_INTERVAL_MS);
  // Channels span all of a Redis server's databases, so the key separates deployments.
  const key = `derkenar:${computeKeyedHash(config.secretKey, 'redis_channel').toString('hex', 0, 8)}`;

  return {
    // Socket.IO calls this with `new`.
    createNamespaceAdapter: function (namespace) {
      const adapter = createAdapter(publisher, subscriber, { key })(namespace);
      subscriber.on('ready', () => void confirmSubscription());
      return adapter;
    },
    async waitForSubscription() {
      if (subscriber.status !== 'ready') return;
      // A PING stays queued for as long as Redis is down.
      const closure = new Promise(resolve => subscriber.once('close', resolve));
      await Promise.race([confirmSubscription(), closure]);
    },
    isConnected: () => clients.every(client => client.status === 'ready'),
    async close() {
      clearInterval(heartbeatTimer);
      await pingConnectedClients();
      for (const client of clients) client.disconnect();
    },
  };
}
