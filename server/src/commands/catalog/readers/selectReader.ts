import path from 'node:path';
import { OperatorError } from '../../../core/errors';
import type { CatalogReader, ReaderOptions } from '../record';
import { csvReader } from './csv';
import { marcBinaryReader } from './marcBinary';
import { marcXmlReader } from './marcXml';
import { onixReader } from './onix';
import { openLibraryReader } from './openLibrary';
import { throwRootCause } from './textFile';
import { xlsxReader } from './xlsx';
import { readRootName } from './xml';

type Reader = CatalogReader<ReaderOptions & { databaseUrl: string }>;

// The first reader that matches a file's extension and content reads it.
const READERS: Reader[] = [
  openLibraryReader,
  csvReader,
  xlsxReader,
  marcBinaryReader,
  marcXmlReader,
  onixReader,
];

async function findReader(options: ReaderOptions): Promise<Reader> {
  const extension = path.extname(options.filePath.replace(/\.gz$/i, '')).toLowerCase();
  const candidates = READERS.filter(({ extensions }) => extensions.includes(extension));
  if (candidates.length === 0) {
    const extensions = [...new Set(READERS.flatMap(reader => reader.extensions))].join(', ');
    throw new OperatorError(
      `FILE must have one of the extensions ${extensions}, received "${extension}"`,
    );
  }
  for (const reader of candidates) {
    if (reader.matchesContent && !(await reader.matchesContent(options))) continue;
    if (options.isTurkeyOnly && reader.source !== 'archive')
      throw new OperatorError('--turkey-only applies only to Open Library dumps and MARC files');
    return reader;
  }
  throw new OperatorError(
    `The root element of ${options.filePath} must be ONIXMessage, or MARCXML's collection or record, received "${await readRootName(options)}"`,
  );
}

export function selectReader(options: ReaderOptions): Promise<Reader> {
  return findReader(options).catch((error: unknown) => throwRootCause(options.filePath, error));
}
