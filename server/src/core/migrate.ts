import { runMigrations, Logger as WorkerLogger } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createPool, getConnectionConfig, withClient } from './connection';
import { OperatorError } from './errors';

const MIGRATION_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@derkenar/server/package.json')),
  'migrations',
);

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter(name => name.endsWith('.sql'));
  return Object.fromEntries(
    fileNames.map((fileName): [string, Migration] => [
      path.basename(fileName, '.sql'),
      {
        async up(kysely) {
          await sql
            .raw(await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'))
            .execute(kysely);
        },
      },
    ]),
  );
}

/** Applies pending migrations, the job queue's included. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, async lockClient => {
    const { rows } = await lockClient.query<{ encoding: string }>(
      `SELECT current_setting('server_encoding') AS encoding, pg_advisory_lock(hashtext('migrations'))`,
    );
    if (rows[0]?.encoding !== 'UTF8') {
      throw new OperatorError(
        `DATABASE_URL must name a database with encoding UTF8, received ${rows[0]?.encoding}`,
      );
    }
    // A lost connection rejects the running migration.
    const pool = createPool({ ...getConnectionConfig(databaseUrl), max: 2 }, () => undefined);
    try {
      await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
      const migrator = new Migrator({
        db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
        provider: { getMigrations },
        // Branches can add migrations in either order.
        allowUnorderedMigrations: true,
      });
      const { error, results } = await migrator.migrateToLatest();
      if (error) {
        const name = results?.find(result => result.status === 'Error')?.migrationName;
        throw new Error(name ? `Migration ${name} failed` : 'Migration failed', { cause: error });
      }
    } finally {
      await pool.end();
    }
  });
}
