import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import { assignWorks } from './assignWorks';
import type { KeyedRecord } from './batches';
import { prepareBookRows, type BookRows } from './bookRows';
import { matchEditions, type MatchedBatch } from './matchEditions';
import { assignIds } from './queries';

/** What `saveBatch` must write. */
export interface BatchPlan extends MatchedBatch {
  /** The rows of `newEditions`. */
  newRows: BookRows;
  /** The stored works that gain an edition. */
  joinedWorkIds: string[];
}

/**
 * Matches `records`, and stores the works, publishers and contributors to which their new books will
 * refer. It changes no book. If the plan is never saved, a later import reuses those rows.
 */
export async function planBatch(
  client: pg.Client,
  records: KeyedRecord[],
  source: Book['source'],
): Promise<BatchPlan> {
  const batch = await matchEditions(client, records);
  const books = batch.newEditions.map(({ book }) => book);
  if (books.length === 0)
    return { ...batch, newRows: { bookRows: [], contributorRows: [] }, joinedWorkIds: [] };
  await assignIds(client, 'books', books);
  const joinedWorkIds = await assignWorks(client, batch.newEditions);
  const newRows = await prepareBookRows(client, books, source);
  return { ...batch, newRows, joinedWorkIds };
}

/** True if `records` could match a book that `plan` writes, which must then be saved first. */
export function dependsOnPlan(records: KeyedRecord[], plan: BatchPlan): boolean {
  if (plan.changedEditions.length > 0) return true;
  const identifiers = new Set<string | null>();
  for (const { book, editionKeys } of plan.newEditions) {
    if (book.isbn13) identifiers.add(book.isbn13);
    for (const key of editionKeys) identifiers.add(key);
  }
  return records.some(
    ({ values, editionKey }) => identifiers.has(values.isbn13) || identifiers.has(editionKey),
  );
}
