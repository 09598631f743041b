import { buildServer } from '@derkenar/server/buildServer';
import { importCatalog } from '@derkenar/server/commands/catalog/importCatalog';
import { readConfig } from '@derkenar/server/core/config';
import { withClient } from '@derkenar/server/core/connection';
import { createLogger } from '@derkenar/server/core/logger';
import { createAdapters } from '@derkenar/server/createAdapters';
import { refreshBookPopularity } from '@derkenar/server/domains/books/popularity';
import { createLocalEnvironment } from '../environment';
import { ensureLiveEvent } from './liveEvent';
import {
  readSampleClubs,
  readSampleIsbns,
  readSampleReaders,
  SAMPLE_BOOKS_PATH,
} from './sampleData';
import { listClubEvents } from './seedClubs';
import { listConversationEvents } from './seedMessages';
import { listReaderEvents } from './seedReaders';
import { listReadingEvents } from './seedReading';
import { listReportEvents } from './seedReports';
import { createSeedState } from './seedState';
import { replayTimeline } from './timeline';

async function loadSampleData(databaseUrl: string): Promise<void> {
  await importCatalog({ databaseUrl, filePath: SAMPLE_BOOKS_PATH });
  const environment = createLocalEnvironment(databaseUrl);
  const config = readConfig(environment);
  const adapters = createAdapters(config, environment);
  const { app, context } = await buildServer(config, adapters, createLogger('error'));
  try {
    await context.database.runTransaction(async transaction => {
      const state = await createSeedState(context, transaction);
      const { clubs, conversations } = readSampleClubs();
      await replayTimeline(state, [
        ...readSampleReaders().flatMap(reader => listReaderEvents(state, reader)),
        ...clubs.flatMap(club => listClubEvents(state, club)),
        ...conversations.flatMap(conversation => listConversationEvents(state, conversation)),
        ...listReportEvents(state),
        ...listReadingEvents(state),
      ]);
    });
  } finally {
    await app.close();
  }
  await refreshBookPopularity(databaseUrl);
}

/**
 * Seeds a migrated database that has no account and no book outside the sample, and returns
 * whether it did. The import is repeatable and the readers commit together, so the call after an
 * interrupted one completes the seed. Every call leaves a sample club with a meeting to join.
 */
export function seedDatabase(databaseUrl: string): Promise<boolean> {
  return withClient(databaseUrl, async client => {
    await client.query(`SELECT pg_advisory_lock(hashtext('seed'))`);
    const { rowCount } = await client.query(
      `SELECT FROM accounts
       UNION ALL SELECT FROM books WHERE isbn13 IS NULL OR isbn13 <> ALL ($1)
       LIMIT 1`,
      [readSampleIsbns()],
    );
    if (!rowCount) await loadSampleData(databaseUrl);
    await ensureLiveEvent(client);
    return !rowCount;
  });
}
