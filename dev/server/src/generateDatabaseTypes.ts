// Writes the query builder's table types from a freshly migrated database.
import { createPool, getConnectionConfig } from '@derkenar/server/core/connection';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import { runCommand } from '@derkenar/server/core/runCommand';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from './postgres/databases';

runCommand(async () => {
  const database = await createTemporaryDatabase();
  const pool = createPool(getConnectionConfig(database.url), console.error);
  try {
    await migrateDatabase(database.url);
    await generate({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      dialect: new GeneratorDialect(),
      includePattern: 'public.*',
      typeMapping: { int8: 'string', date: 'string', timestamptz: 'string' },
      outFile: 'server/src/core/databaseTypes.generated.ts',
    });
  } finally {
    await pool.end();
    await database.drop();
  }
});
