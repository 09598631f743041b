import type { JoinMode, Membership } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { awaitInOrder } from '../../core/awaitInOrder';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { requireFound } from '../../core/errors';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import { assertCanManageClub, type ClubAccess } from '../../policy/authorization';
import { listClubMemberIds } from '../../policy/clubRecipients';
import { getClubRole, type IdExpression } from '../../policy/visibility';

export interface ClubState extends ClubAccess {
  joinMode: JoinMode;
  currentBookId: string | null;
  coverMediaId: string | null;
}

export function getMembership(
  userId: IdExpression,
  clubId: IdExpression,
): RawBuilder<Membership | null> {
  return sql`(
    select json_build_object('role', own.role, 'state', own.state) from memberships as own
    where own.user_id = ${userId} and own.club_id = ${clubId}
  )`;
}

const findClubState = defineOptionalRowQuery(
  ({ viewerId, clubId }: Params<{ viewerId: string; clubId: string }>) =>
    db
      .selectFrom('clubs')
      .select([
        'is_archived as isArchived',
        'join_mode as joinMode',
        'current_book_id as currentBookId',
        'cover_media_id as coverMediaId',
        getClubRole(viewerId, clubId).as('role'),
      ])
      .where('id', '=', clubId)
      .$narrowType<{ joinMode: JoinMode }>(),
);

const lockClubRow = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  db.selectFrom('clubs').select('id').where('id', '=', clubId).forNoKeyUpdate(),
);

/** Returns a club's state with the viewer's role, or throws `not_found`. */
export async function getClubState(
  executor: Executor,
  viewer: Pick<Viewer, 'id'>,
  clubId: string,
): Promise<ClubState> {
  return requireFound(await findClubState(executor, { viewerId: viewer.id, clubId }));
}

/** Like `getClubState`, and no role or membership in the club changes until the transaction ends. */
export async function lockClub(
  transaction: Transaction,
  viewer: Pick<Viewer, 'id'>,
  clubId: string,
): Promise<ClubState> {
  // The second statement's snapshot is taken after the lock is granted.
  const [, club] = await Promise.all([
    lockClubRow(transaction, { clubId }),
    getClubState(transaction, viewer, clubId),
  ]);
  return club;
}

/** Locks a club for an admin's write, or throws why the viewer cannot make one. */
export async function lockManagedClub(
  transaction: Transaction,
  viewer: Viewer,
  clubId: string,
): Promise<ClubState> {
  const club = await lockClub(transaction, viewer, clubId);
  assertCanManageClub(viewer, club);
  return club;
}

/** Like `lockManagedClub`, and counts the write against the admin's rate limit. */
export async function beginClubChange(
  { rateLimiter }: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  clubId: string,
): Promise<ClubState> {
  const [club] = await awaitInOrder([
    lockManagedClub(transaction, viewer, clubId),
    rateLimiter.consume(transaction, 'clubChanges', viewer.id),
  ]);
  return club;
}

/** Emits `club:changed` to the members, who are read after commit. */
export function announceClubChange(
  { database, realtime }: ServerContext,
  transaction: Transaction,
  clubId: string,
): void {
  transaction.runAfterCommit(() =>
    realtime.deliverInOrder(`club:${clubId}`, async () =>
      realtime.emitToUsers(await listClubMemberIds(database, clubId), 'club:changed', { clubId }),
    ),
  );
}
