import type { Job } from '../../core/jobs';
import { deleteExpiredWithdrawals } from './causeQueries';
import { dueEmailSummariesJob, emailSummaryJob } from './emailSummary/job';

export const notificationJobs: Job<never>[] = [
  emailSummaryJob,
  dueEmailSummariesJob,
  {
    name: 'purge_withdrawn_notifications',
    schedule: '41 1 * * *',
    run: ({ database }) => deleteExpiredWithdrawals(database),
  },
];
