// The xlsx library holds the file, its XML and every cell in memory. These limits keep an import
// under 400 MB.
import { unzipSync } from 'fflate';
import { OperatorError } from '../../../core/errors';

const MAX_MEGABYTES = 20;
const MAX_CELL_COUNT = 2_000_000;
// A cell with content. A self-closing one holds only a format.
const CELL_REFERENCE = /\sr=["']([A-Z]{1,3})(\d+)["'][^<>/]*>/g;

export function assertByteCount(filePath: string, byteCount: number): void {
  if (byteCount > MAX_MEGABYTES * 1e6) {
    throw new OperatorError(
      `${filePath} exceeds the limit of ${MAX_MEGABYTES} MB for an uncompressed xlsx workbook. Save it as CSV, which has no size limit`,
    );
  }
}

/** The library pads every row to the last used column, so empty cells in the used range count. */
function countUsedRangeCells({ buffer, byteOffset, length }: Uint8Array): number {
  const xml = Buffer.from(buffer, byteOffset, length).toString('latin1');
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', row] of xml.matchAll(CELL_REFERENCE)) {
    let column = 0;
    for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
    columnCount = Math.max(columnCount, column);
    rowCount = Math.max(rowCount, Number(row));
  }
  return columnCount * rowCount;
}

export function assertWorkbookSize(filePath: string, archive: Buffer): void {
  let byteCount = 0;
  const sheets = unzipSync(archive, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      assertByteCount(filePath, byteCount);
      return name.startsWith('xl/worksheets/');
    },
  });
  const cellCount = Object.values(sheets).reduce(
    (sum, sheet) => sum + countUsedRangeCells(sheet),
    0,
  );
  if (cellCount > MAX_CELL_COUNT) {
    throw new OperatorError(
      `The sheets of ${filePath} span ${cellCount} cells; the limit is ${MAX_CELL_COUNT}. Save it as CSV, which has no size limit`,
    );
  }
}
