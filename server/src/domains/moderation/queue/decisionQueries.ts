import type { DecisionInput, ModerationAction, CaseTarget } from '@derkenar/contract';
import { sql } from 'kysely';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import { hidesTarget } from '../cases';

const SNAPSHOT_RETENTION_DAYS = 90;

interface CaseKey {
  caseId: string;
}

export interface CaseState extends CaseTarget {
  authorId: string | null;
  action: ModerationAction | null;
  appealStatus: string | null;
  isHidden: boolean;
}

export const findCase = defineOptionalRowQuery(({ caseId }: Params<CaseKey>) =>
  db
    .selectFrom('moderation_cases')
    .select([
      'target_type as targetType',
      'target_id as targetId',
      'author_id as authorId',
      'action',
      'appeal_status as appealStatus',
      hidesTarget.as('isHidden'),
    ])
    .where('id', '=', caseId)
    .$narrowType<Pick<CaseState, 'targetType' | 'action'>>(),
);

export const updateDecision = defineQuery(
  (params: Params<CaseKey & DecisionInput & { moderatorId: string }>) =>
    db
      .updateTable('moderation_cases')
      .set({
        action: params.action,
        reason: sql`nullif(${params.reason}, '')`,
        suspended_until: sql`case when ${params.action} = 'suspend' then now() + make_interval(days => ${params.suspensionDays}) end`,
        decided_by: params.moderatorId,
        decided_at: sql`now()`,
        decision_id: sql`create_time_ordered_id()`,
        appeal_status: sql`case when appeal_status = 'pending' and ${params.action} = 'dismiss' then 'accepted' else appeal_status end`,
      })
      .where('id', '=', params.caseId),
);

export const markAppealRejected = defineQuery(({ caseId }: Params<CaseKey>) =>
  db.updateTable('moderation_cases').set({ appeal_status: 'rejected' }).where('id', '=', caseId),
);

/** Moves the reports and snapshots of the item's open case, if it has one, into a decided case. */
export const mergeOpenCase = defineQuery(
  ({ caseId, targetType, targetId }: Params<CaseKey & CaseTarget>) => sql`
    with absorbed as (
      delete from moderation_cases
      where target_type = ${targetType} and target_id = ${targetId} and action is null
      returning id
    ), moved_reports as (
      insert into reports (case_id, reporter_id, created_at, reason, note, content_hash)
      select ${caseId}, reporter_id, created_at, reason, note, content_hash
      from reports where case_id = (select id from absorbed)
      on conflict do nothing
    )
    insert into report_snapshots (case_id, created_at, content_hash, text, media_ids, context)
    select ${caseId}, created_at, content_hash, text, media_ids, context
    from report_snapshots where case_id = (select id from absorbed)
    on conflict do nothing`,
);

/** The next decision can be appealed afresh. */
export const reopenCase = defineQuery(({ caseId }: Params<CaseKey>) =>
  db
    .updateTable('moderation_cases')
    .set({
      action: null,
      reason: null,
      suspended_until: null,
      decided_by: null,
      decided_at: null,
      decision_id: null,
      appeal_text: null,
      appeal_status: null,
      report_count: sql`(select count(*) from reports where case_id = ${caseId})`,
    })
    .where('id', '=', caseId),
);

export const selectReporters = defineQuery(({ caseId }: Params<CaseKey>) =>
  db.selectFrom('reports').select('reporter_id as id').where('case_id', '=', caseId),
);

export const deleteExpiredSnapshots = defineQuery(() =>
  db
    .deleteFrom('report_snapshots')
    .using('moderation_cases')
    .whereRef('moderation_cases.id', '=', 'report_snapshots.case_id')
    .where(
      'decided_at',
      '<',
      sql<string>`now() - make_interval(days => ${SNAPSHOT_RETENTION_DAYS})`,
    )
    .where('appeal_status', 'is distinct from', 'pending'),
);
