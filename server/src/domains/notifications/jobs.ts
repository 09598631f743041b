import type { Job } from '../../core/jobs';
import { deleteExpiredWithdrawals } from './causeQueries';
import { emailSummaryJob } from './emailSummary/job';

export const notificationJobs: Job<never>[] = [
  emailSummaryJob,
  {
    name: 'purge_withdrawn_notifications',
    schedule: '41 1 * * *',
    run: ({ database }) => deleteExpiredWithdrawals(database),
  },
];
