import type pg from 'pg';
import { enqueueWorksForIndexing } from '../../domains/books/search/indexing';
import { prepareBookRows } from './bookRows';
import { copyRows } from './copyRows';
import { mergeValues, type Edition } from './matchEditions';
import type { BatchPlan } from './planBatch';
import {
  insertEditionKeys,
  lockBooks,
  lockWorks,
  updateBooks,
  updateEditionCounts,
} from './queries';

function listEditionKeyRows(editions: Edition[]): { edition_key: string; book_id: string }[] {
  const rows = [];
  for (const { book, editionKeys } of editions) {
    for (const key of editionKeys) rows.push({ edition_key: key, book_id: book.id });
  }
  return rows;
}

async function updateEditions(client: pg.Client, editions: Edition[]): Promise<void> {
  if (editions.length === 0) return;
  // Merge again under the row lock: a moderator may have edited a book since it was matched.
  const recordsById = new Map(editions.map(({ book, records }) => [book.id, records]));
  const books = await lockBooks(client, { ids: [...recordsById.keys()] });
  for (const book of books) {
    for (const { values } of recordsById.get(book.id) ?? []) mergeValues(book, values);
  }
  const { bookRows, contributorRows } = await prepareBookRows(client, books);
  await updateBooks(client, { rows: JSON.stringify(bookRows) });
  await copyRows(client, 'book_contributors', contributorRows);
  const keyRows = listEditionKeyRows(editions);
  await insertEditionKeys(client, {
    keys: keyRows.map(row => row.edition_key),
    bookIds: keyRows.map(row => row.book_id),
  });
}

/** Writes the books of a plan in the caller's transaction. */
export async function saveBatch(
  client: pg.Client,
  { newEditions, changedEditions, newRows, joinedWorkIds }: BatchPlan,
): Promise<void> {
  const editions = [...newEditions, ...changedEditions];
  if (editions.length === 0) return;
  await copyRows(client, 'books', newRows.bookRows);
  await copyRows(client, 'book_contributors', newRows.contributorRows);
  await copyRows(client, 'edition_keys', listEditionKeyRows(newEditions));

  // Stored rows are locked last, so that a rating waits briefly, and in its order: work, then book.
  const ids = [...joinedWorkIds, ...changedEditions.map(({ book }) => book.workId)];
  await lockWorks(client, { ids });
  await updateEditions(client, changedEditions);
  await updateEditionCounts(client, { ids });
  await enqueueWorksForIndexing(client, {
    workIds: [...new Set(editions.map(({ book }) => book.workId))],
  });
}
