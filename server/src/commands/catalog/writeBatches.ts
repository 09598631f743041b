// A batch passes four stages: matching, works, names and saving. Each stage takes the batches in
// order, on its own connection, so PostgreSQL works on several batches while Node prepares the next.
import type { Book } from '@derkenar/contract';
import type pg from 'pg';
import { withBulkPool, type RunBulkTransaction } from '../../domains/books/catalogSession';
import { assignWorks } from './assignWorks';
import type { KeyedRecord } from './batches';
import { saveNames } from './bookRows';
import { createDependencyTest, matchEditions, type MatchedBatch } from './matchEditions';
import { insertNewBooks, updateStoredRows } from './saveBatch';
import { createGrowthHandler } from './tableMaintenance';
import { waitForAll } from './waitForAll';

const MAX_PENDING_BATCH_COUNT = 3;

export interface WriteOptions {
  source: Book['source'];
  /** Runs in the transaction that saves the batch. */
  onBatchSaved: (batch: MatchedBatch) => void;
}

interface PendingBatch {
  hasDependency: (record: KeyedRecord) => boolean;
  worksStored: Promise<unknown>;
  namesStored: Promise<unknown>;
  /** Settles after every earlier batch, and rejects if one of them failed. */
  committed: Promise<unknown>;
}

/** Works and names commit before their books. If those are never saved, a later import reuses them. */
function startBatch(
  runTransaction: RunBulkTransaction,
  batch: MatchedBatch,
  previous: PendingBatch | undefined,
  { source, onBatchSaved }: WriteOptions,
): PendingBatch {
  const books = batch.newEditions.map(({ book }) => book);
  const worksStored = Promise.resolve(previous?.worksStored).then(() =>
    runTransaction(client => assignWorks(client, batch.newEditions)),
  );
  const namesStored = Promise.resolve(previous?.namesStored).then(() =>
    runTransaction(client => saveNames(client, books)),
  );
  const saving = waitForAll([worksStored, namesStored]).then(([joinedWorkIds, nameIds]) =>
    runTransaction(async client => {
      await insertNewBooks(client, batch, nameIds, source);
      // A work's edition count must include the books of the earlier batches.
      await previous?.committed;
      await updateStoredRows(client, batch, joinedWorkIds);
      onBatchSaved(batch);
    }),
  );
  const committed = waitForAll([previous?.committed, saving]).then(() => undefined);
  // `writeBatches` awaits it later. Until then a failure must not count as unhandled.
  committed.catch(() => undefined);
  return { hasDependency: createDependencyTest(batch), worksStored, namesStored, committed };
}

/** `client` holds the catalogue lock. The caller must restore the foreign keys afterwards. */
export async function writeBatches(
  client: pg.Client,
  databaseUrl: string,
  batches: AsyncIterable<KeyedRecord[]>,
  options: WriteOptions,
): Promise<void> {
  const pendingBatches: PendingBatch[] = [];
  async function waitForPendingBatches(): Promise<void> {
    await pendingBatches.at(-1)?.committed;
  }
  const handleGrowth = await createGrowthHandler(client, waitForPendingBatches);
  let insertedCount = 0;
  await withBulkPool(databaseUrl, async runTransaction => {
    try {
      for await (const records of batches) {
        await handleGrowth(insertedCount);
        await pendingBatches.findLast(pending => records.some(pending.hasDependency))?.committed;
        const batch = await matchEditions(client, records);
        if (pendingBatches.length === MAX_PENDING_BATCH_COUNT)
          await pendingBatches.shift()?.committed;
        pendingBatches.push(startBatch(runTransaction, batch, pendingBatches.at(-1), options));
        insertedCount += batch.newEditions.length;
      }
    } finally {
      await waitForPendingBatches();
    }
  });
}
