import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { readBatches } from '../src/commands/catalog/batches';
import { importBatches } from '../src/commands/catalog/importRecords';
import type { BookValues } from '../src/commands/catalog/record';
import type { TestServer } from './testServer';

type BookInput = Pick<BookValues, 'title'> & Partial<BookValues>;

/** Adds books through the import pipeline, and returns their ids in order. */
export async function createBooks<Books extends BookInput[]>(
  server: Pick<TestServer, 'context'>,
  books: [...Books],
) {
  const records = books.map((book, index) => ({
    location: `index ${index}`,
    fields: Object.fromEntries(
      Object.entries(book).map(([field, value]) => [field, [value ?? []].flat().map(String)]),
    ),
  }));
  const bookIds: string[] = [];
  await importBatches(onRejection => readBatches(records, onRejection), 'import', {
    databaseUrl: server.context.config.databaseUrl,
    onBookSaved: bookId => bookIds.push(bookId),
    onRejection({ location, reason }) {
      throw new Error(`The book at ${location} was rejected: ${reason}`);
    },
  });
  return bookIds as { [Index in keyof Books]: string };
}

/** Writes a file that is removed when the running test ends, and returns its path. */
export async function writeTemporaryFile(content: string | Buffer, fileName = 'books.csv') {
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
