import type { ModerationCase, QueueQuery } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
  type Query,
} from '../../../core/query';
import { selectUserSummary } from '../../../policy/userSummary';
import type { Condition, IdExpression } from '../../../policy/visibility';
import { photoFields } from '../../media/fields';
import { appeal, getDecision, hidesTarget, isSanction } from '../cases';

const MAX_LISTED_REPORTS = 20;
const MAX_LISTED_SANCTIONS = 10;

type CaseRow = Omit<ModerationCase, 'snapshot' | 'laterSnapshots'> & {
  snapshots: ModerationCase['laterSnapshots'];
};

const caseId = sql<string>`moderation_cases.id`;
const targetId = sql<string>`moderation_cases.target_id`;

/** A moderator whose own item is reported must not learn who reported it. */
function isOtherAuthor(viewerId: IdExpression): Condition {
  return sql`moderation_cases.author_id is distinct from ${viewerId}`;
}

const caseFields: Fields<CaseRow> = {
  id: caseId,
  targetId,
  targetType: sql`moderation_cases.target_type`,
  status: sql`case when moderation_cases.action is null then 'open'
    when moderation_cases.action = 'dismiss' then 'dismissed' else 'actioned' end`,
  createdAt: sql`moderation_cases.created_at`,
  reportCount: sql`moderation_cases.report_count`,
  flaggedWord: sql`moderation_cases.flagged_word`,
  isHidden: hidesTarget,
  snapshots: sql`to_json(array(
    select json_build_object('text', snapshot.text, 'createdAt', snapshot.created_at, 'photos', array(
      select ${jsonBuildObject(photoFields)} from media where media.id = any(snapshot.media_ids)
      order by array_position(snapshot.media_ids, media.id)
    ))
    from report_snapshots as snapshot where snapshot.case_id = ${caseId} order by snapshot.created_at
  ))`,
  context: sql`to_json(array(
    select json_build_object('text', item ->> 'text', 'author', ${selectUserSummary(sql`(item ->> 'authorId')::bigint`)})
    from jsonb_array_elements((
      select context from report_snapshots where case_id = ${caseId} order by created_at limit 1
    )) with ordinality as element (item, position) order by position
  ))`,
  author: selectUserSummary(sql`moderation_cases.author_id`),
  earlierSanctions: sql`to_json(array(
    select ${getDecision('earlier')} from moderation_cases as earlier
    where earlier.author_id = moderation_cases.author_id and earlier.id <> ${caseId} and ${isSanction('earlier')}
    order by earlier.id desc limit ${MAX_LISTED_SANCTIONS}
  ))`,
  reports: sql`to_json(array(
    select json_build_object(
      'reporter', ${selectUserSummary(sql`report.reporter_id`)},
      'reason', report.reason, 'note', report.note, 'createdAt', report.created_at,
      'reporterCreatedAt', (select created_at from users where users.id = report.reporter_id),
      'reporterDismissedCount', (
        select count(*) from reports join moderation_cases as other on other.id = reports.case_id
        where reports.reporter_id = report.reporter_id and other.action = 'dismiss'
      )
    )
    from reports as report where report.case_id = ${caseId}
    order by report.created_at limit ${MAX_LISTED_REPORTS}
  ))`,
  reasonCounts: sql`to_json(array(
    select json_build_object('reason', reports.reason, 'count', count(*))
    from reports where reports.case_id = ${caseId} group by reports.reason order by count(*) desc
  ))`,
  decision: getDecision('moderation_cases'),
  handledBy: sql`moderation_cases.decided_by`,
  appeal,
};

// Each is the predicate of an index.
const WAITING_CONDITIONS = {
  reports: sql<boolean>`action is null and (report_count > 0 or flagged_word is null)`,
  flags: sql<boolean>`action is null and report_count = 0 and flagged_word is not null`,
  appeals: sql<boolean>`appeal_status = 'pending' and action is not null`,
};

type PageQuery = Query<
  Pick<QueueQuery, 'reason' | 'targetType'> & { viewerId: string; cursorId: string },
  (CaseRow & { cursorId: string })[]
>;

function defineCasePageQuery(
  condition: Condition,
  sortKey: RawBuilder<string>,
  direction: 'asc' | 'desc',
): PageQuery {
  return defineQuery(({ reason, targetType, viewerId, cursorId }) =>
    db
      .selectFrom('moderation_cases')
      .select(selectFields(caseFields))
      .select(sortKey.as('cursorId'))
      .where(condition)
      .where(isOtherAuthor(viewerId))
      .where(sortKey, direction === 'asc' ? '>' : '<', cursorId)
      .where(sql<boolean>`(target_type = ${targetType}) is not false`)
      // With EXISTS, the planner would hash every report that has the reason.
      .where(
        sql<boolean>`(${reason}::text is null or ${reason} = any(array(select reports.reason from reports where case_id = ${caseId})))`,
      )
      .orderBy(sortKey, direction)
      .limit(PAGE_QUERY_LIMIT),
  );
}

export const casePageQueries: Record<QueueQuery['view'], PageQuery> = {
  reports: defineCasePageQuery(WAITING_CONDITIONS.reports, caseId, 'asc'),
  flags: defineCasePageQuery(WAITING_CONDITIONS.flags, caseId, 'asc'),
  appeals: defineCasePageQuery(WAITING_CONDITIONS.appeals, caseId, 'asc'),
  decided: defineCasePageQuery(sql`action is not null`, sql`moderation_cases.decision_id`, 'desc'),
};

export const countWaitingCases = defineRowQuery(({ viewerId }: Params<{ viewerId: string }>) =>
  db.selectNoFrom(
    (['reports', 'flags', 'appeals'] as const).map(view =>
      sql<number>`(
        select count(*)::integer from moderation_cases where ${WAITING_CONDITIONS[view]} and ${isOtherAuthor(viewerId)}
      )`.as(view),
    ),
  ),
);
