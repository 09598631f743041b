import { hasSqlState } from '@derkenar/server/core/database';
import { randomBytes } from 'node:crypto';
import { withClient } from '@derkenar/server/core/connection';
import { OperatorError } from '@derkenar/server/core/errors';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import pg from 'pg';
import { diagnosePostgresError, INSUFFICIENT_PRIVILEGE } from './diagnostics';
import { getDatabaseLocation, getDevelopmentDatabaseUrl, replaceDatabaseName } from './location';

const UNKNOWN_DATABASE = '3D000';

/** Runs `action`, and turns a set-up fault into an `OperatorError` that holds its fix. */
async function runWithDiagnostics(databaseUrl: string, action: () => Promise<void>): Promise<void> {
  try {
    await action();
  } catch (error) {
    const diagnosis = diagnosePostgresError(error, getDatabaseLocation(databaseUrl));
    throw diagnosis ? new OperatorError(diagnosis) : error;
  }
}

async function runMaintenanceStatement(serverUrl: string, statement: string): Promise<void> {
  await withClient(replaceDatabaseName(serverUrl, 'postgres'), client => client.query(statement));
}

function createDatabase(serverUrl: string, name: string, templateName: string): Promise<void> {
  return runMaintenanceStatement(
    serverUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`;
  try {
    await runMaintenanceStatement(serverUrl, `${statement} WITH (FORCE)`);
  } catch (error) {
    if (!hasSqlState(error, INSUFFICIENT_PRIVILEGE)) throw error;
    // FORCE needs a superuser to end an autovacuum worker. The plain statement does not.
    await runMaintenanceStatement(serverUrl, statement);
  }
}

/** Creates the database of `databaseUrl` if it is absent, and applies pending migrations. */
export function prepareDatabase(databaseUrl: string): Promise<void> {
  return runWithDiagnostics(databaseUrl, async () => {
    try {
      await migrateDatabase(databaseUrl);
    } catch (error) {
      if (!hasSqlState(error, UNKNOWN_DATABASE)) throw error;
      await createDatabase(databaseUrl, getDatabaseLocation(databaseUrl).databaseName, 'template0');
      await migrateDatabase(databaseUrl);
    }
  });
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name, or a clone of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const serverUrl = getDevelopmentDatabaseUrl();
  const name = `derkenar_test_${randomBytes(6).toString('hex')}`;
  await runWithDiagnostics(serverUrl, () => createDatabase(serverUrl, name, templateName));
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => dropDatabase(serverUrl, name),
  };
}
