import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import { enqueueWorksForIndexing } from '../../domains/books/search/indexing';
import { buildBookRows, saveNames, type NameIds } from './bookRows';
import { copyRows } from './copyRows';
import { mergeValues, type Edition, type MatchedBatch } from './matchEditions';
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

async function updateEditions(client: pg.ClientBase, editions: Edition[]): Promise<void> {
  if (editions.length === 0) return;
  // Merge again under the row lock: a moderator may have edited a book since it was matched.
  const recordsById = new Map(editions.map(({ book, records }) => [book.id, records]));
  const books = await lockBooks(client, { ids: [...recordsById.keys()] });
  for (const book of books) {
    for (const { values } of recordsById.get(book.id) ?? []) mergeValues(book, values);
  }
  const { bookRows, contributorRows } = buildBookRows(books, await saveNames(client, books));
  await updateBooks(client, { rows: JSON.stringify(bookRows) });
  await copyRows(client, 'book_contributors', contributorRows);
  const keyRows = listEditionKeyRows(editions);
  await insertEditionKeys(client, {
    keys: keyRows.map(row => row.edition_key),
    bookIds: keyRows.map(row => row.book_id),
  });
}

/** The first step of the transaction that saves a batch. */
export async function insertNewBooks(
  client: pg.ClientBase,
  { newEditions }: MatchedBatch,
  nameIds: NameIds,
  source: Book['source'],
): Promise<void> {
  const books = newEditions.map(({ book }) => book);
  const { bookRows, contributorRows } = buildBookRows(books, nameIds, source);
  await copyRows(client, 'books', bookRows);
  await copyRows(client, 'book_contributors', contributorRows);
  await copyRows(client, 'edition_keys', listEditionKeyRows(newEditions));
}

/** The last step, so that a rating waits briefly. It locks in a rating's order: work, then book. */
export async function updateStoredRows(
  client: pg.ClientBase,
  { newEditions, changedEditions }: MatchedBatch,
  joinedWorkIds: string[],
): Promise<void> {
  const editions = [...newEditions, ...changedEditions];
  if (editions.length === 0) return;
  const ids = [...joinedWorkIds, ...changedEditions.map(({ book }) => book.workId)];
  await lockWorks(client, { ids });
  await updateEditions(client, changedEditions);
  await updateEditionCounts(client, { ids });
  await enqueueWorksForIndexing(client, {
    workIds: [...new Set(editions.map(({ book }) => book.workId))],
  });
}
