import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { enqueueJobs, type Job } from '../../../core/jobs';
import { sendAccountMail } from '../accountMail';
import { selectSettings } from '../queries';
import { buildSummaryMail } from './mail';
import {
  deleteDueSummaries,
  findMailRecipient,
  insertScheduledSummaries,
  lockEmailSummary,
  markEmailSummarySent,
} from './queries';
import { SUMMARY_SOURCES } from './sources';

const MIN_UNREAD_AGE_MS = 30 * 60 * 1000;
// Gives at most two mails a day, and keeps one busy hour from using both.
const MIN_SUMMARY_INTERVAL_MS = 12 * 60 * 60 * 1000;
const ENQUEUE_BATCH_SIZE = 1000;

/** Sends a summary that is due, or schedules one that is not due yet. */
async function sendEmailSummary(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const recipient = await findMailRecipient(transaction, { userId });
  if (!recipient || !(await selectSettings(transaction, { userId })).isEmailSummaryEnabled) return;
  const { lastSentAt, now } = await lockEmailSummary(transaction, { userId });

  const lines: string[] = [];
  let oldestItemTime = Infinity;
  for (const { countUnread, formatLine } of SUMMARY_SOURCES) {
    const { unreadCount, oldestCreatedAt } = await countUnread(transaction, { userId, lastSentAt });
    if (oldestCreatedAt === null) continue;
    lines.push(formatLine[recipient.locale](unreadCount));
    oldestItemTime = Math.min(oldestItemTime, Date.parse(oldestCreatedAt));
  }
  if (lines.length === 0) return;

  const delayMs =
    Math.max(oldestItemTime + MIN_UNREAD_AGE_MS, Date.parse(lastSentAt) + MIN_SUMMARY_INTERVAL_MS) -
    Date.parse(now);
  if (delayMs > 0) return scheduleEmailSummaries(transaction, [userId], delayMs);

  await markEmailSummarySent(transaction, { userId });
  // An error rolls last_sent_at back, and the queue retries the job.
  await sendAccountMail({ ...context, database: transaction }, userId, () =>
    buildSummaryMail(context.config, recipient, lines),
  );
}

export const emailSummaryJob: Job<{ userId: string }> = {
  name: 'send_email_summary',
  run: (context, { userId }) =>
    context.database.runTransaction(transaction => sendEmailSummary(context, transaction, userId)),
};

async function enqueueDueSummaries(transaction: Transaction): Promise<number> {
  const payloads = await deleteDueSummaries(transaction, { limit: ENQUEUE_BATCH_SIZE });
  await enqueueJobs(
    transaction,
    emailSummaryJob,
    payloads.map(payload => ({ payload, jobKey: `${emailSummaryJob.name}:${payload.userId}` })),
  );
  return payloads.length;
}

export const dueEmailSummariesJob: Job = {
  name: 'enqueue_email_summaries',
  schedule: '* * * * *',
  async run({ database }) {
    let summaryCount: number;
    do summaryCount = await database.runTransaction(enqueueDueSummaries);
    while (summaryCount === ENQUEUE_BATCH_SIZE);
  },
};

/**
 * Call it in the transaction that stores an item which one of `SUMMARY_SOURCES` counts. It writes
 * rows, because adding a job wakes the workers of every instance.
 */
export function scheduleEmailSummaries(
  transaction: Transaction,
  userIds: string[],
  delayMs = MIN_UNREAD_AGE_MS,
): void {
  if (userIds.length === 0) return;
  transaction.deferResult(
    insertScheduledSummaries(transaction, { userIds, delaySeconds: delayMs / 1000 }),
  );
}
