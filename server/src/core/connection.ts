import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { OperatorError } from './errors';

export const STATEMENT_TIMEOUT_MS = 10_000;
/** How long after its statement timeout a connection that has not answered counts as lost. */
export const RESPONSE_MARGIN_MS = 2000;

/** Pool options that destroy a hung connection. Without `pipeline`, pg returns it to the pool. */
export const RESPONSE_TIMEOUT_OPTIONS = {
  query_timeout: STATEMENT_TIMEOUT_MS + RESPONSE_MARGIN_MS,
  pipeline: true,
};

/** Converts `2026-01-31 09:30:00.5+00` to the form of `toISOString`, at a fraction of a Date's cost. */
function formatInstant(value: string): string {
  if (value[4] !== '-' || !value.endsWith('+00')) return new Date(value).toISOString();
  const milliseconds = value.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${milliseconds}Z`;
}

// Instants are ISO 8601 strings and dates are `YYYY-MM-DD`, as in the API.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, value => value);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, formatInstant);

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
    // In a pool, this also bounds the wait for a free connection.
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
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
