import {
  MAX_RECORD_BYTES,
  type CatalogReader,
  type ReaderOptions,
  type Rejection,
  type SourceRecord,
} from '../record';
import { openAuthorIndex, type AuthorIndex } from './openLibraryAuthors';
import { mapEdition, parseEditionRow, parseSupportingRow } from './openLibraryRows';
import { readText } from './textFile';

const LINE_GROUP_LENGTH = 2 * MAX_RECORD_BYTES;

/** Yields the file's lines in groups. A line above the record limit can lose its middle part. */
async function* readLineGroups(options: ReaderOptions): AsyncGenerator<string[]> {
  let text = '';
  for await (const chunk of readText(options)) {
    text += chunk;
    if (text.length < LINE_GROUP_LENGTH) continue;
    const lines = text.split('\n');
    text = (lines.pop() ?? '').slice(0, MAX_RECORD_BYTES + 1);
    yield lines;
  }
  yield text.split('\n');
}

async function* indexSupportingRows(
  options: ReaderOptions,
  authorIndex: AuthorIndex,
): AsyncGenerator<Rejection> {
  let lineCount = 0;
  for await (const lines of readLineGroups(options)) {
    const rows = lines.map((line, index) => parseSupportingRow(line, lineCount + index + 1));
    lineCount += lines.length;
    await authorIndex.addEntries(rows.filter(row => Array.isArray(row)));
    for (const row of rows) if (row && 'reason' in row) yield row;
  }
}

async function* readEditions(
  options: ReaderOptions,
  authorIndex: AuthorIndex,
): AsyncGenerator<SourceRecord> {
  let lineCount = 0;
  for await (const lines of readLineGroups(options)) {
    const rows = lines.flatMap(
      (line, index) =>
        parseEditionRow(line, `line ${lineCount + index + 1}`, options.isTurkeyOnly) ?? [],
    );
    lineCount += lines.length;
    const authorNames = await authorIndex.resolveNames(
      rows.map(row => {
        if ('reason' in row) return [];
        return row.edition.authors.length > 0 ? row.edition.authors : row.edition.works;
      }),
    );
    yield* rows.map((row, index) =>
      'reason' in row
        ? row
        : { location: row.location, fields: mapEdition(row.edition, authorNames[index] ?? []) },
    );
  }
}

/** Reports the progress of pass 0 or 1 as that half of the whole. */
function getPassOptions(options: ReaderOptions, passIndex: number): ReaderOptions {
  return {
    ...options,
    onProgress: (readByteCount, totalByteCount) =>
      options.onProgress?.(passIndex * totalByteCount + readByteCount, 2 * totalByteCount),
  };
}

/** Reads the file twice, because an edition can precede its author. */
export const openLibraryReader: CatalogReader<ReaderOptions & { databaseUrl: string }> = {
  extensions: ['.txt', '.tsv'],
  async matchesContent({ filePath, encoding }) {
    for await (const text of readText({ filePath, encoding })) {
      if (text.trim()) return text.trimStart().startsWith('/type/');
    }
    return false;
  },
  source: 'archive',
  async *readRecords(options) {
    const authorIndex = await openAuthorIndex(options.databaseUrl);
    try {
      yield* indexSupportingRows(getPassOptions(options, 0), authorIndex);
      await authorIndex.buildIndex();
      yield* readEditions(getPassOptions(options, 1), authorIndex);
    } finally {
      await authorIndex.close();
    }
  },
};
