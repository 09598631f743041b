import { sql } from 'kysely';
import type { Executor, Transaction } from '../../core/database';
import { createFieldError, RequestError, requireFound } from '../../core/errors';
import { defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import { isBookRestricted, isBookVisible } from '../../policy/bookVisibility';
import { resolveBookId } from './fields';

/** What other domains need to know about an edition. */
export interface Edition {
  /** For a merged id, the id of the edition that absorbed it. */
  id: string;
  workId: string;
  pageCount: number | null;
  isListed: boolean;
  /** The book cannot be shown to other readers, so its shelf entries are private. */
  isRestricted: boolean;
}

const selectEditions = defineQuery(
  ({ bookIds }: Params<{ bookIds: string[] }>) => sql<Edition>`
    select edition.* from unnest(${bookIds}::bigint[]) with ordinality as requested (id, position)
    cross join lateral (
      select id, work_id as "workId", page_count as "pageCount", is_listed as "isListed",
        ${isBookRestricted('books')} as "isRestricted"
      from books where id = ${resolveBookId(sql`requested.id`)} limit 1
    ) as edition
    order by position`,
);

const lockWorksOfBooks = defineQuery(
  ({ bookIds }: Params<{ bookIds: string[] }>) => sql<{ id: string }>`
    select id from works where id = any(array(
      select (select work_id from books where id = ${resolveBookId(sql`requested.id`)})
      from unnest(${bookIds}::bigint[]) as requested (id)
    ))
    order by id for no key update`,
);

const findVisibleBook = defineOptionalRowQuery(
  ({ id, userId }: Params<{ id: string; userId: string }>) =>
    sql`select id from books where id = ${id} and ${isBookVisible(userId, 'books')}`,
);

export async function assertEditionVisible(
  executor: Executor,
  { id, isRestricted }: Edition,
  userId: string,
): Promise<void> {
  if (isRestricted) requireFound(await findVisibleBook(executor, { id, userId }));
}

export async function resolveEdition(executor: Executor, bookId: string): Promise<Edition> {
  const [edition] = await selectEditions(executor, { bookIds: [bookId] });
  return requireFound(edition);
}

/** Like `resolveEdition`, for a book that is attached to something that other readers see. */
export async function requireBook(executor: Executor, bookId: string): Promise<Edition> {
  const edition = await resolveEdition(executor, bookId);
  if (edition.isRestricted) throw new RequestError('book_restricted');
  return edition;
}

/**
 * Locks the works of `bookIds` and returns the editions in order. Every change to a shelf entry or
 * an edition takes this lock first, so that totals equal their rows and no write races a merge.
 */
export async function lockEditions<Ids extends string[]>(
  transaction: Transaction,
  bookIds: [...Ids],
): Promise<{ [Index in keyof Ids]: Edition }> {
  const [works, editions] = await Promise.all([
    lockWorksOfBooks(transaction, { bookIds }),
    selectEditions(transaction, { bookIds }),
  ]);
  if (editions.length !== bookIds.length) throw new RequestError('not_found');
  const lockedIds = new Set(works.map(work => work.id));
  // An edition can move to another work while the lock is awaited.
  if (editions.some(edition => !lockedIds.has(edition.workId)))
    return lockEditions<Ids>(transaction, bookIds);
  return editions as { [Index in keyof Ids]: Edition };
}

/** Throws an error for the field at `path` when `page` is past the end of the book. */
export function assertPageInBook(
  { pageCount }: Pick<Edition, 'pageCount'>,
  page: number | null | undefined,
  path: string,
): void {
  if (pageCount && page && page > pageCount)
    throw createFieldError(path, { code: 'page_out_of_range', max: pageCount });
}
