import { makeZip } from 'client-zip';
import { Readable } from 'node:stream';
import type { ServerContext } from '../../core/context';
import type { Viewer } from '../../core/session';
import { readPhotoFile } from '../../domains/media/service';
import { EXPORT_FILES } from './exportFiles';

const BATCH_SIZE = 1000;
const CHUNK_LENGTH = 64 * 1024;

/** Reads `statement` in batches, by its `id` column. */
async function* readRows(
  { database }: ServerContext,
  statement: string,
  userId: string,
): AsyncGenerator<{ id: string }> {
  const text = `SELECT * FROM (${statement}) AS item WHERE id > $2 ORDER BY id LIMIT ${BATCH_SIZE}`;
  for (let afterId: string | undefined = '-9223372036854775808'; afterId !== undefined;) {
    const rows = (await database.query({ text, values: [userId, afterId] })).rows as {
      id: string;
    }[];
    yield* rows;
    afterId = rows[BATCH_SIZE - 1]?.id;
  }
}

async function* formatJsonArray(rows: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  let chunk = '[';
  for await (const row of rows) {
    chunk += `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}\n]\n`;
}

async function* listArchiveEntries(
  context: ServerContext,
  userId: string,
): AsyncGenerator<{ name: string; input: AsyncIterable<string> | Uint8Array }> {
  for (const [name, statement] of Object.entries(EXPORT_FILES)) {
    yield { name: `${name}.json`, input: formatJsonArray(readRows(context, statement, userId)) };
  }
  for await (const { id } of readRows(context, EXPORT_FILES.photos, userId)) {
    yield { name: `photos/${id}.jpg`, input: await readPhotoFile(context, id, 'full') };
  }
}

/** Streams a ZIP archive of everything that the viewer wrote and uploaded. */
export async function exportData(context: ServerContext, viewer: Viewer): Promise<Readable> {
  await context.rateLimiter.consume(context.database, 'dataExports', viewer.id);
  return Readable.fromWeb(makeZip(listArchiveEntries(context, viewer.id)));
}
