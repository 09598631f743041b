import { migrateDatabase } from '../../core/migrate';
import { readFileBatches } from './fileBatches';
import { importBatches, type ImportSummary, type PipelineOptions } from './importRecords';
import { selectReader } from './readers/selectReader';
import type { ReaderOptions } from './record';

/** Applies pending migrations and imports a catalogue file. */
export async function importCatalog(
  options: ReaderOptions & PipelineOptions,
  readBatches = readFileBatches,
): Promise<ImportSummary> {
  const { source } = await selectReader(options);
  await migrateDatabase(options.databaseUrl);
  return importBatches(onRejection => readBatches(options, onRejection), source, options);
}
