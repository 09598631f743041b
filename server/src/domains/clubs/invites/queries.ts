import type { ClubInvite } from '@derkenar/contract';
import { sql } from 'kysely';
import { PUBLIC_URL_SETTING } from '../../../core/database';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';

const inviteFields: Fields<ClubInvite> = {
  id: sql`id`,
  token: sql`token`,
  url: sql`current_setting(${PUBLIC_URL_SETTING}) || '/open/invites/' || token`,
  useCount: sql`use_count`,
  createdAt: sql`created_at`,
};

export const insertInvite = defineRowQuery(
  ({ clubId, createdBy, token }: Params<{ clubId: string; createdBy: string; token: string }>) =>
    db
      .insertInto('club_invites')
      .values({ club_id: clubId, created_by: createdBy, token })
      .returning(selectFields(inviteFields)),
);

export const selectInvitePage = defineQuery(
  ({ clubId, beforeId }: Params<{ clubId: string; beforeId: string }>) =>
    db
      .selectFrom('club_invites')
      .select(selectFields(inviteFields))
      .select('id as cursorId')
      .where('club_id', '=', clubId)
      .where('id', '<', beforeId)
      .orderBy('club_invites.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

export const findInvite = defineOptionalRowQuery(({ token }: Params<{ token: string }>) =>
  db.selectFrom('club_invites').select('club_id as clubId').where('token', '=', token),
);

/** Returns no row unless the token is one of this club's invites. */
export const countInviteUse = defineOptionalRowQuery(
  ({ clubId, token }: Params<{ clubId: string; token: string }>) =>
    db
      .updateTable('club_invites')
      .set({ use_count: sql`use_count + 1` })
      .where('club_id', '=', clubId)
      .where('token', '=', token)
      .returning('id'),
);

export const deleteInvite = defineQuery(
  ({ clubId, inviteId }: Params<{ clubId: string; inviteId: string }>) =>
    db.deleteFrom('club_invites').where('club_id', '=', clubId).where('id', '=', inviteId),
);

/** An invite without a stored creator can be this admin's, so it is deleted too. */
export const deleteAdminInvites = defineQuery(
  ({ clubId, userId }: Params<{ clubId: string; userId: string }>) =>
    db
      .deleteFrom('club_invites')
      .where('club_id', '=', clubId)
      .where(sql<boolean>`(created_by = ${userId} or created_by is null)`),
);
