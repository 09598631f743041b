import { hash } from 'node:crypto';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { enqueueJob, type Job } from '../../core/jobs';
import { computeOriginKey } from '../../domains/books/keys';
import { findImportedReview, insertImportedReview } from '../../domains/posts/shelfReviews';
import { ShelfFileError } from '../../domains/shelves/imports/fileError';
import type { ImportRow } from '../../domains/shelves/imports/matchRows';
import {
  canPublishReview,
  getRestriction,
  planImport,
} from '../../domains/shelves/imports/planImport';
import {
  claimStalledImports,
  deleteExpiredImports,
  findUnparsedImport,
  finishParsing,
  HEARTBEAT_SECONDS,
  insertImportRows,
  lockRunningImport,
  recordHeartbeat,
  takeNextRows,
  updateProgress,
  type Importer,
} from '../../domains/shelves/imports/queries';
import { readTable } from '../../domains/shelves/imports/readTable';
import { appendToNote, saveEntries } from '../../domains/shelves/imports/saveEntries';
import { flagTarget } from '../../policy/reportTargets';
import { createTextValidator } from '../../policy/textValidation';

async function parseImport(context: ServerContext, id: string): Promise<void> {
  const { database } = context;
  const upload = await findUnparsedImport(database, { id });
  if (!upload) return;
  try {
    const table = await readTable(upload.file, upload.encoding);
    const { rows, preview } = await planImport(context, upload, table);
    await database.runTransaction(async transaction => {
      const result = { rowCount: table.rows.length, preview: JSON.stringify(preview) };
      if (await finishParsing(transaction, { id, status: 'preview', ...result }))
        await insertImportRows(transaction, { id, rows: JSON.stringify(rows) });
    });
  } catch (error) {
    if (!(error instanceof ShelfFileError)) throw error;
    await finishParsing(database, {
      id,
      status: 'failed',
      rowCount: 0,
      error: JSON.stringify({ code: error.code, rowNumber: error.rowNumber }),
    });
  }
}

async function saveReview(
  context: ServerContext,
  transaction: Transaction,
  importer: Importer,
  row: ImportRow & { bookId: string },
): Promise<void> {
  if (!row.review) return;
  const idempotencyKey = hash('sha256', computeOriginKey(row.book)).slice(0, 32);
  const review = { userId: importer.userId, bookId: row.bookId, text: row.review, idempotencyKey };
  if (await findImportedReview(transaction, review)) return;
  if (!(await canPublishReview(context, transaction, importer, row))) {
    await appendToNote(transaction, review);
    return;
  }
  const { validate, recordFlag } = createTextValidator(context, transaction, row.bookId);
  const text = await validate(row.review, 'post', 'text');
  const post = await insertImportedReview(transaction, { ...review, text, date: row.reviewedOn });
  if (post) await recordFlag({ targetType: 'post', targetId: post.id });
}

/** Returns false if the import is not running. */
function applyNextBatch(context: ServerContext, id: string): Promise<boolean> {
  return context.database.runTransaction(async transaction => {
    const importer = await lockRunningImport(transaction, { id });
    if (!importer) return false;
    const rows = (await takeNextRows(transaction, { id })).map(({ content: row }) => ({
      ...row,
      shelf: importer.mapping.find(({ name }) => name === row.customShelf)?.shelf ?? row.shelf,
      restriction: getRestriction(importer, row),
    }));
    for (const row of await saveEntries(transaction, importer.userId, rows)) {
      if (row.flaggedWord && row.restriction !== 'refused_text')
        await flagTarget(
          transaction,
          { targetType: 'book', targetId: row.bookId },
          row.flaggedWord,
        );
      await saveReview(context, transaction, importer, row);
    }
    await updateProgress(transaction, { id });
    return true;
  });
}

/** Parses an upload, or applies a confirmed import. Each step commits, so any later run continues it. */
export const processImportJob: Job<{ id: string }> = {
  name: 'process_shelf_import',
  async run(context, { id }) {
    const heartbeat = setInterval(() => {
      recordHeartbeat(context.database, { id }).catch((error: unknown) =>
        context.logger.warn({ err: error }, 'shelf import heartbeat failed'),
      );
    }, HEARTBEAT_SECONDS * 1000);
    try {
      await parseImport(context, id);
      while (await applyNextBatch(context, id));
    } finally {
      clearInterval(heartbeat);
    }
  },
};

export function enqueueImport(executor: Executor, id: string): Promise<void> {
  return enqueueJob(
    executor,
    processImportJob,
    { id },
    { jobKey: `${processImportJob.name}:${id}` },
  );
}

/** The queue keeps the job of a killed process locked for a minute, so its import gets a new job. */
export async function resumeStalledImports(executor: Executor): Promise<void> {
  for (const { id } of await claimStalledImports(executor)) await enqueueImport(executor, id);
}

export const maintainImportsJob: Job = {
  name: 'maintain_shelf_imports',
  schedule: '* * * * *',
  async run({ database }) {
    await resumeStalledImports(database);
    await deleteExpiredImports(database);
  },
};
