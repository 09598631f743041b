import type pg from 'pg';
import { dropForeignKeys, restoreForeignKeys } from '../../domains/books/catalogSession';
import { clearAbandonedEditionCounts } from './queries';

const MIN_BULK_BOOK_COUNT = 2000;
const MIN_ANALYZE_BOOK_COUNT = 8000;
const ANALYZE_GROWTH_FACTOR = 8;

/** Also makes running servers replace the plans that they made for smaller tables. */
async function analyzeCatalog(client: pg.Client): Promise<void> {
  await client.query(`
    ANALYZE books (id, work_id, isbn13, is_listed, merged_into_id), works (id, match_key, rating_count),
      edition_keys, book_contributors (book_id)`);
}

/** Negative if the table was never analyzed. */
async function estimateBookCount(client: pg.Client): Promise<number> {
  const { rows } = await client.query<{ reltuples: number }>(
    `SELECT reltuples FROM pg_class WHERE oid = 'books'::regclass`,
  );
  return rows[0]?.reltuples ?? 0;
}

/** Returns a function to call before each batch, with the count of the books inserted so far. */
export async function createGrowthHandler(
  client: pg.Client,
  waitForPendingBatches: () => Promise<void>,
): Promise<(insertedCount: number) => Promise<void>> {
  // An import that doubles the catalogue checks its foreign keys once, at the end.
  let bulkThreshold = Math.max(MIN_BULK_BOOK_COUNT, await estimateBookCount(client));
  let analyzeThreshold = MIN_ANALYZE_BOOK_COUNT;
  return async insertedCount => {
    if (insertedCount >= bulkThreshold) {
      bulkThreshold = Infinity;
      await waitForPendingBatches();
      await dropForeignKeys(client);
    }
    if (insertedCount > analyzeThreshold) {
      analyzeThreshold = insertedCount * ANALYZE_GROWTH_FACTOR;
      await analyzeCatalog(client);
    }
  };
}

/** Call it after the last batch, also if the import failed. */
export async function finishTableMaintenance(client: pg.Client): Promise<void> {
  await analyzeCatalog(client);
  await restoreForeignKeys(client);
  await clearAbandonedEditionCounts(client);
}
