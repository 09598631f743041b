import type { ReportInput } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import type { Viewer } from '../../../core/session';
import { assertIsOtherUser } from '../../../policy/authorization';
import { lockTarget, readTargetContent, upsertOpenCase } from '../../../policy/reportTargets';
import { AUTO_HIDE_REPORT_COUNT } from '../cases';
import { syncTargetVisibility } from '../enforcement';
import { sendNotice } from '../notices';
import { findEarlierReport, insertReport, selectModerators } from './queries';

async function alertModerators(
  context: ServerContext,
  transaction: Transaction,
  authorId: string | null,
): Promise<void> {
  const moderators = await selectModerators(transaction);
  await sendNotice(
    context,
    transaction,
    'moderation_alert',
    moderators.map(moderator => moderator.id).filter(id => id !== authorId),
  );
}

/** A repeated report succeeds and changes nothing. */
export function createReport(
  context: ServerContext,
  viewer: Viewer,
  input: ReportInput,
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await lockTarget(transaction, input);
    const content = requireFound(await readTargetContent(transaction, input, viewer.id));
    const report = { ...input, ...content, reporterId: viewer.id };
    if (await findEarlierReport(transaction, report)) return;
    if (!content.isReportable) throw new RequestError('not_found');
    if (content.authorId) assertIsOtherUser(viewer, content.authorId);
    await context.rateLimiter.consume(transaction, 'reports', viewer.id);

    const { caseId } = await upsertOpenCase(transaction, report);
    const { reportCount, authorId } = await insertReport(transaction, { ...report, caseId });
    if (reportCount !== AUTO_HIDE_REPORT_COUNT) return;
    await syncTargetVisibility(context, transaction, input);
    await sendNotice(context, transaction, 'content_hidden', [authorId]);
    await alertModerators(context, transaction, authorId);
  });
}
