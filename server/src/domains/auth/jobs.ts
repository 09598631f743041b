import type { Job } from '../../core/jobs';
import { deleteExpiredRateLimits } from '../../core/rateLimit';
import { deleteExpiredSessions, deleteExpiredSignInCodes } from './queries';

export const authJobs: Job[] = [
  {
    name: 'purge_expired_credentials',
    schedule: '17 * * * *',
    async run({ database }) {
      await deleteExpiredSignInCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredRateLimits(database);
    },
  },
];
