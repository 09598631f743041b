import readWorkbook from 'read-excel-file/node';
import { OperatorError } from '../../../core/errors';
import { quoteValue, type CatalogReader } from '../record';
import {
  createMissingHeaderError,
  MAX_HEADER_ROW,
  parseHeader,
  parseRow,
  type Header,
} from './spreadsheet';
import { readBytes } from './textFile';
import { assertByteCount, assertWorkbookSize } from './xlsxLimits';

async function readSheets(filePath: string): Promise<{ sheet: string; data: unknown[][] }[]> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of readBytes({ filePath })) {
    byteCount += chunk.length;
    assertByteCount(filePath, byteCount);
    chunks.push(chunk);
  }
  const archive = Buffer.concat(chunks);
  try {
    assertWorkbookSize(filePath, archive);
    return await readWorkbook(archive);
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(
      `${filePath} is truncated, protected by a password or not an xlsx workbook: ${(cause as Error).message}`,
      { cause },
    );
  }
}

function formatCell(cell: unknown): string {
  // toJSON gives null for a date outside the range of Date.
  return String((cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell) ?? '');
}

/** Reads every sheet that has a header row. */
export const xlsxReader: CatalogReader = {
  extensions: ['.xlsx'],
  source: 'import',
  async *readRecords({ filePath, columns, onProgress }) {
    let hasHeader = false;
    for (const { sheet, data } of await readSheets(filePath)) {
      let header: Header | undefined;
      for (const [index, row] of data.entries()) {
        const cells = row.map(formatCell);
        if (header) {
          const record = parseRow(header, cells, `sheet ${quoteValue(sheet)}, row ${index + 1}`);
          if (record) yield record;
        } else if (index < MAX_HEADER_ROW) {
          header = parseHeader(cells, columns);
        }
        if (index % 1000 === 0) onProgress?.(index, data.length);
      }
      hasHeader ||= header !== undefined;
    }
    if (!hasHeader) throw createMissingHeaderError(filePath);
  },
};
