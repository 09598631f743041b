import path from 'node:path';
import { OperatorError } from '../../core/errors';
import { migrateDatabase } from '../../core/migrate';
import { importRecords, type ImportSummary, type PipelineOptions } from './importRecords';
import { csvReader } from './readers/csv';
import type { CatalogReader, ReaderOptions } from './record';

const READERS: CatalogReader[] = [csvReader];

function selectReader(filePath: string): CatalogReader {
  const extension = path.extname(filePath.replace(/\.gz$/i, '')).toLowerCase();
  const reader = READERS.find(({ extensions }) => extensions.includes(extension));
  if (reader) return reader;
  const extensions = READERS.flatMap(({ extensions }) => extensions).join(', ');
  throw new OperatorError(
    `FILE must have one of the extensions ${extensions}, received "${extension}"`,
  );
}

/** Applies pending migrations and imports a catalogue file. */
export async function importCatalog(
  options: ReaderOptions & PipelineOptions,
): Promise<ImportSummary> {
  const reader = selectReader(options.filePath);
  await migrateDatabase(options.databaseUrl);
  return importRecords(reader.readRecords(options), reader.source, options);
}
