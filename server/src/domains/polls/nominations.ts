import type { Nomination, Page } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import { PAGE_QUERY_LIMIT, readPage } from '../../core/pagination';
import { db, defineQuery, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import {
  assertCanDelete,
  assertCanWriteInClub,
  assertClubMember,
} from '../../policy/authorization';
import { selectUserSummary } from '../../policy/userSummary';
import {
  isClubMember,
  isUnblocked,
  type Condition,
  type IdExpression,
} from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { requireBook, resolveEdition } from '../books/lookup';
import { announceClubChange, getClubState, lockClub } from '../clubs/access';

interface NominationKey {
  viewerId: string;
  clubId: string;
  bookId: string;
}

/** A nomination lapses when its member leaves or the club starts the book. */
function isNominationVisible(viewerId: IdExpression, clubId: IdExpression): Condition {
  const userId = sql<string>`nominations.user_id`;
  return sql`(nominations.club_id = ${clubId} and ${isClubMember(userId, clubId)} and ${isUnblocked(viewerId, userId)}
    and not exists (
      select from club_books
      where club_id = ${clubId} and book_id = nominations.book_id and club_books.id > nominations.id
    ))`;
}

const selectNominationPage = defineQuery(
  ({ viewerId, clubId, beforeId }: Params<Omit<NominationKey, 'bookId'> & { beforeId: string }>) =>
    db
      .selectFrom('nominations')
      .select([
        'id as cursorId',
        selectBookSummary(sql`nominations.book_id`)
          .$notNull()
          .as('book'),
        selectUserSummary(sql`nominations.user_id`).as('nominatedBy'),
      ])
      .where(isNominationVisible(viewerId, clubId))
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

const selectBookNominations = defineQuery(({ viewerId, clubId, bookId }: Params<NominationKey>) =>
  db
    .selectFrom('nominations')
    .select(['id', 'user_id as authorId'])
    .where(isNominationVisible(viewerId, clubId))
    .where('book_id', '=', bookId),
);

const insertNomination = defineQuery(({ viewerId, clubId, bookId }: Params<NominationKey>) =>
  db.insertInto('nominations').values({ club_id: clubId, book_id: bookId, user_id: viewerId }),
);

const deleteNomination = defineQuery(({ id }: Params<{ id: string }>) =>
  db.deleteFrom('nominations').where('id', '=', id),
);

export async function listNominations(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  cursor: string | undefined,
): Promise<Page<Nomination>> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return readPage(cursor, beforeId =>
    selectNominationPage(database, { viewerId: viewer.id, clubId, beforeId }),
  );
}

export function setBookNominated(
  context: ServerContext,
  viewer: Viewer,
  { id: clubId, bookId }: { id: string; bookId: string },
  isNominated: boolean,
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    const club = await lockClub(transaction, viewer, clubId);
    assertCanWriteInClub(viewer, club);
    await context.rateLimiter.consume(transaction, 'edits', viewer.id);
    const book = await (isNominated ? requireBook : resolveEdition)(transaction, bookId);
    const key = { viewerId: viewer.id, clubId, bookId: book.id };
    const nominations = await selectBookNominations(transaction, key);
    if (isNominated && nominations.length === 0) await insertNomination(transaction, key);
    for (const nomination of isNominated ? [] : nominations) {
      assertCanDelete(viewer, { ...nomination, isClubAdmin: club.role === 'admin' });
      await deleteNomination(transaction, nomination);
    }
    announceClubChange(context, transaction, clubId);
  });
}
