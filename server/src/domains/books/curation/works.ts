// Moves editions between works. Call these under `lockCuration`.
import type { BookFields } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../../core/database';
import { createFieldError, requireFound } from '../../../core/errors';
import { enqueueJob } from '../../../core/jobs';
import { db, defineQuery, defineRowQuery, type Params } from '../../../core/query';
import { runEditionMove } from '../editionMove';
import { isBookListed } from '../fields';
import { indexWorksJob } from '../jobs';
import { computeWorkKey } from '../keys';
import { lockEditions } from '../lookup';
import { enqueueWorksForIndexing } from '../search/indexing';
import { getWorkIdentity, type WorkIdentity } from '../works/identity';
import { MERGE_QUERIES, resolveMergedId, selectStoredBook } from './queries';

const countListedEditions = defineQuery(({ workIds }: Params<{ workIds: string[] }>) =>
  db
    .updateTable('works')
    .set({
      edition_count: sql`(select count(*) from books where work_id = works.id and ${isBookListed('books')})`,
    })
    .where('id', '=', sql<string>`any(${workIds})`),
);

const selectWorkBooks = defineQuery(({ workId }: Params<{ workId: string }>) =>
  db
    .selectFrom('books')
    .select(['id', 'is_listed as isListed'])
    .where('work_id', '=', workId)
    .where('merged_into_id', 'is', null),
);

const updateBookWork = defineQuery(
  ({ bookIds, workId }: Params<{ bookIds: string[]; workId: string }>) =>
    sql`update books set work_id = ${workId} where id = any(${bookIds}) or merged_into_id = any(${bookIds})`,
);

const insertWork = defineRowQuery(() => db.insertInto('works').defaultValues().returning('id'));

const updateWorkIdentity = defineQuery(
  (params: Params<WorkIdentity & { workId: string; key: string | null }>) =>
    db
      .updateTable('works')
      .set({ match_key: params.key, given_names: params.givenNames, qualifier: params.qualifier })
      .where('id', '=', params.workId),
);

/** Updates the edition counts of locked works, and has search follow within seconds. */
export async function refreshWorks(transaction: Transaction, workIds: string[]): Promise<void> {
  await Promise.all([
    countListedEditions(transaction, { workIds }),
    enqueueWorksForIndexing(transaction, { workIds: [...new Set(workIds)] }),
    enqueueJob(transaction, indexWorksJob, undefined, { jobKey: indexWorksJob.name }),
  ]);
}

/** Makes later editions with the title and author of `book` join the work. */
export async function identifyWork(
  transaction: Transaction,
  workId: string,
  book: BookFields,
): Promise<void> {
  const identity = getWorkIdentity(book);
  await updateWorkIdentity(transaction, { ...identity, workId, key: computeWorkKey(identity) });
}

/** Both works must be locked. A source that is left without editions counts as merged. */
export async function moveEditions(
  transaction: Transaction,
  bookIds: string[],
  works: { sourceId: string; targetId: string },
): Promise<void> {
  const workIds = [works.sourceId, works.targetId];
  await runEditionMove(transaction, { workIds, bookIds }, () =>
    updateBookWork(transaction, { bookIds, workId: works.targetId }),
  );
  const [remainingBooks] = await Promise.all([
    selectWorkBooks(transaction, { workId: works.sourceId }),
    refreshWorks(transaction, workIds),
  ]);
  if (remainingBooks.length === 0) await MERGE_QUERIES.works.markMerged(transaction, works);
}

/** Moves every edition of one work to another, which must have a listed edition. */
export async function mergeWorks(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const bookIds = (await selectWorkBooks(transaction, { workId: sourceId })).map(book => book.id);
  const targetBook = (await selectWorkBooks(transaction, { workId: targetId })).find(
    book => book.isListed,
  );
  if (!targetBook) throw createFieldError('targetId', { code: 'invalid_value' });
  await lockEditions(transaction, [targetBook.id, ...bookIds]);
  await moveEditions(transaction, bookIds, { sourceId, targetId });
}

/** Moves `bookIds`, which are some of the work's editions, to a new work, and returns its id. */
export async function splitEditions(
  transaction: Transaction,
  workId: string,
  bookIds: string[],
): Promise<string> {
  const sourceId = await resolveMergedId(transaction, 'works', workId);
  const editions = await lockEditions(transaction, bookIds);
  const movedIds = editions.map(edition => edition.id);
  const workBooks = await selectWorkBooks(transaction, { workId: sourceId });
  if (
    editions.some(edition => edition.workId !== sourceId) ||
    workBooks.every(book => movedIds.includes(book.id))
  )
    throw createFieldError('bookIds', { code: 'invalid_value' });
  const { id: targetId } = await insertWork(transaction);
  await identifyWork(
    transaction,
    targetId,
    await selectStoredBook(transaction, { id: requireFound(movedIds[0]) }),
  );
  await moveEditions(transaction, movedIds, { sourceId, targetId });
  return targetId;
}
