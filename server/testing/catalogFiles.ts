import { readBatches } from '../src/commands/catalog/batches';
import { selectReader } from '../src/commands/catalog/readers/selectReader';
import type { BookValues, ReaderOptions, Rejection } from '../src/commands/catalog/record';
import { writeTemporaryFile } from './books';

/** Reads and validates `content` as the import does. Only an Open Library dump needs `databaseUrl`. */
export async function readCatalogFile(
  content: string | Buffer,
  options: Partial<ReaderOptions & { databaseUrl: string }> = {},
  fileName?: string,
) {
  const filePath = await writeTemporaryFile(content, fileName);
  const readerOptions = { filePath, databaseUrl: '', ...options };
  const records = (await selectReader(readerOptions)).readRecords(readerOptions);
  const books: BookValues[] = [];
  const rejections: Rejection[] = [];
  for await (const batch of readBatches(records, rejection => rejections.push(rejection))) {
    books.push(...batch.map(record => record.values));
  }
  return { books, rejections };
}
