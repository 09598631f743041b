import { readFile } from 'node:fs/promises';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from './databases';
import { DATABASE_TYPES_PATH, renderDatabaseTypes } from './databaseTypes';

test('the generated database types match the migrations', async () => {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(() => database.drop());
  expect(await readFile(DATABASE_TYPES_PATH, 'utf8'), 'run "npm run generate:types"').toBe(
    await renderDatabaseTypes(database.url),
  );
});
