import type { ReportReason, CaseTarget } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
} from '../../../core/query';

/** Finds the reporter's open report of the item, or their decided report of this version of it. */
export const findEarlierReport = defineOptionalRowQuery(
  (params: Params<CaseTarget & { reporterId: string; contentHash: Buffer }>) =>
    db
      .selectFrom('moderation_cases')
      .innerJoin('reports', 'reports.case_id', 'moderation_cases.id')
      .select('case_id')
      .where('target_type', '=', params.targetType)
      .where('target_id', '=', params.targetId)
      .where('reporter_id', '=', params.reporterId)
      .where(sql<boolean>`(action is null or content_hash = ${params.contentHash})`)
      .limit(1),
);

interface ReportValues {
  caseId: string;
  reporterId: string;
  reason: ReportReason;
  /** Only moderators read it, and it may have to quote a prohibited term. */
  note?: string | null;
  contentHash: Buffer;
}

/** Stores a report and counts it. */
export const insertReport = defineRowQuery((params: Params<ReportValues>) =>
  db
    .with('report', query =>
      query.insertInto('reports').values({
        case_id: params.caseId,
        reporter_id: params.reporterId,
        reason: params.reason,
        note: sql`nullif(${params.note}, '')`,
        content_hash: params.contentHash,
      }),
    )
    .updateTable('moderation_cases')
    .set({ report_count: sql`report_count + 1` })
    .where('id', '=', params.caseId)
    .returning(['report_count as reportCount', 'author_id as authorId']),
);

export const selectModerators = defineQuery(() =>
  db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'moderator')
    .where('status', '=', 'active'),
);
