import pg from 'pg';
import { ACCESS_CHANGE_CHANNEL } from '../../core/accessChanges';
import { getConnectionConfig } from '../../core/connection';
import type { ServerContext } from '../../core/context';

interface AccessListener {
  /** Connects unless it is connected. It never rejects: the periodic check covers an outage. */
  ensureConnected(): Promise<void>;
  close(): Promise<void>;
}

/** Calls `onChange` after each transaction that called `signalAccessChange`. */
export function createAccessListener(
  { config, logger }: ServerContext,
  onChange: () => void,
): AccessListener {
  let connection: { client: pg.Client; ready: Promise<void> } | undefined;

  async function listenOn(client: pg.Client): Promise<void> {
    function discardClient(error: unknown): void {
      if (connection?.client !== client) return;
      logger.warn({ err: error }, 'access change listener lost');
      connection = undefined;
      void client.end();
    }
    client.on('notification', onChange).on('error', discardClient);
    try {
      await client.connect();
      await client.query(`LISTEN ${ACCESS_CHANGE_CHANNEL}`);
    } catch (error) {
      discardClient(error);
    }
  }

  return {
    ensureConnected() {
      if (!connection) {
        const client = new pg.Client({
          ...getConnectionConfig(config.databaseUrl),
          keepAlive: true,
        });
        connection = { client, ready: listenOn(client) };
      }
      return connection.ready;
    },
    async close() {
      await connection?.ready;
      await connection?.client.end();
    },
  };
}
