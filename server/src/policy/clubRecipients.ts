// Which of a club's members receive a notification or a socket event.
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../core/database';
import type { DB } from '../core/databaseTypes.generated';
import { FANOUT_BATCH_SIZE, type FanoutRecipient, type RecipientRange } from '../core/fanouts';
import { db, defineQuery, type Params } from '../core/query';

const activeMembers = db.selectFrom('memberships').where('state', '=', 'active');

const selectMembers = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  activeMembers.select('user_id as id').where('club_id', '=', clubId),
);

const selectAdmins = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  activeMembers.select('user_id as id').where('club_id', '=', clubId).where('role', '=', 'admin'),
);

export async function listClubMemberIds(executor: Executor, clubId: string): Promise<string[]> {
  return (await selectMembers(executor, { clubId })).map(member => member.id);
}

export async function listClubAdminIds(executor: Executor, clubId: string): Promise<string[]> {
  return (await selectAdmins(executor, { clubId })).map(member => member.id);
}

type MemberRange = RecipientRange & { clubId: string };

function buildMemberBatch({
  clubId,
  afterId,
  beforeId,
}: Params<MemberRange>): SelectQueryBuilder<DB, 'memberships', FanoutRecipient> {
  return activeMembers
    .select(['user_id as userId', 'id as cursorId'])
    .where('club_id', '=', clubId)
    .where('id', '>', afterId)
    .where('id', '<', beforeId)
    .orderBy('id')
    .limit(FANOUT_BATCH_SIZE);
}

export const selectMemberBatch = defineQuery(buildMemberBatch);

export const selectUnmutedMemberBatch = defineQuery(
  (params: Params<MemberRange & { conversationId: string }>) =>
    buildMemberBatch(params).where(sql<boolean>`(
      select is_muted from conversation_states as state
      where state.conversation_id = ${params.conversationId} and state.user_id = memberships.user_id
    ) is not true`),
);
