import { idSchema } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../../core/database';
import { defineQuery, type Params } from '../../../core/query';
import { computeOriginKey, hashToBigint } from '../../books/keys';
import { listClosestEditions, matchBooks } from '../../books/matching';
import { findOwnBookIds, type ImportRestriction } from '../../books/unlistedBooks';
import { createDateParser } from './parseDates';
import { MAX_READING_COUNT, parseRow, type ParsedRow } from './parseRows';
import type { Table } from './readTable';

const MATCH_BATCH_SIZE = 250;

export interface ImportRow extends ParsedRow {
  /** A hash of the row's values, stored as `shelf_items.import_key`. */
  key: string;
  /** Undefined if the row becomes a new unlisted book. */
  bookId?: string;
  /** These two describe the row's new unlisted book. */
  restriction?: ImportRestriction;
  flaggedWord?: string;
}

interface RowMatch {
  row: ImportRow;
  /** Editions of the one work with the row's title and author. */
  closestIds: string[];
  isAmbiguous: boolean;
}

/** Finds the entry that an equal row made before, or the book that our own export names. */
const selectKnownBookIds = defineQuery(
  ({ userId, entries }: Params<{ userId: string; entries: string }>) => sql<{ id: string | null }>`
    select coalesce(imported.book_id, (
      select coalesce(merged_into_id, id) from books
      where id = entry.id and title = entry.title and author_names[1] is not distinct from entry.author
        and (is_listed or created_by = ${userId} or exists (select from shelf_items where user_id = ${userId} and book_id = entry.id))
    )) as id
    from json_to_recordset(${entries}) as entry (index integer, key bigint, id bigint, title text, author text)
    left join (
      select import_key, min(book_id) as book_id from shelf_items where user_id = ${userId} group by 1
    ) as imported on imported.import_key = entry.key
    order by entry.index`,
);

async function matchBatch(
  executor: Executor,
  userId: string,
  parsedRows: ParsedRow[],
): Promise<RowMatch[]> {
  const rows = parsedRows.map(row => ({
    ...row,
    key: hashToBigint(JSON.stringify({ ...row, rowNumber: 0 })),
  }));
  const entries = rows.map(({ key, exportedBookId, book }, index) => ({
    index,
    key,
    id: exportedBookId && idSchema.safeParse(exportedBookId).data,
    title: book.title,
    author: book.authors[0],
  }));
  const knownBooks = await selectKnownBookIds(executor, {
    userId,
    entries: JSON.stringify(entries),
  });
  const ownIds = await findOwnBookIds(
    executor,
    userId,
    rows.map(row => row.book),
  );
  const matches = await matchBooks(
    executor,
    rows.map(row => ({ row, book: row.book, userId })),
  );
  const closestEditions = await listClosestEditions(
    executor,
    matches.map(match => (match.editionId ? { ...match, workId: null } : match)),
  );
  return matches.map(({ row, editionId, isAmbiguous }, index) => ({
    row: { ...row, bookId: knownBooks[index]?.id ?? ownIds[index] ?? editionId ?? undefined },
    closestIds: closestEditions[index]?.map(edition => edition.id) ?? [],
    isAmbiguous,
  }));
}

/** Gives rows without an exact match an edition of their work. Rows of different editions never share one. */
function assignClosestEditions(matches: RowMatch[]): void {
  const claimedIds = new Set(matches.map(match => match.row.bookId));
  const idsByOrigin = new Map<string, string | undefined>();
  for (const { row, closestIds, isAmbiguous } of matches) {
    const originKey = computeOriginKey(row.book);
    row.bookId ??= idsByOrigin.get(originKey) ?? closestIds.find(id => !claimedIds.has(id));
    claimedIds.add(row.bookId);
    idsByOrigin.set(originKey, row.bookId);
    if (!row.bookId && isAmbiguous) row.remarks.push('ambiguous_match');
  }
}

export async function matchRows(
  executor: Executor,
  userId: string,
  { format, rows }: Table,
): Promise<ImportRow[]> {
  const parseDate = createDateParser(
    rows.flatMap(({ cells }) => [cells.dateRead, cells.dateAdded]),
  );
  const matches: RowMatch[] = [];
  for (let start = 0; start < rows.length; start += MATCH_BATCH_SIZE) {
    const batch = rows
      .slice(start, start + MATCH_BATCH_SIZE)
      .map(row => parseRow(row, format, parseDate));
    matches.push(...(await matchBatch(executor, userId, batch)));
  }
  assignClosestEditions(matches);
  return matches.map(match => match.row);
}

function mergeDuplicateRow(row: ImportRow, duplicate: ImportRow): void {
  duplicate.remarks.push('duplicate');
  if (duplicate.shelf === 'read') Object.assign(row, { shelf: 'read', customShelf: undefined });
  row.rating ??= duplicate.rating;
  row.isPrivate ||= duplicate.isPrivate;
  if (!row.review)
    Object.assign(row, { review: duplicate.review, reviewedOn: duplicate.reviewedOn });
  const texts = [row.note, duplicate.note, duplicate.review !== row.review && duplicate.review];
  row.note = [...new Set(texts)].filter(Boolean).join('\n\n') || null;
  const readings = new Map(
    [...duplicate.readings, ...row.readings].map(reading => [reading.finishedOn, reading]),
  );
  row.readings = [...readings.values()]
    .sort((first, second) => (first.finishedOn < second.finishedOn ? -1 : 1))
    .slice(-MAX_READING_COUNT);
}

/** Returns one row for each book. Later rows of a book fill the gaps of its first. */
export function combineDuplicates(rows: ImportRow[]): ImportRow[] {
  const rowsByBook = new Map<string, ImportRow>();
  for (const row of rows.filter(({ book }) => book.title)) {
    const bookKey = row.bookId ?? `new:${computeOriginKey(row.book)}`;
    const firstRow = rowsByBook.get(bookKey);
    if (firstRow) mergeDuplicateRow(firstRow, row);
    else rowsByBook.set(bookKey, row);
  }
  return [...rowsByBook.values()];
}
