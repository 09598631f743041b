import { makeZip } from 'client-zip';
import { Readable } from 'node:stream';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
import type { Viewer } from '../../core/session';
import { readPhotoFile } from '../../domains/media/service';
import { EXPORT_FILES } from './exportFiles';

/** Smaller than `BATCH_SIZE`, since every file's first batch is in memory at once. */
export const FIRST_BATCH_SIZE = 100;
export const BATCH_SIZE = 1000;
const MIN_BIGINT = '-9223372036854775808';
const MIN_CHUNK_BYTES = 64 * 1024;

type FileName = keyof typeof EXPORT_FILES;
type Row = { id: string };

interface BatchRequest {
  fileName: FileName;
  userId: string;
  afterId: string;
  limit: number;
}

type Batch = BatchRequest & { rows: Row[] };

async function selectBatch(executor: Executor, request: BatchRequest): Promise<Batch> {
  const { fileName, userId, afterId, limit } = request;
  const { rows } = await executor.query({
    name: `export ${fileName}`,
    text: `SELECT * FROM (${EXPORT_FILES[fileName]}) AS item WHERE id > $2 ORDER BY id LIMIT $3`,
    values: [userId, afterId, limit],
  });
  return { ...request, rows: rows as Row[] };
}

/** Yields the rows of `firstBatch` and of the batches after it. */
async function* readRows(executor: Executor, firstBatch: Batch): AsyncGenerator<Row> {
  for (let batch = firstBatch; ;) {
    yield* batch.rows;
    const afterId = batch.rows[batch.limit - 1]?.id;
    if (afterId === undefined) return;
    batch = await selectBatch(executor, { ...batch, afterId, limit: BATCH_SIZE });
  }
}

function formatArrayElement(row: Row, index: number): string {
  return `${index > 0 ? ',' : ''}\n${JSON.stringify(row, null, 2)}`;
}

async function* streamJsonArray(rows: AsyncIterable<Row>): AsyncGenerator<string> {
  let index = 0;
  yield '[';
  for await (const row of rows) yield formatArrayElement(row, index++);
  yield '\n]\n';
}

/** Concatenates small chunks, each of which would cost a stream read or a socket write. */
async function* coalesceChunks(chunks: AsyncIterable<string | Uint8Array>): AsyncGenerator<Buffer> {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    const bytes = typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
    pendingChunks.push(bytes);
    byteCount += bytes.length;
    if (byteCount < MIN_CHUNK_BYTES) continue;
    yield Buffer.concat(pendingChunks.splice(0));
    byteCount = 0;
  }
  if (byteCount > 0) yield Buffer.concat(pendingChunks);
}

/** Most files end within their first batch, and a stream would cost more than their rows. */
function formatJsonFile(executor: Executor, firstBatch: Batch): string | AsyncIterable<Buffer> {
  return firstBatch.rows.length < firstBatch.limit
    ? `[${firstBatch.rows.map(formatArrayElement).join('')}\n]\n`
    : coalesceChunks(streamJsonArray(readRows(executor, firstBatch)));
}

async function* listArchiveEntries(
  context: ServerContext,
  firstBatches: Batch[],
): AsyncGenerator<{ name: string; input: string | AsyncIterable<Buffer> | Uint8Array }> {
  for (const batch of firstBatches) {
    yield { name: `${batch.fileName}.json`, input: formatJsonFile(context.database, batch) };
    if (batch.fileName !== 'photos') continue;
    for await (const { id } of readRows(context.database, batch))
      yield { name: `photos/${id}.jpg`, input: await readPhotoFile(context, id, 'full') };
  }
}

/** Streams a ZIP archive of everything that the viewer wrote and uploaded. */
export async function exportData(context: ServerContext, viewer: Viewer): Promise<Readable> {
  const { database, rateLimiter } = context;
  await rateLimiter.consume(database, 'dataExports', viewer.id);
  const request = { userId: viewer.id, afterId: MIN_BIGINT, limit: FIRST_BATCH_SIZE };
  // A transaction's statements share one round trip.
  const firstBatches = await database.runTransaction(transaction =>
    Promise.all(
      (Object.keys(EXPORT_FILES) as FileName[]).map(fileName =>
        selectBatch(transaction, { ...request, fileName }),
      ),
    ),
  );
  const archive = makeZip(listArchiveEntries(context, firstBatches));
  return Readable.from(coalesceChunks(archive), { objectMode: false });
}
