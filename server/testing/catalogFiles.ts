import { readFileBatches, type FileOptions } from '../src/commands/catalog/fileBatches';
import type { BookValues, Rejection } from '../src/commands/catalog/record';
import { writeTemporaryFile } from './books';

/** Reads and validates `content` as the import does. Only an Open Library dump needs `databaseUrl`. */
export async function readCatalogFile(
  content: string | Buffer,
  options: Partial<FileOptions> = {},
  fileName?: string,
) {
  const filePath = await writeTemporaryFile(content, fileName);
  const fileOptions = { filePath, databaseUrl: '', ...options };
  const books: BookValues[] = [];
  const rejections: Rejection[] = [];
  for await (const batch of readFileBatches(fileOptions, rejection => rejections.push(rejection))) {
    books.push(...batch.map(record => record.values));
  }
  return { books, rejections };
}
