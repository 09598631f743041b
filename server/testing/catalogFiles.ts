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

function padNumber(value: number, length: number) {
  return String(value).padStart(length, '0');
}

/** `type` is leader/06-09, whose last character is "a" for UTF-8 and a space for MARC-8. */
export function encodeMarcRecord(
  fields: string[],
  type = 'am a',
  encoding: BufferEncoding = 'utf8',
) {
  let directory = '';
  let data = '';
  for (const field of fields) {
    const content = `${field.slice(3).replaceAll('$', '\x1F')}\x1E`;
    directory +=
      field.slice(0, 3) +
      padNumber(Buffer.byteLength(content, encoding), 4) +
      padNumber(Buffer.byteLength(data, encoding), 5);
    data += content;
  }
  const baseAddress = directory.length + 25;
  const length = baseAddress + Buffer.byteLength(data, encoding) + 1;
  const leader = `${padNumber(length, 5)}n${type}22${padNumber(baseAddress, 5)} a 4500`;
  return Buffer.from(`${leader}${directory}\x1E${data}\x1D`, encoding);
}
