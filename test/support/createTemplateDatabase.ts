import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import { loadEnvironmentFile } from '@derkenar/server/core/runCommand';
import type { TestProject } from 'vitest/node';

/** Migrates one database for the run. Each test file gets a clone of it. */
export async function setup(project: TestProject) {
  loadEnvironmentFile();
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}
