import type { Book } from '@derkenar/contract';
import { withBulkClient, withCatalogLock } from '../../domains/books/catalogSession';
import type { KeyedRecord } from './batches';
import { simulateBatches } from './dryRun';
import type { MatchedBatch } from './matchEditions';
import type { Rejection } from './record';
import { updateSearchIndex } from './searchIndex';
import { finishTableMaintenance } from './tableMaintenance';
import { waitForAll } from './waitForAll';
import { writeBatches } from './writeBatches';

const COUNT_NAMES = {
  inserted: 'insertedCount',
  updated: 'updatedCount',
  unchanged: 'unchangedCount',
} as const;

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

/** The pipeline that every format feeds. Each batch commits by itself, so a rerun completes an import. */
export async function importBatches(
  readBatches: (onRejection: (rejection: Rejection) => void) => AsyncIterable<KeyedRecord[]>,
  source: Book['source'],
  { databaseUrl, isDryRun, onRejection, onBookSaved }: PipelineOptions,
): Promise<ImportSummary> {
  const summary = createEmptySummary();
  const batches = readBatches(rejection => {
    summary.recordCount += 1;
    summary.rejectedCount += 1;
    onRejection?.(rejection);
  });

  function onBatchSaved({ outcomes }: MatchedBatch): void {
    for (const { book, status } of outcomes) {
      summary.recordCount += 1;
      summary[COUNT_NAMES[status]] += 1;
      onBookSaved?.(book.id);
    }
  }

  await withCatalogLock(databaseUrl, async client => {
    if (isDryRun) return simulateBatches(client, batches, { source, onBatchSaved });
    const writing = writeBatches(client, databaseUrl, batches, { source, onBatchSaved });
    // These also run after a failure, for the batches that were committed.
    await Promise.allSettled([writing]);
    await waitForAll([
      writing,
      updateSearchIndex(client, databaseUrl),
      withBulkClient(databaseUrl, finishTableMaintenance),
    ]);
  });
  return summary;
}
