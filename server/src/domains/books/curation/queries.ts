import type { BookFields } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor, Transaction } from '../../../core/database';
import { requireFound } from '../../../core/errors';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
  type Query,
} from '../../../core/query';
import { getEditableFields } from '../fields';

type MergeableTable = 'books' | 'works' | 'contributors' | 'publishers';

export interface MergedPair {
  sourceId: string;
  targetId: string;
}

interface MergeQueries {
  findTarget: Query<{ id: string }, { id: string } | undefined>;
  /** Also redirects the rows that were merged into the source, so that no chain forms. */
  markMerged: Query<MergedPair, unknown>;
}

function defineMergeQueries(tableName: MergeableTable): MergeQueries {
  const table = sql.table(tableName);
  return {
    findTarget: defineOptionalRowQuery(
      ({ id }) =>
        sql<{
          id: string;
        }>`select coalesce(merged_into_id, id) as id from ${table} where id = ${id}`,
    ),
    markMerged: defineQuery(
      ({ sourceId, targetId }) =>
        sql`update ${table} set merged_into_id = ${targetId} where id = ${sourceId} or merged_into_id = ${sourceId}`,
    ),
  };
}

export const MERGE_QUERIES: Record<MergeableTable, MergeQueries> = {
  books: defineMergeQueries('books'),
  works: defineMergeQueries('works'),
  contributors: defineMergeQueries('contributors'),
  publishers: defineMergeQueries('publishers'),
};

export async function resolveMergedId(
  executor: Executor,
  table: MergeableTable,
  id: string,
): Promise<string> {
  return requireFound(await MERGE_QUERIES[table].findTarget(executor, { id })).id;
}

/** Runs edits, merges and splits one at a time. One of them can rewrite many readers' rows. */
export async function lockCuration(transaction: Transaction): Promise<void> {
  await Promise.all([
    transaction.query({ text: `SELECT pg_advisory_xact_lock(hashtext('catalog_curation'))` }),
    transaction.setStatementTimeout(2 * 60 * 1000),
  ]);
}

export interface StoredBook extends BookFields {
  id: string;
  workId: string;
  isListed: boolean;
  moderatedFields: string[];
  coverMediaId: string | null;
  workEditionCount: number;
  requestKey: string | null;
}

export const selectStoredBook = defineRowQuery(({ id }: Params<{ id: string }>) =>
  db
    .selectFrom('books')
    .select(
      selectFields<StoredBook>({
        ...getEditableFields('books'),
        isListed: sql`is_listed`,
        moderatedFields: sql`moderated_fields`,
        coverMediaId: sql`cover_media_id`,
        workEditionCount: sql`(select edition_count from works where works.id = work_id)`,
        requestKey: sql`request_key`,
      }),
    )
    .where('id', '=', id),
);
