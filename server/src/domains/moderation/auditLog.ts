import type { AuditEntry, Page } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { PAGE_QUERY_LIMIT, readPage } from '../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import { assertIsModerator } from '../../policy/authorization';
import { getAuthorFields } from '../../policy/userSummary';

type AuditValues = Pick<AuditEntry, 'action' | 'subject'> & {
  moderatorId: string;
  caseId?: string;
};

/** Call it in the transaction of every moderator's write. */
export const recordModeratorAction = defineQuery((params: Params<AuditValues>) =>
  db.insertInto('moderation_log').values({
    moderator_id: params.moderatorId,
    action: params.action,
    subject: params.subject,
    case_id: params.caseId,
  }),
);

const selectAuditPage = defineQuery(({ beforeId }: Params<{ beforeId: string }>) =>
  db
    .selectFrom('moderation_log as log')
    .innerJoin('users', 'users.id', 'log.moderator_id')
    .select([
      'log.id',
      'log.id as cursorId',
      'log.action',
      'log.subject',
      'log.case_id as caseId',
      'log.created_at as createdAt',
    ])
    .select(selectFields({ moderator: getAuthorFields('users').author }))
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
  return readPage(cursor, beforeId => selectAuditPage(database, { beforeId }));
}
