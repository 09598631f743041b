import { runMigrations, Logger as WorkerLogger } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { createPool, getConnectionConfig, withClient } from './connection';
import { hasSqlState } from './database';
import { OperatorError } from './errors';
import { createLogger, type Logger } from './logger';

export const MIGRATION_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@derkenar/server/package.json')),
  'migrations',
);

const LOCK_NOT_AVAILABLE = '55P03';
// While a migration waits for a table's lock, the running instances' queries queue behind it.
const LOCK_TIMEOUT_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

async function readMigrations(
  directory: string,
  logger: Logger,
): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(directory)).filter(name => name.endsWith('.sql'));
  return Object.fromEntries(
    fileNames.map((fileName): [string, Migration] => [
      path.basename(fileName, '.sql'),
      {
        async up(kysely) {
          logger.info({ fileName }, 'applying migration');
          await sql.raw(await readFile(path.join(directory, fileName), 'utf8')).execute(kysely);
        },
      },
    ]),
  );
}

async function assertUtf8Encoding(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8')
    throw new OperatorError(
      `DATABASE_URL must name a database with encoding UTF8, received ${encoding}`,
    );
}

async function acquireMigrationLock(client: pg.Client, logger: Logger): Promise<void> {
  const lockKey = `hashtext('migrations')`;
  const { rowCount } = await client.query(`SELECT WHERE pg_try_advisory_lock(${lockKey})`);
  if (rowCount) return;
  logger.info('waiting for the migrations of another process');
  await client.query(`SELECT pg_advisory_lock(${lockKey})`);
}

async function applyMigrations(pool: pg.Pool, directory: string, logger: Logger): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: () => readMigrations(directory, logger) },
    // Branches can add migrations in either order.
    allowUnorderedMigrations: true,
  });
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return;
  const unknownName =
    error instanceof Error && /executed migration (\S+) is missing/.exec(error.message)?.[1];
  if (unknownName)
    throw new OperatorError(
      `The database has migration ${unknownName}, which this release lacks. Start the newer release, or restore the backup from before the upgrade.`,
    );
  const name = results?.find(result => result.status === 'Error')?.migrationName;
  throw new Error(name ? `Migration ${name} failed` : 'Migration failed', { cause: error });
}

function isLockTimeout(error: unknown): boolean {
  return (
    hasSqlState(error, LOCK_NOT_AVAILABLE) || (error instanceof Error && isLockTimeout(error.cause))
  );
}

async function retryLockTimeouts(attempt: () => Promise<void>, logger: Logger): Promise<void> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      const retryDelayMs = Math.min(LOCK_TIMEOUT_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS);
      logger.warn(
        { err: error, retryDelayMs },
        'migration blocked by another transaction, such as a backup; retrying',
      );
      await sleep(retryDelayMs);
    }
  }
}

/** Applies pending migrations, the job queue's included. Concurrent callers run one at a time. */
export async function migrateDatabase(
  databaseUrl: string,
  logger = createLogger('warn'),
  directory = MIGRATION_DIRECTORY,
): Promise<void> {
  await withClient(databaseUrl, async lockClient => {
    await assertUtf8Encoding(lockClient);
    await acquireMigrationLock(lockClient, logger);
    const settings = { lock_timeout: String(LOCK_TIMEOUT_MS) };
    // A lost connection rejects the running migration.
    const pool = createPool(
      { ...getConnectionConfig(databaseUrl, settings), max: 2 },
      () => undefined,
    );
    try {
      await retryLockTimeouts(() => applyMigrations(pool, directory, logger), logger);
    } finally {
      await pool.end();
    }
  });
}
