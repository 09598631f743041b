import { setImmediate } from 'node:timers/promises';
import { findTextViolation, type ShelfImportPreview, type ShelfItem } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import { defineQuery, type Params } from '../../../core/query';
import { combineDuplicates, matchRows, type ImportRow } from './matchRows';
import type { Importer } from './queries';
import type { Table } from './readTable';

const MAX_CUSTOM_SHELF_COUNT = 50;
const MAX_NOTABLE_ROW_COUNT = 100;

interface BookState {
  id: string;
  isListed: boolean;
  /** Null if the reader has no entry for the book. */
  entry: (Pick<ShelfItem, 'shelf' | 'rating' | 'isPrivate'> & { importKey: string | null }) | null;
}

const selectBookStates = defineQuery(
  ({ userId, bookIds }: Params<{ userId: string; bookIds: string[] }>) => sql<BookState>`
    select requested.id, (select is_listed from books where id = requested.id) as "isListed",
      (
        select json_build_object('shelf', shelf, 'rating', rating, 'isPrivate', is_private, 'importKey', import_key::text)
        from shelf_items where user_id = ${userId} and book_id = requested.id
      ) as entry
    from unnest(${bookIds}::bigint[]) as requested (id)`,
);

/** A review that cannot be published is kept as a private note. */
export async function canPublishReview(
  { prohibitedTerms }: ServerContext,
  executor: Executor,
  { canPublish }: Importer,
  { review, bookId, isPrivate }: Pick<ImportRow, 'review' | 'bookId' | 'isPrivate'>,
): Promise<boolean> {
  if (!review || !canPublish || isPrivate || findTextViolation(review, 'post', true)) return false;
  const { level } = await prohibitedTerms.checkText(executor, review, { attachedBookId: bookId });
  return level !== 'refuse';
}

/** A suspended account's new books stay private, also if it was suspended after the preview. */
export function getRestriction({ canPublish }: Importer, row: ImportRow): ImportRow['restriction'] {
  return row.restriction ?? (canPublish || row.bookId ? undefined : 'suspension');
}

/** Gives `row` the shelf that `saveEntries` leaves an existing entry on: Read if it gains a rating. */
function applyExistingEntry(row: ImportRow, entry: NonNullable<BookState['entry']>): void {
  const gainsRating = entry.rating === null && row.rating !== null && entry.importKey !== row.key;
  const shelf = gainsRating && row.shelf === 'read' ? 'read' : entry.shelf;
  row.remarks = row.remarks.filter(remark => remark !== 'moved_to_read');
  if (shelf !== entry.shelf) row.remarks.unshift('moved_to_read');
  else if (shelf !== row.shelf && row.customShelf === undefined) row.remarks.unshift('shelf_kept');
  Object.assign(row, { shelf, customShelf: undefined });
  row.isPrivate ||= entry.isPrivate;
}

async function checkTexts(
  context: ServerContext,
  importer: Importer,
  row: ImportRow,
): Promise<void> {
  const { database, prohibitedTerms } = context;
  const { title, subtitle, authors, translators, publisher } = row.book;
  for (const text of row.bookId ? [] : [title, subtitle, ...authors, ...translators, publisher]) {
    if (!text) continue;
    const { level, word } = await prohibitedTerms.checkText(database, text);
    if (level === 'refuse') row.restriction = 'refused_text';
    else row.flaggedWord ??= word;
  }
  if (getRestriction(importer, row)) {
    row.isPrivate = true;
    row.remarks.push('kept_private');
  }
  if (row.review && !(await canPublishReview(context, database, importer, row)))
    row.remarks.push('review_as_note');
}

function countShelves(rows: ImportRow[]): Pick<ShelfImportPreview, 'counts' | 'customShelves'> {
  const counts = { read: 0, reading: 0, want: 0, not_finished: 0 };
  const customShelves: ShelfImportPreview['customShelves'] = [];
  for (const { shelf, customShelf: name } of rows) {
    const customShelf = customShelves.find(candidate => candidate.name === name);
    if (customShelf) customShelf.rowCount += 1;
    else if (name !== undefined && customShelves.length < MAX_CUSTOM_SHELF_COUNT)
      customShelves.push({ name, shelf, rowCount: 1 });
    else counts[shelf] += 1;
  }
  return { counts, customShelves };
}

/** Decides what each row of `table` will do. It changes nothing. */
export async function planImport(
  context: ServerContext,
  importer: Importer,
  table: Table,
): Promise<{ rows: ImportRow[]; preview: ShelfImportPreview }> {
  const { userId } = importer;
  const allRows = await matchRows(context.database, userId, table);
  const rows = combineDuplicates(allRows);
  const books = await selectBookStates(context.database, {
    userId,
    bookIds: rows.flatMap(row => row.bookId ?? []),
  });
  const entriesByBookId = new Map(books.map(book => [book.id, book.entry]));
  for (const row of rows) {
    const entry = row.bookId && entriesByBookId.get(row.bookId);
    if (entry) applyExistingEntry(row, entry);
    await checkTexts(context, importer, row);
    // The check needs no query for most texts, so other requests would otherwise wait for the file.
    await setImmediate();
  }
  const matchedCount = books.filter(book => book.isListed).length;
  const notableRows = allRows.filter(row => row.remarks.length > 0);
  const preview = {
    ...countShelves(rows),
    format: table.format,
    matchedCount,
    unlistedCount: rows.length - matchedCount,
    alreadyShelvedCount: books.filter(book => book.entry).length,
    ratingCount: rows.filter(row => row.rating).length,
    reviewCount: rows.filter(row => row.review).length,
    notableRowCount: notableRows.length,
    notableRows: notableRows
      .slice(0, MAX_NOTABLE_ROW_COUNT)
      .map(({ rowNumber, book: { title, authors }, shelf, rating, sourceRating, remarks }) => ({
        rowNumber,
        title,
        authors,
        shelf,
        rating,
        sourceRating,
        remarks,
      })),
  };
  return { rows, preview };
}
