import type { Executor } from '../../core/database';
import { requireFound } from '../../core/errors';
import { db, defineOptionalRowQuery, type Params } from '../../core/query';

const findBook = defineOptionalRowQuery(({ bookId }: Params<{ bookId: string }>) =>
  db
    .selectFrom('books')
    .select(['work_id as workId', 'page_count as pageCount'])
    .where('id', '=', bookId),
);

/** Returns what other domains need to know about an edition, or throws `not_found`. */
export async function requireBook(
  executor: Executor,
  bookId: string,
): Promise<{ workId: string; pageCount: number | null }> {
  return requireFound(await findBook(executor, { bookId }));
}
