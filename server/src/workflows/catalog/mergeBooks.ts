import type { MergeInput } from '@derkenar/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { createFieldError } from '../../core/errors';
import { defineQuery } from '../../core/query';
import type { Viewer } from '../../core/session';
import { redirectEdition } from '../../domains/books/curation/editions';
import { mergeContributors, mergePublishers } from '../../domains/books/curation/names';
import { lockCuration, resolveMergedId } from '../../domains/books/curation/queries';
import { mergeWorks, splitEditions } from '../../domains/books/curation/works';
import { lockEditions } from '../../domains/books/lookup';
import { recordModeratorAction } from '../../domains/moderation/auditLog';
import { markMissingBookApproved } from '../../domains/moderation/catalog/queries';
import { closeSuggestions } from '../../domains/moderation/catalog/suggestions';
import { moveEntries } from '../../domains/shelves/moveEntries';
import { assertIsModerator } from '../../policy/authorization';
import { getRecordName } from './recordNames';

const MERGED_TABLES = {
  work: 'works',
  edition: 'books',
  contributor: 'contributors',
  publisher: 'publishers',
} as const;
const MERGE_FUNCTIONS = {
  work: mergeWorks,
  contributor: mergeContributors,
  publisher: mergePublishers,
};

/** The columns that migrations registered with `CALL follow_book_merges(table, column)`, quoted. */
export const selectFollowingColumns = defineQuery(
  () => sql<{ table: string; column: string }>`
    select tgrelid::regclass::text as "table", quote_ident(attname) as "column"
    from pg_trigger join pg_attribute on attrelid = tgrelid and attnum = tgattr[0]
    where tgfoid = 'resolve_merged_book'::regproc order by 1, 2`,
);

export function runCuration<Result>(
  { database }: ServerContext,
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    await lockCuration(transaction);
    return change(transaction);
  });
}

/** Approves the suggestions that asked for a book which is now listed. */
export async function approveMissingBook(
  context: ServerContext,
  transaction: Transaction,
  bookId: string,
): Promise<void> {
  await closeSuggestions(
    context,
    transaction,
    'approved',
    await markMissingBookApproved(transaction, { bookId }),
  );
}

/** Moves everything that refers to one edition to another, listed one. Call it in `runCuration`. */
export async function mergeEditions(
  context: ServerContext,
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const [[source, target], followingColumns] = await Promise.all([
    lockEditions(transaction, [sourceId, targetId]),
    selectFollowingColumns(transaction),
  ]);
  if (source.id === target.id) return;
  if (!target.isListed) throw createFieldError('targetId', { code: 'invalid_value' });
  await moveEntries(transaction, source, target);
  await redirectEdition(transaction, { sourceId: source.id, targetId: target.id });
  await Promise.all(
    followingColumns.map(({ table, column }) =>
      transaction.query({
        name: `follow_merge ${table}.${column}`,
        text: `UPDATE ${table} SET ${column} = $2 WHERE ${column} = $1`,
        values: [source.id, target.id],
      }),
    ),
  );
  await approveMissingBook(context, transaction, target.id);
}

async function describeMove(
  transaction: Transaction,
  kind: MergeInput['kind'],
  ids: [sourceId: string, targetId: string],
): Promise<string> {
  return (await Promise.all(ids.map(id => getRecordName(transaction, kind, id)))).join(' → ');
}

export function mergeDuplicates(
  context: ServerContext,
  viewer: Viewer,
  input: MergeInput,
): Promise<void> {
  assertIsModerator(viewer);
  const { kind } = input;
  if (input.sourceId === input.targetId)
    throw createFieldError('targetId', { code: 'invalid_value' });
  return runCuration(context, async transaction => {
    const [sourceId, targetId] = await Promise.all([
      resolveMergedId(transaction, MERGED_TABLES[kind], input.sourceId),
      resolveMergedId(transaction, MERGED_TABLES[kind], input.targetId),
    ]);
    if (sourceId === targetId) return;
    const subject = await describeMove(transaction, kind, [sourceId, targetId]);
    if (kind === 'edition') await mergeEditions(context, transaction, sourceId, targetId);
    else await MERGE_FUNCTIONS[kind](transaction, sourceId, targetId);
    transaction.deferResult(
      recordModeratorAction(transaction, {
        moderatorId: viewer.id,
        action: `merge_${kind}`,
        subject,
      }),
    );
  });
}

export function splitWork(
  context: ServerContext,
  viewer: Viewer,
  sourceId: string,
  bookIds: string[],
): Promise<{ workId: string }> {
  assertIsModerator(viewer);
  return runCuration(context, async transaction => {
    const workId = await splitEditions(transaction, sourceId, bookIds);
    await recordModeratorAction(transaction, {
      moderatorId: viewer.id,
      action: 'split_work',
      subject: await describeMove(transaction, 'work', [sourceId, workId]),
    });
    return { workId };
  });
}
