import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import { enqueueWorksForIndexing } from '../../domains/books/search/indexing';
import { assignWorks } from './assignWorks';
import type { KeyedRecord } from './batches';
import { prepareBookRows } from './bookRows';
import { copyRows } from './copyRows';
import { matchEditions, mergeValues, type Edition, type MatchedBatch } from './matchEditions';
import {
  assignIds,
  insertEditionKeys,
  lockBooks,
  lockWorks,
  updateBooks,
  updateEditionCounts,
  updateWorkDetails,
} from './queries';

function listEditionKeyRows(editions: Edition[]): { edition_key: string; book_id: string }[] {
  return editions.flatMap(({ book, editionKeys }) =>
    [...editionKeys].map(key => ({ edition_key: key, book_id: book.id })),
  );
}

async function insertEditions(
  client: pg.Client,
  editions: Edition[],
  source: Book['source'],
): Promise<void> {
  if (editions.length === 0) return;
  const books = editions.map(({ book }) => book);
  await assignIds(client, 'books', books);
  const { bookRows, contributorRows } = await prepareBookRows(client, books, () => source);
  await copyRows(client, 'books', bookRows);
  await copyRows(client, 'book_contributors', contributorRows);
  await copyRows(client, 'edition_keys', listEditionKeyRows(editions));
}

async function updateEditions(
  client: pg.Client,
  editions: Edition[],
  source: Book['source'],
): Promise<void> {
  if (editions.length === 0) return;
  // Merge again under the row lock: a moderator may have edited a book since it was matched.
  const recordsById = new Map(editions.map(({ book, records }) => [book.id, records]));
  const books = await lockBooks(client, { ids: [...recordsById.keys()] });
  const suggestions = new Set(books.filter(book => book.isPendingSuggestion));
  for (const book of books) {
    for (const { values } of recordsById.get(book.id) ?? []) mergeValues(book, values);
  }
  const { bookRows, contributorRows } = await prepareBookRows(client, books, book =>
    suggestions.has(book) ? source : null,
  );
  await updateBooks(client, { rows: JSON.stringify(bookRows) });
  await copyRows(client, 'book_contributors', contributorRows);
  const keyRows = listEditionKeyRows(editions);
  await insertEditionKeys(client, {
    keys: keyRows.map(row => row.edition_key),
    bookIds: keyRows.map(row => row.book_id),
  });
}

/** Writes `records` in the caller's transaction, and returns the outcome of each. */
export async function saveBatch(
  client: pg.Client,
  records: KeyedRecord[],
  source: Book['source'],
): Promise<MatchedBatch['outcomes']> {
  const { newEditions, changedEditions, outcomes } = await matchEditions(client, records);
  const editions = [...newEditions, ...changedEditions];
  if (editions.length === 0) return outcomes;

  const joinedWorks = await assignWorks(client, newEditions);
  await insertEditions(client, newEditions, source);

  // Stored rows are locked last, so that a rating waits briefly, and in its order: work, then book.
  const ids = [
    ...joinedWorks.map(work => work.id),
    ...changedEditions.map(({ book }) => book.workId),
  ];
  await lockWorks(client, { ids });
  await updateEditions(client, changedEditions, source);
  await updateWorkDetails(client, { works: JSON.stringify(joinedWorks) });
  await updateEditionCounts(client, { ids });
  await enqueueWorksForIndexing(client, {
    workIds: [...new Set(editions.map(({ book }) => book.workId))],
  });
  return outcomes;
}
