import type { Job } from '../../../core/jobs';
import { deleteExpiredAuthorizationRequests, deleteExpiredExchangeCodes } from './queries';

export const socialAuthJobs: Job[] = [
  {
    name: 'purge_expired_social_sign_ins',
    schedule: '23 * * * *',
    async run({ database }) {
      await deleteExpiredAuthorizationRequests(database);
      await deleteExpiredExchangeCodes(database);
    },
  },
];
