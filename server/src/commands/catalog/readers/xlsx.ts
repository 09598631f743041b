import { buffer } from 'node:stream/consumers';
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

function formatCell(cell: unknown): string {
  // toJSON gives null for a date outside the range of Date.
  return String((cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell) ?? '');
}

/** Reads every sheet that has a header row. The library holds the whole workbook in memory. */
export const xlsxReader: CatalogReader = {
  extensions: ['.xlsx'],
  source: 'import',
  async *readRecords({ filePath, columns, onProgress }) {
    const bytes = await buffer(readBytes({ filePath }));
    const sheets = await readWorkbook(bytes).catch((cause: Error) => {
      throw new OperatorError(
        `${filePath} is truncated, protected by a password or not an xlsx workbook: ${cause.message}`,
        { cause },
      );
    });
    let hasHeader = false;
    for (const { sheet, data } of sheets) {
      let header: Header | undefined;
      for (const [index, row] of data.entries()) {
        const cells = row.map(formatCell);
        if (header) {
          const record = parseRow(header, cells, `sheet ${quoteValue(sheet)}, row ${index + 1}`);
          if (record) yield record;
        } else if (index < MAX_HEADER_ROW) {
          header = parseHeader(cells, columns);
        }
        if (index % 1000 === 0) onProgress?.((bytes.length * index) / data.length, bytes.length);
      }
      hasHeader ||= header !== undefined;
    }
    if (!hasHeader) throw createMissingHeaderError(filePath);
  },
};
