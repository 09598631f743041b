// An item's visibility and an account's suspension follow from their cases, so any step can be undone.
import type { CaseTarget, ReportTargetType } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import { setBookHidden } from '../books/unlistedBooks';
import { updateClubHidden } from '../clubs/queries';
import { setMessageHidden } from '../messages/changeMessage';
import { updateCommentHidden } from '../posts/comments/queries';
import { updatePostHidden } from '../posts/queries';
import { setUserSuspended, updateUserHidden } from '../users/accountStatus';
import { lockUsers } from '../users/relationships/queries';
import { hidesTarget, isHidingExpired, isSuspensionAt } from './cases';

type SetHidden = (
  transaction: Transaction,
  change: { id: string; isHidden: boolean },
  context: ServerContext,
) => Promise<unknown>;

const HIDE_FUNCTIONS: Record<ReportTargetType, SetHidden> = {
  post: updatePostHidden,
  comment: updateCommentHidden,
  message: (transaction, change, context) => setMessageHidden(context, transaction, change),
  user: updateUserHidden,
  club: updateClubHidden,
  book: setBookHidden,
};

const findHidingCase = defineOptionalRowQuery(({ targetType, targetId }: Params<CaseTarget>) =>
  db
    .selectFrom('moderation_cases')
    .select('id')
    .where('target_type', '=', targetType)
    .where('target_id', '=', targetId)
    .where(hidesTarget)
    .limit(1),
);

const currentSuspensions = db
  .selectFrom('moderation_cases')
  .select('moderation_cases.id')
  .where(isSuspensionAt(sql`now()`));

const findSuspension = defineOptionalRowQuery(({ userId }: Params<{ userId: string }>) =>
  currentSuspensions.where('author_id', '=', userId).limit(1),
);

export const selectExpiredSuspensions = defineQuery(() =>
  db
    .selectFrom('users')
    .select('id as userId')
    .where('status', '=', 'suspended')
    .where(
      sql<boolean>`not exists ${currentSuspensions.where('author_id', '=', sql<string>`users.id`)}`,
    ),
);

/** Selects the readers and clubs that only an ended suspension still hides. */
export const selectExpiredTargets = defineQuery(
  () => sql<CaseTarget>`
    select distinct target_type as "targetType", target_id as "targetId" from moderation_cases as expired
    where ${isHidingExpired('expired')}
      and case target_type when 'user' then (select is_hidden from users where id = target_id)
        else (select is_hidden from clubs where id = target_id) end
      and not exists (
        select from moderation_cases
        where target_type = expired.target_type and target_id = expired.target_id and ${hidesTarget}
      )`,
);

/** Needs `lockTarget`. */
export async function syncTargetVisibility(
  context: ServerContext,
  transaction: Transaction,
  target: CaseTarget,
): Promise<void> {
  const isHidden = (await findHidingCase(transaction, target)) !== undefined;
  await HIDE_FUNCTIONS[target.targetType](transaction, { id: target.targetId, isHidden }, context);
}

export async function syncSuspension(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await lockUsers(transaction, { userIds: [userId] });
  await setUserSuspended(
    context,
    transaction,
    userId,
    (await findSuspension(transaction, { userId })) !== undefined,
  );
}
