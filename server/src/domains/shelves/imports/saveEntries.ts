import { sql } from 'kysely';
import type { Transaction } from '../../../core/database';
import { requireFound } from '../../../core/errors';
import { defineQuery, type Params } from '../../../core/query';
import { lockEditions } from '../../books/lookup';
import { withAdjustedTotals } from '../../books/ratingTotals';
import { saveUnlistedBooks } from '../../books/unlistedBooks';
import { refreshWorkClubTotals } from '../../clubTotals/service';
import type { ShelfItemKey } from '../queries';
import { combineDuplicates, type ImportRow } from './matchRows';

interface SavedEntry {
  bookId: string;
  isPrivate: boolean;
}

/** An entry takes the dates of the file, so that an import does not count as recent activity. */
const upsertEntries = defineQuery(
  ({ userId, rows }: Params<{ userId: string; rows: string }>) => sql<SavedEntry>`
    with entry as materialized (
      select *, least(greatest((readings -> -1 ->> 'finishedOn')::date, "addedOn") + time '09:00', now()) as instant
      from json_to_recordset(${rows}) as entry (
        "bookId" bigint, key bigint, shelf text, rating real, note text, "currentPage" integer,
        "isPrivate" boolean, "addedOn" date, readings json
      )
    ), saved as (
      insert into shelf_items as item (
        user_id, book_id, import_key, shelf, note, current_page, is_private, created_at, updated_at, rating, rated_at
      )
      select ${userId}::bigint, "bookId", key, shelf, note, "currentPage", "isPrivate",
        least("addedOn" + time '09:00', instant), instant, rating, case when rating is not null then instant end
      from entry
      on conflict (user_id, book_id) do update
      set import_key = excluded.import_key, note = coalesce(item.note, excluded.note),
        shelf = case when item.rating is null and excluded.rating is not null and excluded.shelf = 'read'
          then 'read' else item.shelf end,
        rating = coalesce(item.rating, excluded.rating), rated_at = coalesce(item.rated_at, excluded.rated_at)
      where item.import_key is distinct from excluded.import_key
      returning book_id as "bookId", is_private as "isPrivate"
    ), dated as (
      insert into readings (user_id, book_id, started_on, finished_on, outcome)
      select ${userId}, "bookId", (reading ->> 'startedOn')::date, (reading ->> 'finishedOn')::date, reading ->> 'outcome'
      from saved join entry using ("bookId"), json_array_elements(entry.readings) with ordinality as element (reading, position)
      where (select count(*) from readings where user_id = ${userId} and book_id = "bookId" and outcome <> 'in_progress') = 0
      order by position
    )
    select * from saved`,
);

export const appendToNote = defineQuery(
  ({ userId, bookId, text }: Params<ShelfItemKey & { text: string }>) => sql`
    update shelf_items set note = concat_ws(${'\n\n'}, note, ${text}::text)
    where user_id = ${userId} and book_id = ${bookId} and strpos(coalesce(note, ''), ${text}) = 0`,
);

/** Adds new entries and fills the gaps of existing ones. Returns the rows that were not applied before. */
export async function saveEntries(
  transaction: Transaction,
  userId: string,
  rows: ImportRow[],
): Promise<(ImportRow & SavedEntry)[]> {
  const newIds = await saveUnlistedBooks(
    transaction,
    userId,
    rows.filter(row => !row.bookId),
  );
  const editions = await lockEditions(
    transaction,
    rows.map(row => requireFound(row.bookId ?? newIds.shift())),
  );
  // A merge since the preview can give two rows one book.
  const entries = combineDuplicates(
    rows.map((row, index) => {
      const { id, pageCount, isRestricted } = requireFound(editions[index]);
      const currentPage = row.currentPage && Math.min(row.currentPage, pageCount ?? Infinity);
      return { ...row, bookId: id, currentPage, isPrivate: row.isPrivate || isRestricted };
    }),
  );
  const workIds = editions.map(edition => edition.workId);
  const savedEntries = await withAdjustedTotals(transaction, { userId, workIds }, () =>
    upsertEntries(transaction, { userId, rows: JSON.stringify(entries) }),
  );
  await refreshWorkClubTotals(transaction, workIds, userId);
  return entries.flatMap(row =>
    savedEntries.filter(saved => saved.bookId === row.bookId).map(saved => ({ ...row, ...saved })),
  );
}
