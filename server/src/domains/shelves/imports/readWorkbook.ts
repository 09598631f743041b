import { MAX_SHELF_FILE_BYTES } from '@derkenar/contract';
import { WorkbookError } from '../../../core/xlsx/archive';
import { readWorkbookRows, type WorkbookRow } from '../../../core/xlsx/readWorkbookRows';
import { MAX_HEADER_ROW } from '../../books/spreadsheetCells';
import { parseHeader } from './columns';
import { ShelfFileError } from './fileError';

// A small file can describe a huge sheet. These bound the time and memory that reading it takes.
const MAX_UNPACKED_BYTES = 4 * MAX_SHELF_FILE_BYTES;
const MAX_CELL_COUNT = 2_000_000;

const ERROR_CODES: Record<WorkbookError['fault'], ShelfFileError['code']> = {
  truncated: 'shelf_file_truncated',
  corrupted: 'shelf_file_corrupted',
  too_large: 'shelf_file_workbook_too_large',
};

export function isWorkbook(file: Buffer): boolean {
  return file.toString('hex', 0, 4) === '504b0304';
}

async function* readBoundedRows(file: Buffer): AsyncGenerator<WorkbookRow & { cells: string[] }> {
  let cellCount = 0;
  let textLength = 0;
  try {
    for await (const row of readWorkbookRows(file, { maxUnpackedBytes: MAX_UNPACKED_BYTES })) {
      const { cells } = row;
      cellCount += cells?.length ?? 0;
      for (const cell of cells ?? []) textLength += cell.length;
      if (!cells || cellCount > MAX_CELL_COUNT || textLength > MAX_SHELF_FILE_BYTES)
        throw new ShelfFileError(ERROR_CODES.too_large);
      yield { ...row, cells };
    }
  } catch (error) {
    throw error instanceof WorkbookError ? new ShelfFileError(ERROR_CODES[error.fault]) : error;
  }
}

/** Reads that sheet to its checksum, so that damage never shows as a wrong header or row. */
async function findFirstSheetWithHeader(file: Buffer): Promise<number> {
  let foundIndex: number | undefined;
  for await (const { sheetIndex, rowNumber, cells } of readBoundedRows(file)) {
    if (foundIndex !== undefined && sheetIndex > foundIndex) break;
    if (
      foundIndex === undefined &&
      rowNumber <= MAX_HEADER_ROW &&
      parseHeader(cells.filter(Boolean))
    )
      foundIndex = sheetIndex;
  }
  if (foundIndex === undefined) throw new ShelfFileError('shelf_file_no_header');
  return foundIndex;
}

/** Yields the rows of an xlsx file's first sheet that has a header, the empty rows too. */
export async function* readWorkbook(file: Buffer): AsyncGenerator<string[]> {
  const selectedIndex = await findFirstSheetWithHeader(file);
  let rowCount = 0;
  for await (const { sheetIndex, rowNumber, cells } of readBoundedRows(file)) {
    if (sheetIndex < selectedIndex) continue;
    if (sheetIndex > selectedIndex) return;
    for (rowCount += 1; rowCount < rowNumber; rowCount += 1) yield [];
    yield cells;
  }
}
