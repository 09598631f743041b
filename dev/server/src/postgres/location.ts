import { existsSync } from 'node:fs';
import path from 'node:path';
import { readDatabaseUrl, type Environment } from '@derkenar/server/core/config';
import { getConnectionConfig } from '@derkenar/server/core/connection';

const DEFAULT_DATABASE_URL = 'postgres:///derkenar_dev';
const DEFAULT_PORT = 5432;
// Debian and Ubuntu use the first; Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

export interface DatabaseLocation {
  /** A host name, or the directory of a Unix socket. */
  host: string;
  port: number;
  role: string;
  databaseName: string;
}

/** Resolves what `databaseUrl` omits from the `PG*` variables and the local Unix socket. */
export function getDatabaseLocation(
  databaseUrl: string,
  environment: Environment = process.env,
): DatabaseLocation {
  const { user: role = '', ...config } = getConnectionConfig(databaseUrl);
  const port = config.port || Number(environment.PGPORT) || DEFAULT_PORT;
  const host =
    config.host ||
    environment.PGHOST ||
    SOCKET_DIRECTORIES.find(directory => existsSync(path.join(directory, `.s.PGSQL.${port}`))) ||
    'localhost';
  return { host, port, role, databaseName: config.database || environment.PGDATABASE || role };
}

/** Returns the options with which `psql` and `createuser` reach a local server at `location`. */
export function getClientOptions({ host, port }: DatabaseLocation): string[] {
  return [
    ...(path.isAbsolute(host) && !SOCKET_DIRECTORIES.includes(host) ? ['-h', host] : []),
    ...(port === DEFAULT_PORT ? [] : ['-p', String(port)]),
  ];
}

/** Returns `DATABASE_URL` or its default, with a host: `pg` does not look for a Unix socket. */
export function getDevelopmentDatabaseUrl(environment: Environment = process.env): string {
  const url = readDatabaseUrl({ DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL });
  if (getConnectionConfig(url).host) return url;
  const { host, port } = getDatabaseLocation(url, environment);
  return `${url}${url.includes('?') ? '&' : '?'}host=${encodeURI(host)}&port=${port}`;
}

/** Returns the URL of `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  // URL cannot parse PostgreSQL's valid form with a role and no host.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}
