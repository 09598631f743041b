import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import {
  runBulkTransaction,
  withBulkClient,
  withCatalogLock,
} from '../../domains/books/catalogSession';
import { assignSearchTiers } from '../../domains/books/popularity';
import { indexNextQueuedWorks, indexQueuedWorks } from '../../domains/books/search/indexing';
import { readBatches, type KeyedRecord } from './batches';
import { copyMatchingBooks, createShadowTables } from './dryRun';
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

/** The pipeline that every format feeds. Each batch commits by itself, so a rerun completes an import. */
export async function importRecords(
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  source: Book['source'],
  { databaseUrl, isDryRun, onRejection, onBookSaved }: PipelineOptions,
): Promise<ImportSummary> {
  const summary = {
    recordCount: 0,
    insertedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    rejectedCount: 0,
  };
  const batches = readBatches(records, rejection => {
    summary.recordCount += 1;
    summary.rejectedCount += 1;
    onRejection?.(rejection);
  });

  async function saveAndCount(client: pg.Client, batch: KeyedRecord[]): Promise<void> {
    for (const { book, status } of await saveBatch(client, batch, source)) {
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
        await saveAndCount(client, batch);
      });
      return;
    }
    await withBulkClient(databaseUrl, async indexClient => {
      let analyzedCount = 1000;
      await processBatches(batches, async batch => {
        await Promise.all([
          runBulkTransaction(client, () => saveAndCount(client, batch)),
          indexNextQueuedWorks(indexClient),
        ]);
        if (summary.insertedCount > analyzedCount * 8) {
          analyzedCount = summary.insertedCount;
          await analyzeCatalog(client);
        }
      });
      await indexQueuedWorks(indexClient);
    });
    await analyzeCatalog(client);
    await assignSearchTiers(client);
  });
  return summary;
}
