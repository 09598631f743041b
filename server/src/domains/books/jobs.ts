import type { Job } from '../../core/jobs';
import { refreshBookPopularity } from './popularity';

export const bookJobs: Job[] = [
  {
    name: 'refresh_book_popularity',
    // 04:10 in Turkey.
    schedule: '10 1 * * *',
    run: ({ config }) => refreshBookPopularity(config.databaseUrl),
  },
];
