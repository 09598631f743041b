import type { AuditEntry, Page } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import { PAGE_QUERY_LIMIT, readPage } from '../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import { assertIsModerator } from '../../policy/authorization';
import { getAuthorFields, selectUserSummary } from '../../policy/userSummary';

type AuditValues = Pick<AuditEntry, 'action' | 'subject'> &
  Partial<Pick<AuditEntry, 'reason' | 'suspensionDays'>> & {
    moderatorId: string;
    caseId?: string;
    affectedUserId?: string | null;
  };

/** Call it in the transaction of every moderator's write. */
export const recordModeratorAction = defineQuery((params: Params<AuditValues>) =>
  db.insertInto('moderation_log').values({
    moderator_id: params.moderatorId,
    action: params.action,
    subject: params.subject,
    case_id: params.caseId,
    affected_user_id: params.affectedUserId,
    reason: sql`nullif(${params.reason}, '')`,
    suspension_days: params.suspensionDays,
  }),
);

/** Omits other moderators' actions against the viewer, who must not learn who took them. */
const selectAuditPage = defineQuery(
  ({ viewerId, beforeId }: Params<{ viewerId: string; beforeId: string }>) =>
    db
      .selectFrom('moderation_log as log')
      .innerJoin('users', 'users.id', 'log.moderator_id')
      .select([
        'log.id',
        'log.id as cursorId',
        'log.action',
        'log.subject',
        'log.reason',
        'log.suspension_days as suspensionDays',
        'log.case_id as caseId',
        'log.created_at as createdAt',
      ])
      .select(
        selectFields({
          moderator: getAuthorFields('users').author,
          affectedUser: sql<AuditEntry['affectedUser']>`case when log.affected_user_id is not null
          then ${selectUserSummary(sql`log.affected_user_id`)} end`,
        }),
      )
      .where(
        sql<boolean>`(log.affected_user_id is distinct from ${viewerId} or log.moderator_id = ${viewerId})`,
      )
      .where('log.id', '<', beforeId)
      .orderBy('log.id', 'desc')
      .limit(PAGE_QUERY_LIMIT)
      .$narrowType<Pick<AuditEntry, 'action'>>(),
);

export function listAuditLog(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<AuditEntry>> {
  assertIsModerator(viewer);
  return readPage(cursor, beforeId => selectAuditPage(database, { viewerId: viewer.id, beforeId }));
}
