import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, parseIsbn, type ErrorCode } from '@derkenar/contract';
import { sql } from 'kysely';
import type pg from 'pg';
import type { PhotoStorage } from '../../adapters/photoStorage';
import { withClient } from '../../core/connection';
import { OperatorError, RequestError } from '../../core/errors';
import { migrateDatabase } from '../../core/migrate';
import { defineOptionalRowQuery, type Params } from '../../core/query';
import { runBulkTransaction } from '../../domains/books/catalogSession';
import { setBookCover } from '../../domains/books/covers';
import { encodePhoto, type EncodedPhoto } from '../../domains/media/encodePhoto';
import { createEmptySummary, type ImportSummary, type PipelineOptions } from './importRecords';
import { InvalidRecordError } from './parseFields';
import { quoteValue } from './record';

// The size of libuv's thread pool, on which images are encoded.
const CONCURRENT_FILE_COUNT = 4;

const REJECTION_REASONS: Partial<Record<ErrorCode, string>> = {
  invalid_photo: 'not a JPEG, PNG or WebP image',
  photo_corrupted: 'the image is truncated or corrupted',
  photo_too_many_pixels: `the image has more than ${MAX_PHOTO_PIXELS} pixels`,
};

interface CoverOptions extends Omit<PipelineOptions, 'onBookSaved'> {
  coverDirectory: string;
  photoStorage: PhotoStorage;
  onProgress?: (processedFileCount: number, totalFileCount: number) => void;
}

/** The ISBN of a merged edition leads to the edition that absorbed it. */
const lockBookByIsbn = defineOptionalRowQuery(
  ({ isbn13 }: Params<{ isbn13: string }>) => sql<{ id: string; needsCover: boolean }>`
    select id, cover_media_id is null and 'cover' <> all(moderated_fields) as "needsCover"
    from books where id = (select coalesce(merged_into_id, id) from books where isbn13 = ${isbn13})
    for no key update`,
);

async function readCover(filePath: string): Promise<EncodedPhoto> {
  try {
    const stats = await stat(filePath);
    if (!stats.isFile() || stats.size > MAX_PHOTO_BYTES)
      throw new Error(`not a file of at most ${MAX_PHOTO_BYTES} bytes`);
    return await encodePhoto(await readFile(filePath));
  } catch (error) {
    throw new InvalidRecordError(
      (error instanceof RequestError && REJECTION_REASONS[error.messageCode]) ||
        (error as Error).message,
    );
  }
}

async function importCover(
  client: pg.Client,
  fileName: string,
  { coverDirectory, photoStorage, isDryRun }: CoverOptions,
): Promise<'inserted' | 'unchanged'> {
  const isbn13 = parseIsbn(path.parse(fileName).name);
  if (!isbn13) throw new InvalidRecordError('the name is not a valid ISBN');
  const book = await lockBookByIsbn(client, { isbn13 });
  if (!book) throw new InvalidRecordError(`no book has the ISBN ${isbn13}`);
  if (!book.needsCover) return 'unchanged';
  const photo = await readCover(path.join(coverDirectory, fileName));
  if (isDryRun) return 'inserted';

  return runBulkTransaction(client, async () => {
    // Check again under the row lock: the book may have gained a cover during the encoding.
    const lockedBook = await lockBookByIsbn(client, { isbn13 });
    if (!lockedBook?.needsCover) return 'unchanged';
    await setBookCover(client, photoStorage, lockedBook.id, photo);
    return 'inserted';
  });
}

/** Gives each book without a cover the image that is named by its ISBN. Counts files as records. */
export async function importCovers(options: CoverOptions): Promise<ImportSummary> {
  const { coverDirectory, databaseUrl, onRejection, onProgress } = options;
  const entries = await readdir(coverDirectory).catch((cause: Error) => {
    throw new OperatorError(`--covers must name a readable directory: ${cause.message}`, { cause });
  });
  const fileNames = entries.filter(name => !name.startsWith('.'));
  await migrateDatabase(databaseUrl);
  const summary = createEmptySummary();
  const pendingFileNames = fileNames.values();

  async function importPendingFiles(client: pg.Client): Promise<void> {
    for (const fileName of pendingFileNames) {
      try {
        const status = await importCover(client, fileName, options);
        summary[`${status}Count`] += 1;
      } catch (error) {
        if (!(error instanceof InvalidRecordError)) throw error;
        summary.rejectedCount += 1;
        onRejection?.({ location: `cover ${quoteValue(fileName)}`, reason: error.message });
      }
      summary.recordCount += 1;
      onProgress?.(summary.recordCount, fileNames.length);
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_FILE_COUNT }, () =>
      withClient(databaseUrl, importPendingFiles),
    ),
  );
  return summary;
}
