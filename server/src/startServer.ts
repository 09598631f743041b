import { buildServer, type Server } from './buildServer';
import type { Config } from './core/config';
import type { Adapters } from './core/context';
import { startJobRunner, type Job } from './core/jobs';
import { createLogger } from './core/logger';
import { migrateDatabase } from './core/migrate';
import { authJobs } from './domains/auth/jobs';
import { socialAuthJobs } from './domains/auth/social/jobs';
import { bookJobs } from './domains/books/jobs';
import { refreshClubTotalsJob } from './domains/clubTotals/service';
import { eventJobs } from './domains/events/jobs';
import { mediaJobs } from './domains/media/jobs';
import { checkPhotoStorage } from './domains/media/storageCheck';
import { moderationJobs } from './domains/moderation/jobs';
import { notificationJobs } from './domains/notifications/jobs';
import { announceSectionsJob } from './domains/schedules/jobs';
import { revokeIdentitiesJob } from './workflows/accountData/deleteAccount';
import { purgeAccountsJob } from './workflows/accountData/purgeAccount';
import { absorbUnlistedBooksJob } from './workflows/catalog/absorbUnlistedBooks';
import { pendingFanoutsJob } from './workflows/clubs/jobs';
import { maintainImportsJob, processImportJob } from './workflows/shelfImport/jobs';

// Past Node's default of 511, the kernel drops a connection, and its client retries only after a second.
const LISTEN_BACKLOG = 4096;

const JOBS: Job<never>[] = [
  ...authJobs,
  ...socialAuthJobs,
  ...bookJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...eventJobs,
  ...moderationJobs,
  announceSectionsJob,
  pendingFanoutsJob,
  revokeIdentitiesJob,
  purgeAccountsJob,
  refreshClubTotalsJob,
  absorbUnlistedBooksJob,
  processImportJob,
  maintainImportsJob,
];

export interface RunningServer extends Server {
  /** Finishes running requests, socket events and jobs, then releases every connection. */
  stop(): Promise<void>;
}

/** Applies pending migrations, then serves HTTP, Socket.IO and background jobs. */
export async function startServer(config: Config, adapters: Adapters): Promise<RunningServer> {
  const logger = createLogger(config.logLevel);
  await migrateDatabase(config.databaseUrl, logger);
  const { app, context } = await buildServer(config, adapters, logger);
  const storageCheck = checkPhotoStorage(context);
  app.addHook('onClose', async () => storageCheck);
  let jobShutdown: Promise<void> | undefined;
  // Hooks run in reverse order, so the database closes after the jobs.
  app.addHook('onClose', async () => jobShutdown);
  try {
    if (config.metricsPort) await (await import('./core/metrics')).serveMetrics(app, context);
    await app.listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG });
    const stopJobRunner = await startJobRunner(context, JOBS);
    return {
      app,
      context,
      async stop() {
        jobShutdown = stopJobRunner();
        await app.close();
      },
    };
  } catch (error) {
    await app.close();
    throw error;
  }
}
