import type { Job } from '../../core/jobs';
import { withBulkClient } from './catalogSession';
import { refreshBookPopularity } from './popularity';
import { indexQueuedWorks } from './search/indexing';

export const indexWorksJob: Job = {
  name: 'index_queued_works',
  run: ({ config }) => withBulkClient(config.databaseUrl, indexQueuedWorks),
};

export const bookJobs: Job[] = [
  indexWorksJob,
  {
    name: 'refresh_book_popularity',
    // 04:10 in Turkey.
    schedule: '10 1 * * *',
    run: ({ config }) => refreshBookPopularity(config.databaseUrl),
  },
];
