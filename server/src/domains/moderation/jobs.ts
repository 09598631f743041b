import type { Job } from '../../core/jobs';
import { lockTarget } from '../../policy/reportTargets';
import {
  selectExpiredSuspensions,
  selectExpiredTargets,
  syncSuspension,
  syncTargetVisibility,
} from './enforcement';
import { noticeMailJob, sendNotice } from './notices';
import { deleteExpiredSnapshots } from './queue/decisionQueries';

export const moderationJobs: Job<never>[] = [
  noticeMailJob,
  {
    name: 'end_expired_suspensions',
    schedule: '* * * * *',
    async run(context) {
      for (const target of await selectExpiredTargets(context.database)) {
        await context.database.runTransaction(async transaction => {
          await lockTarget(transaction, target);
          await syncTargetVisibility(context, transaction, target);
        });
      }
      for (const { userId } of await selectExpiredSuspensions(context.database)) {
        await context.database.runTransaction(async transaction => {
          await syncSuspension(context, transaction, userId);
          await sendNotice(context, transaction, 'sanction_lifted', [userId]);
        });
      }
    },
  },
  {
    name: 'purge_report_snapshots',
    schedule: '23 2 * * *',
    run: ({ database }) => deleteExpiredSnapshots(database),
  },
];
