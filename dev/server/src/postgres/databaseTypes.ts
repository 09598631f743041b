import { fileURLToPath } from 'node:url';
import { createPool, getConnectionConfig } from '@derkenar/server/core/connection';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

export const DATABASE_TYPES_PATH = fileURLToPath(
  new URL('../../../../server/src/core/databaseTypes.generated.ts', import.meta.url),
);

/** Returns the source of the query builder's table types for a migrated database. */
export async function renderDatabaseTypes(databaseUrl: string): Promise<string> {
  // A lost connection rejects the running query.
  const pool = createPool(getConnectionConfig(databaseUrl), () => undefined);
  try {
    const source = await generate({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      dialect: new GeneratorDialect(),
      includePattern: 'public.*',
      typeMapping: { int8: 'string', date: 'string', timestamptz: 'string' },
      outFile: null,
    });
    const options = await resolveConfig(DATABASE_TYPES_PATH);
    return await format(source, { ...options, filepath: DATABASE_TYPES_PATH });
  } finally {
    await pool.end();
  }
}
