import { readBatches, type KeyedRecord } from './batches';
import { selectReader } from './readers/selectReader';
import { throwRootCause } from './readers/textFile';
import type { ReaderOptions, Rejection } from './record';

export type FileOptions = ReaderOptions & { databaseUrl: string };

/** Reads and validates a catalogue file of any format. */
export async function* readFileBatches(
  options: FileOptions,
  onRejection: (rejection: Rejection) => void,
): AsyncGenerator<KeyedRecord[]> {
  const reader = await selectReader(options);
  try {
    yield* readBatches(reader.readRecords(options), onRejection);
  } catch (error) {
    await throwRootCause(options.filePath, error);
  }
}
