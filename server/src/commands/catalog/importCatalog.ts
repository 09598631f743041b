import { migrateDatabase } from '../../core/migrate';
import { importRecords, type ImportSummary, type PipelineOptions } from './importRecords';
import { selectReader } from './readers/selectReader';
import type { ReaderOptions } from './record';

/** Applies pending migrations and imports a catalogue file. */
export async function importCatalog(
  options: ReaderOptions & PipelineOptions,
): Promise<ImportSummary> {
  const reader = await selectReader(options);
  await migrateDatabase(options.databaseUrl);
  return importRecords(reader.readRecords(options), reader.source, options);
}
