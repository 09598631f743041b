import { hasSqlState } from '@derkenar/server/core/database';
import { userInfo } from 'node:os';
import pg from 'pg';
import { getClientOptions, type DatabaseLocation } from './location';

export const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_PASSWORD = '28P01';
const INVALID_AUTHORIZATION = '28000';

function quoteShellArgument(argument: string): string {
  return /^[\w./-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", `'\\''`)}'`;
}

/** Formats a client command that runs as the administrator of a default installation. */
function formatAdminCommand(
  location: DatabaseLocation,
  program: 'psql' | 'createuser',
  ...programArguments: string[]
): string {
  // Homebrew's administrator is the login user. Where that role is the one at fault, the
  // installation is another kind, whose administrator is postgres.
  const macCommand =
    location.role === userInfo().username ? [program, '-U', 'postgres'] : [program];
  return [
    ...(process.platform === 'darwin' ? macCommand : ['sudo', '-u', 'postgres', program]),
    ...getClientOptions(location),
    ...programArguments,
  ]
    .map(quoteShellArgument)
    .join(' ');
}

function formatAdminSql(location: DatabaseLocation, statement: string): string {
  return formatAdminCommand(location, 'psql', '-d', 'postgres', '-c', statement);
}

function isUnreachable(error: Error): boolean {
  return (
    error instanceof AggregateError ||
    ('syscall' in error && ['connect', 'getaddrinfo'].includes(String(error.syscall))) ||
    error.message === 'timeout expired'
  );
}

/** Returns the cause of a set-up fault and its fix in two lines, or null for any other error. */
export function diagnosePostgresError(error: unknown, location: DatabaseLocation): string | null {
  if (!(error instanceof Error)) return null;
  const { host, port, role, databaseName } = location;
  const quotedRole = pg.escapeIdentifier(role);

  if (isUnreachable(error)) {
    const startCommand =
      process.platform === 'darwin'
        ? 'brew services start "$(brew list --formula | grep -m1 ^postgresql)"'
        : 'sudo service postgresql start';
    return `Cannot reach PostgreSQL at ${host}, port ${port}. If it runs elsewhere, set DATABASE_URL, or PGHOST and PGPORT, in .env.\nTo start it: ${startCommand}`;
  }

  const isPasswordMissing = error.message.includes('client password must be');
  if (isPasswordMissing || hasSqlState(error, INVALID_PASSWORD)) {
    const cause = isPasswordMissing ? 'requires a password for' : 'refused the password of';
    return `PostgreSQL ${cause} role ${quotedRole}. Set it in .env, as PGPASSWORD or within DATABASE_URL.\nIf the role does not exist yet: ${formatAdminCommand(location, 'createuser', '--createdb', '--pwprompt', role)}`;
  }

  // The server translates its messages, so `routine` tells the faults of one SQLSTATE apart.
  if (hasSqlState(error, INVALID_AUTHORIZATION)) {
    return error.routine === 'InitializeSessionUserId'
      ? `PostgreSQL has no login role ${quotedRole}. Create it:\n${formatAdminCommand(location, 'createuser', '--createdb', role)}`
      : `PostgreSQL refused role ${quotedRole}: ${error.message}.\nConnect with its password: set DATABASE_URL=postgres://${encodeURIComponent(role)}:PASSWORD@localhost:${port}/${databaseName} in .env.`;
  }

  if (hasSqlState(error, INSUFFICIENT_PRIVILEGE)) {
    const quotedDatabase = pg.escapeIdentifier(databaseName);
    return error.routine === 'createdb'
      ? `PostgreSQL role ${quotedRole} lacks the CREATEDB right. Grant it:\n${formatAdminSql(location, `ALTER ROLE ${quotedRole} CREATEDB`)}`
      : `PostgreSQL role ${quotedRole} does not own database ${quotedDatabase}. Name another in DATABASE_URL, or transfer it:\n${formatAdminSql(location, `ALTER DATABASE ${quotedDatabase} OWNER TO ${quotedRole}`)}`;
  }
  return diagnosePostgresError(error.cause, location);
}
