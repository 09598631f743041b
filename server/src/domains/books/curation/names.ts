// Merges contributors and publishers. Call these under `lockCuration`.
import { sql } from 'kysely';
import type { Transaction } from '../../../core/database';
import { db, defineQuery, type Params } from '../../../core/query';
import { isBookListed } from '../fields';
import { lockEditions } from '../lookup';
import { MERGE_QUERIES, selectStoredBook, type MergedPair } from './queries';
import { refreshWorks } from './works';
import { deleteBookContributors, writeBook } from './writeBook';

const selectContributorBooks = defineQuery(({ id }: Params<{ id: string }>) =>
  db
    .selectFrom('book_contributors')
    .select('book_id as id')
    .distinct()
    .where('contributor_id', '=', id),
);

const replacePublisher = defineQuery(
  ({ sourceId, targetId }: Params<MergedPair>) => sql`
    update books set (publisher_id, publisher_name) = (select id, name from publishers where id = ${targetId})
    where publisher_id = ${sourceId} and ${isBookListed('books')}`,
);

export async function mergeContributors(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await MERGE_QUERIES.contributors.markMerged(transaction, { sourceId, targetId });
  const books = await selectContributorBooks(transaction, { id: sourceId });
  const editions = await lockEditions(
    transaction,
    books.map(book => book.id),
  );
  await Promise.all(books.map(book => deleteBookContributors(transaction, book)));
  // writeBook replaces a merged spelling with the name that absorbed it.
  for (const edition of editions)
    await writeBook(transaction, await selectStoredBook(transaction, edition));
  await refreshWorks(
    transaction,
    editions.map(edition => edition.workId),
  );
}

export async function mergePublishers(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await MERGE_QUERIES.publishers.markMerged(transaction, { sourceId, targetId });
  await replacePublisher(transaction, { sourceId, targetId });
}
