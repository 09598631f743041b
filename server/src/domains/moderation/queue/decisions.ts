import type { AuditEntry, DecisionInput } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import type { Viewer } from '../../../core/session';
import { assertCanDecideCase, assertIsModerator } from '../../../policy/authorization';
import { lockTarget } from '../../../policy/reportTargets';
import { recordModeratorAction } from '../auditLog';
import { syncSuspension, syncTargetVisibility } from '../enforcement';
import { sendNotice } from '../notices';
import {
  mergeOpenCase,
  findCase,
  markAppealRejected,
  reopenCase,
  selectReporters,
  updateDecision,
  type CaseState,
} from './decisionQueries';

const AUTHOR_NOTICES = { hide: 'content_hidden', suspend: 'account_suspended' } as const;

/** Applies `change` under the item's lock, then enforces the outcome and records the action. */
function changeCase(
  context: ServerContext,
  moderator: Viewer,
  {
    caseId,
    ...details
  }: { caseId: string; action: AuditEntry['action'] } & Omit<DecisionInput, 'action'>,
  change: (transaction: Transaction, state: CaseState) => Promise<void>,
): Promise<void> {
  assertIsModerator(moderator);
  return context.database.runTransaction(async transaction => {
    await lockTarget(transaction, requireFound(await findCase(transaction, { caseId })));
    const previous = requireFound(await findCase(transaction, { caseId }));
    assertCanDecideCase(moderator, previous);
    await change(transaction, previous);

    await syncTargetVisibility(context, transaction, previous);
    if (previous.authorId) await syncSuspension(context, transaction, previous.authorId);
    const next = requireFound(await findCase(transaction, { caseId }));
    if (
      (previous.isHidden && !next.isHidden) ||
      (previous.action === 'suspend' && next.action !== 'suspend')
    ) {
      await sendNotice(context, transaction, 'sanction_lifted', [previous.authorId]);
    }
    await recordModeratorAction(transaction, {
      ...details,
      moderatorId: moderator.id,
      affectedUserId: previous.authorId,
      caseId,
      subject: previous.targetType,
    });
  });
}

export function decideCase(
  context: ServerContext,
  moderator: Viewer,
  caseId: string,
  input: DecisionInput,
): Promise<void> {
  const { action, reason } = input;
  const suspensionDays = action === 'suspend' ? input.suspensionDays : null;
  const entry = { caseId, action, reason, suspensionDays };
  return changeCase(context, moderator, entry, async (transaction, state) => {
    if (state.action !== null) throw new RequestError('already_decided');
    await updateDecision(transaction, { ...input, caseId, moderatorId: moderator.id });
    const reporterIds = (await selectReporters(transaction, { caseId })).map(
      reporter => reporter.id,
    );
    await sendNotice(
      context,
      transaction,
      action === 'dismiss' ? 'report_dismissed' : 'report_actioned',
      reporterIds,
      { caseId, targetType: state.targetType },
    );
    if (action !== 'dismiss')
      await sendNotice(context, transaction, AUTHOR_NOTICES[action], [state.authorId]);
  });
}

export function undoDecision(
  context: ServerContext,
  moderator: Viewer,
  caseId: string,
): Promise<void> {
  return changeCase(context, moderator, { caseId, action: 'undo' }, async (transaction, state) => {
    if (state.action === null) throw new RequestError('already_decided');
    await mergeOpenCase(transaction, { ...state, caseId });
    await reopenCase(transaction, { caseId });
  });
}

export function decideAppeal(
  context: ServerContext,
  moderator: Viewer,
  caseId: string,
  isAccepted: boolean,
): Promise<void> {
  return changeCase(
    context,
    moderator,
    { caseId, action: isAccepted ? 'accept_appeal' : 'reject_appeal' },
    async (transaction, state) => {
      if (state.appealStatus !== 'pending') throw new RequestError('already_decided');
      if (isAccepted) {
        await updateDecision(transaction, { caseId, action: 'dismiss', moderatorId: moderator.id });
      } else {
        await markAppealRejected(transaction, { caseId });
        await sendNotice(context, transaction, 'appeal_rejected', [state.authorId]);
      }
    },
  );
}
