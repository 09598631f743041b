import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import { loadEnvironmentFile } from '@derkenar/server/core/runCommand';
import type { TestProject } from 'vitest/node';
import { runSetup } from './runSetup';

/** Migrates one database for the run. Each test file gets a clone of it. */
export async function setup(project: TestProject) {
  loadEnvironmentFile();
  const template = await runSetup(createTemporaryDatabase);
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}
