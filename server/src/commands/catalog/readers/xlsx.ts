import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OperatorError } from '../../../core/errors';
import { drainIterable } from '../../../core/fileDamage';
import { WorkbookError } from '../../../core/xlsx/archive';
import { readWorkbookRows } from '../../../core/xlsx/readWorkbookRows';
import { MAX_HEADER_ROW } from '../../../domains/books/spreadsheetCells';
import {
  OVERSIZED_RECORD_REASON,
  quoteValue,
  type CatalogReader,
  type ReaderOptions,
  type SourceRecord,
} from '../record';
import { createMissingHeaderError, parseHeader, parseRow, type Header } from './spreadsheet';
import { createReadError, isGzipPath, readBytes } from './textFile';

const FAULT_DESCRIPTIONS: Record<WorkbookError['fault'], string> = {
  truncated: 'is truncated, protected by a password or not an xlsx workbook',
  corrupted: 'is corrupted or not an xlsx workbook',
  too_large: 'exceeds a limit for xlsx workbooks; save it as CSV',
};

async function* readWorkbook(
  workbookPath: string,
  { filePath, columns, onProgress }: ReaderOptions,
): AsyncGenerator<SourceRecord> {
  await drainIterable(readWorkbookRows(workbookPath));
  const headers: (Header | undefined)[] = [];
  for await (const { sheetIndex, sheetName, rowNumber, cells } of readWorkbookRows(workbookPath, {
    onProgress,
  })) {
    const header = headers[sheetIndex];
    if (header) {
      const location = `sheet ${quoteValue(sheetName)}, row ${rowNumber}`;
      const record = cells
        ? parseRow(header, cells, location)
        : { location, reason: OVERSIZED_RECORD_REASON };
      if (record) yield record;
    } else if (cells && rowNumber <= MAX_HEADER_ROW) {
      headers[sheetIndex] = parseHeader(cells, columns);
    }
  }
  if (!headers.some(Boolean)) throw createMissingHeaderError(filePath);
}

/** A ZIP archive needs random access, so a gzipped one is decompressed to a temporary file. */
async function* readGzippedWorkbook(options: ReaderOptions): AsyncGenerator<SourceRecord> {
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-workbook-'));
  try {
    const workbookPath = path.join(directory, 'workbook.xlsx');
    await writeFile(workbookPath, readBytes({ filePath: options.filePath }));
    yield* readWorkbook(workbookPath, options);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Reads every sheet that has a header row. */
export const xlsxReader: CatalogReader = {
  extensions: ['.xlsx'],
  source: 'import',
  async *readRecords(options) {
    const { filePath } = options;
    try {
      yield* isGzipPath(filePath) ? readGzippedWorkbook(options) : readWorkbook(filePath, options);
    } catch (cause) {
      if (!(cause instanceof WorkbookError)) throw createReadError(cause, filePath);
      throw new OperatorError(`${filePath} ${FAULT_DESCRIPTIONS[cause.fault]}: ${cause.message}`, {
        cause,
      });
    }
  },
};
