// Cases as the affected reader sees them.
import type { Page, Sanction } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import { RequestError, requireFound } from '../../core/errors';
import { PAGE_QUERY_LIMIT, readPage } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import type { Viewer } from '../../core/session';
import { appeal, getDecision, hidesTarget, isSanction } from './cases';

const canAppeal = sql<boolean>`(${isSanction('moderation_cases')} and appeal_status is null)`;

const sanctionFields: Fields<Sanction> = {
  id: sql`id`,
  targetType: sql`target_type`,
  targetId: sql`target_id`,
  text: sql`coalesce((select text from report_snapshots where case_id = moderation_cases.id order by created_at limit 1), '')`,
  reasons: sql`array(select distinct reports.reason from reports where case_id = moderation_cases.id)`,
  isHidden: hidesTarget,
  decision: getDecision('moderation_cases'),
  appeal,
  canAppeal,
};

const sanctions = db
  .selectFrom('moderation_cases')
  .where(
    sql<boolean>`(${hidesTarget} or ${isSanction('moderation_cases')} or appeal_status is not null)`,
  );

const selectSanctionPage = defineQuery(
  ({ userId, beforeId }: Params<{ userId: string; beforeId: string }>) =>
    sanctions
      .select(selectFields(sanctionFields))
      .select('id as cursorId')
      .where('author_id', '=', userId)
      .where('id', '<', beforeId)
      .orderBy('moderation_cases.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

const findOwnSanction = defineOptionalRowQuery(
  ({ userId, caseId }: Params<{ userId: string; caseId: string }>) =>
    sanctions.select('id').where('author_id', '=', userId).where('id', '=', caseId),
);

const insertAppeal = defineOptionalRowQuery(
  ({ caseId, text }: Params<{ caseId: string; text: string }>) =>
    db
      .updateTable('moderation_cases')
      .set({ appeal_text: text, appeal_status: 'pending' })
      .where('id', '=', caseId)
      .where(canAppeal)
      .returning('id'),
);

export function listSanctions(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Sanction>> {
  return readPage(cursor, beforeId =>
    selectSanctionPage(database, { userId: viewer.id, beforeId }),
  );
}

export async function appealSanction(
  { database }: ServerContext,
  viewer: Viewer,
  caseId: string,
  text: string,
): Promise<void> {
  requireFound(await findOwnSanction(database, { userId: viewer.id, caseId }));
  if (!(await insertAppeal(database, { caseId, text })))
    throw new RequestError('appeal_unavailable');
}
