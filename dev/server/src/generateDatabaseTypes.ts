import { writeFile } from 'node:fs/promises';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import { runCommand } from '@derkenar/server/core/runCommand';
import { createTemporaryDatabase } from './postgres/databases';
import { DATABASE_TYPES_PATH, renderDatabaseTypes } from './postgres/databaseTypes';

runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    await writeFile(DATABASE_TYPES_PATH, await renderDatabaseTypes(database.url));
  } finally {
    await database.drop();
  }
});
