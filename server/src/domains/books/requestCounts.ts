// Keeps `book_requests`, which ranks the missing books, equal to the unlisted books.
import { sql } from 'kysely';
import type { Executor } from '../../core/database';
import { defineQuery, type Params } from '../../core/query';
import { isBookUnlisted } from './fields';

// Sorted, so that concurrent transactions lock the rows in one order.
const lockRequests = defineQuery(
  ({ keys }: Params<{ keys: string[] }>) => sql`
    insert into book_requests (request_key) select unnest(${keys}::bigint[]) order by 1
    on conflict (request_key) do update set reader_count = book_requests.reader_count`,
);

const updateRequests = defineQuery(
  ({ keys }: Params<{ keys: string[] }>) => sql`
    merge into book_requests using (
      select key, total.* from unnest(${keys}::bigint[]) as key cross join lateral (
        select min(id) as book_id, count(distinct created_by) as reader_count
        from books where request_key = key and ${isBookUnlisted('books')}
      ) as total
    ) as total on request_key = key
    when matched and total.book_id is null then delete
    when matched then update set book_id = total.book_id, reader_count = total.reader_count`,
);

/** Call it in the transaction that adds, lists, merges or withdraws unlisted books with `requestKeys`. */
export async function recountRequests(
  executor: Executor,
  requestKeys: (string | null)[],
): Promise<void> {
  const keys = [...new Set(requestKeys)].filter(key => key !== null);
  if (keys.length === 0) return;
  // The count is a separate statement, so that it sees the commit that the lock waited for.
  await Promise.all([lockRequests(executor, { keys }), updateRequests(executor, { keys })]);
}
