import type { ReportInput } from '@derkenar/contract';
import { createReport } from '@derkenar/server/domains/moderation/reports/service';
import { grantModeratorRole } from '@derkenar/server/domains/users/accountStatus';
import { getRequired, type SeedState } from './seedState';
import type { TimelineEvent } from './timeline';

const MODERATOR_EMAIL = 'moderator@example.com';
const REPORTED_HANDLE = 'firsat_rafi';

/** Each selects the newest item of the reader whose id is `$1`. */
const TARGET_STATEMENTS = {
  post: 'SELECT max(id) AS id FROM posts WHERE author_id = $1',
  comment: 'SELECT max(id) AS id FROM comments WHERE author_id = $1',
  user: 'SELECT id FROM users WHERE id = $1',
};

interface SampleReport extends Pick<ReportInput, 'reason' | 'note'> {
  handle: string;
  targetType: keyof typeof TARGET_STATEMENTS;
  minutesAgo: number;
}

const SAMPLE_REPORTS: SampleReport[] = [
  {
    handle: 'kemalhoca',
    targetType: 'post',
    reason: 'spam',
    note: 'Aynı ilanı bugün beş kez paylaştı.',
    minutesAgo: 190,
  },
  { handle: 'nermin_sahaf', targetType: 'post', reason: 'spam', minutesAgo: 170 },
  { handle: 'burak_bk', targetType: 'post', reason: 'other', minutesAgo: 150 },
  { handle: 'emre_tarih', targetType: 'comment', reason: 'harassment', minutesAgo: 40 },
  { handle: 'selin_ceviri', targetType: 'user', reason: 'spam', minutesAgo: 25 },
];

export function listReportEvents({
  context,
  transaction,
  viewersByHandle,
}: SeedState): TimelineEvent[] {
  const reportEvents = SAMPLE_REPORTS.map(({ handle, minutesAgo, ...report }) => ({
    minutesAgo,
    async run(): Promise<void> {
      const { rows } = await transaction.query({
        text: TARGET_STATEMENTS[report.targetType],
        values: [getRequired(viewersByHandle, REPORTED_HANDLE).id],
      });
      const { id: targetId } = rows[0] as { id: string };
      await createReport(context, getRequired(viewersByHandle, handle), { ...report, targetId });
    },
  }));
  // The role is granted after the reports, so that the seed queues no alert mail.
  return [
    ...reportEvents,
    { minutesAgo: 1, run: () => grantModeratorRole(transaction, { email: MODERATOR_EMAIL }) },
  ];
}
