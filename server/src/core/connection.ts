import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { OperatorError } from './errors';

// Instants are ISO 8601 strings and dates are `YYYY-MM-DD`, as in the API.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, value => value);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, value => new Date(value).toISOString());

function parseDatabaseUrl(databaseUrl: string): pg.ClientConfig {
  try {
    return parseIntoClientConfig(databaseUrl);
  } catch (error) {
    if (!(error instanceof TypeError || error instanceof URIError)) throw error;
    throw new OperatorError(
      'DATABASE_URL is not a valid URL; percent-encode special characters in its password',
    );
  }
}

/** Returns `pg` options for `databaseUrl`, with `settings` applied to each connection. */
export function getConnectionConfig(
  databaseUrl: string,
  settings: Record<string, string> = {},
): pg.ClientConfig {
  const config = parseDatabaseUrl(databaseUrl);
  const options = Object.entries({ TimeZone: 'UTC', DateStyle: 'ISO', ...settings }).map(
    ([name, value]) => `-c ${name}=${value}`,
  );
  return {
    ...config,
    // pg falls back to the USER variable, which can be unset.
    user: config.user || process.env.PGUSER || userInfo().username,
    options: [config.options ?? '', ...options].join(' '),
    connectionTimeoutMillis: 5000,
    types,
  };
}

/** Creates a pool that survives lost connections: their queries fail, and the process stays up. */
export function createPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', onError));
  return pool;
}

/** Runs `callback` on a connection of its own, without the request pool's statement timeout. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  // A lost connection rejects the running query or the next one.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
}
