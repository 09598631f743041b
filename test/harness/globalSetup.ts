import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { seedDatabase } from '@derkenar/dev-server/seed/seedDatabase';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import type { FullConfig } from '@playwright/test';
import { runSetup } from '../support/runSetup';
import { findChromium } from './findChromium';
import { prepareWebExport } from './webExport';

/** Prepares what the workers share, and passes it to them in the environment. */
export default function setUpBrowserTests({ metadata }: FullConfig) {
  return runSetup(async () => {
    process.env.CHROMIUM_PATH = await findChromium();
    const template = await createTemporaryDatabase();
    try {
      await migrateDatabase(template.url);
      await seedDatabase(template.url);
      process.env.TEMPLATE_DATABASE_NAME = template.name;
      process.env.WEB_EXPORT_DIRECTORY = await prepareWebExport(metadata.isMinified);
    } catch (error) {
      await template.drop();
      throw error;
    }
    return () => template.drop();
  });
}
