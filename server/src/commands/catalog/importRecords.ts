import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import {
  dropForeignKeys,
  restoreForeignKeys,
  runBulkTransaction,
  withBulkClient,
  withCatalogLock,
} from '../../domains/books/catalogSession';
import { readBatches, type KeyedRecord } from './batches';
import { copyMatchingBooks, createShadowTables } from './dryRun';
import { dependsOnPlan, planBatch, type BatchPlan } from './planBatch';
import type { Rejection, SourceRecord } from './record';
import { clearAbandonedEditionCounts } from './queries';
import { saveBatch } from './saveBatch';
import { updateSearchIndex } from './searchIndex';
import { waitForAll } from './waitForAll';

const MIN_BULK_BOOK_COUNT = 2000;

export interface ImportSummary {
  recordCount: number;
  insertedCount: number;
  updatedCount: number;
  unchangedCount: number;
  rejectedCount: number;
}

export interface PipelineOptions {
  databaseUrl: string;
  /** Counts as a real import would, and changes no book. */
  isDryRun?: boolean;
  onRejection?: (rejection: Rejection) => void;
  /** Receives the book id of each accepted record, in order. */
  onBookSaved?: (bookId: string) => void;
}

export function createEmptySummary(): ImportSummary {
  return { recordCount: 0, insertedCount: 0, updatedCount: 0, unchangedCount: 0, rejectedCount: 0 };
}

/** Processes one batch at a time, while the next is being read. */
async function processBatches(
  batches: AsyncIterator<KeyedRecord[]>,
  processBatch: (batch: KeyedRecord[]) => Promise<unknown>,
): Promise<void> {
  let next = await batches.next();
  while (!next.done) [next] = await waitForAll([batches.next(), processBatch(next.value)]);
}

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

/** Overlaps three stages: while one batch is saved, the next is planned and a third is read. */
async function runStages(
  batches: AsyncIterator<KeyedRecord[]>,
  createPlan: (batch: KeyedRecord[]) => Promise<BatchPlan>,
  savePlan: (plan: BatchPlan) => Promise<void>,
): Promise<void> {
  let unsavedPlan: BatchPlan | undefined;
  await processBatches(batches, async batch => {
    const saving = unsavedPlan && savePlan(unsavedPlan);
    if (unsavedPlan && dependsOnPlan(batch, unsavedPlan)) await saving;
    [unsavedPlan] = await waitForAll([createPlan(batch), saving]);
  });
  if (unsavedPlan) await savePlan(unsavedPlan);
}

/** Plans on `client` and saves on a second connection. The caller must restore the foreign keys. */
async function writeBatches(
  client: pg.Client,
  databaseUrl: string,
  batches: AsyncIterator<KeyedRecord[]>,
  source: Book['source'],
  savePlan: (client: pg.Client, plan: BatchPlan) => Promise<void>,
): Promise<void> {
  // An import that doubles the catalogue checks its foreign keys once, at the end.
  let bulkThreshold = Math.max(MIN_BULK_BOOK_COUNT, await estimateBookCount(client));
  let analyzeThreshold = 8000;
  let insertedCount = 0;
  await withBulkClient(databaseUrl, saveClient =>
    runStages(
      batches,
      batch => runBulkTransaction(client, () => planBatch(client, batch, source)),
      async plan => {
        if (insertedCount >= bulkThreshold) {
          bulkThreshold = Infinity;
          await dropForeignKeys(saveClient);
        }
        if (insertedCount > analyzeThreshold) {
          analyzeThreshold = insertedCount * 8;
          await analyzeCatalog(saveClient);
        }
        await runBulkTransaction(saveClient, () => savePlan(saveClient, plan));
        insertedCount += plan.newEditions.length;
      },
    ),
  );
}

/** The pipeline that every format feeds. Each batch commits by itself, so a rerun completes an import. */
export async function importRecords(
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  source: Book['source'],
  { databaseUrl, isDryRun, onRejection, onBookSaved }: PipelineOptions,
): Promise<ImportSummary> {
  const summary = createEmptySummary();
  const batches = readBatches(records, rejection => {
    summary.recordCount += 1;
    summary.rejectedCount += 1;
    onRejection?.(rejection);
  });

  async function saveAndCount(client: pg.Client, plan: BatchPlan): Promise<void> {
    await saveBatch(client, plan);
    for (const { book, status } of plan.outcomes) {
      summary.recordCount += 1;
      summary[`${status}Count`] += 1;
      onBookSaved?.(book.id);
    }
  }

  await withCatalogLock(databaseUrl, async client => {
    if (isDryRun) {
      await createShadowTables(client);
      await processBatches(batches, async batch => {
        await copyMatchingBooks(client, batch);
        await saveAndCount(client, await planBatch(client, batch, source));
      });
      return;
    }
    const writing = writeBatches(client, databaseUrl, batches, source, saveAndCount);
    // These also run after a failure, for the batches that were committed.
    await Promise.allSettled([writing]);
    await waitForAll([
      writing,
      updateSearchIndex(client, databaseUrl),
      withBulkClient(databaseUrl, async maintenanceClient => {
        await analyzeCatalog(maintenanceClient);
        await restoreForeignKeys(maintenanceClient);
        await clearAbandonedEditionCounts(maintenanceClient);
      }),
    ]);
  });
  return summary;
}
