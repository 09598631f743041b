// Conditions and fields for a row of `moderation_cases`.
import type { ModerationCase } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Condition } from '../../policy/visibility';

export const AUTO_HIDE_REPORT_COUNT = 3;

export function isSanction(caseAlias: string): Condition {
  return sql`(${sql.table(caseAlias)}.action in ('hide', 'suspend')) is true`;
}

/** A timed suspension hides a reader's profile or a club only until it ends. */
export function isHidingExpired(caseAlias: string): Condition {
  const row = sql.table(caseAlias);
  return sql`(${row}.target_type in ('user', 'club') and ${row}.suspended_until <= now())`;
}

export const hidesTarget: Condition = sql`(
  (${isSanction('moderation_cases')} and ${isHidingExpired('moderation_cases')} is not true)
  or (moderation_cases.action is null and moderation_cases.report_count >= ${AUTO_HIDE_REPORT_COUNT}))`;

export function isSuspensionAt(instant: RawBuilder<unknown>): Condition {
  return sql`(moderation_cases.action = 'suspend' and coalesce(moderation_cases.suspended_until > ${instant}, true))`;
}

export function getDecision(caseAlias: string): RawBuilder<ModerationCase['decision']> {
  const row = sql.table(caseAlias);
  return sql`case when ${row}.action is not null then json_build_object(
    'action', ${row}.action, 'reason', ${row}.reason,
    'suspendedUntil', ${row}.suspended_until, 'decidedAt', ${row}.decided_at
  ) end`;
}

export const appeal = sql<
  ModerationCase['appeal']
>`case when moderation_cases.appeal_status is not null then
  json_build_object('text', moderation_cases.appeal_text, 'status', moderation_cases.appeal_status) end`;
