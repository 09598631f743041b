import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import {
  runBulkTransaction,
  withBulkClient,
  withCatalogLock,
} from '../../domains/books/catalogSession';
import { assignSearchTiers } from '../../domains/books/popularity';
import { runWithIndexing } from '../../domains/books/search/indexing';
import { readBatches, type KeyedRecord } from './batches';
import { copyMatchingBooks, createShadowTables } from './dryRun';
import { dependsOnPlan, planBatch, type BatchPlan } from './planBatch';
import type { Rejection, SourceRecord } from './record';
import { saveBatch } from './saveBatch';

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
  while (!next.done) [next] = await Promise.all([batches.next(), processBatch(next.value)]);
}

/** Also makes running servers replace the plans that they made for smaller tables. */
async function analyzeCatalog(client: pg.Client): Promise<void> {
  await client.query(`
    ANALYZE books (id, work_id, isbn13, is_listed, merged_into_id), works (id, match_key, rating_count),
      edition_keys, book_contributors (book_id), work_search (work_id, tier)`);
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
    [unsavedPlan] = await Promise.all([createPlan(batch), saving]);
  });
  if (unsavedPlan) await savePlan(unsavedPlan);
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
    let analyzedCount = 1000;
    await runWithIndexing(databaseUrl, () =>
      withBulkClient(databaseUrl, saveClient =>
        runStages(
          batches,
          async batch => {
            if (summary.insertedCount > analyzedCount * 8) {
              analyzedCount = summary.insertedCount;
              await analyzeCatalog(client);
            }
            return runBulkTransaction(client, () => planBatch(client, batch, source));
          },
          plan => runBulkTransaction(saveClient, () => saveAndCount(saveClient, plan)),
        ),
      ),
    );
    await analyzeCatalog(client);
    await assignSearchTiers(client);
  });
  return summary;
}
