// Turns rows of cells into records, whichever file format held the rows.
import { OperatorError } from '../../../core/errors';
import {
  BOOK_HEADER_PATTERNS,
  FORMULA_ERROR,
  MAX_HEADER_ROW,
  MISSING_VALUE_ERROR,
  toCompactText,
} from '../../../domains/books/spreadsheetCells';
import {
  BOOK_FIELDS,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  type BookField,
  type RawFields,
  type ReaderOptions,
  type SourceRecord,
} from '../record';

export interface Header {
  cells: string[];
  /** The field of each column. */
  fields: (BookField | undefined)[];
}

/** Returns the header that `cells` form if they name a title column and one other field. */
export function parseHeader(
  cells: string[],
  columns: ReaderOptions['columns'] = {},
): Header | undefined {
  const mappedFields = new Map(
    Object.entries(columns).map(([name, field]) => [toCompactText(name), field]),
  );
  const unmappedFields = BOOK_FIELDS.filter(field => !Object.values(columns).includes(field));
  const fields = cells
    .map(toCompactText)
    .map(
      name =>
        mappedFields.get(name) ??
        unmappedFields.find(field => BOOK_HEADER_PATTERNS[field].test(name)),
    );
  const hasRequiredFields = (['title', ...mappedFields.values()] as const).every(field =>
    fields.includes(field),
  );
  return hasRequiredFields && fields.some(field => field && field !== 'title')
    ? { cells, fields }
    : undefined;
}

export function createMissingHeaderError(filePath: string): OperatorError {
  return new OperatorError(
    `${filePath} has no header row in its first ${MAX_HEADER_ROW} lines, or is truncated before it. A header needs a title column (Title, Kitap Adı), ` +
      'one more known column, and each column of --column. Map other names with --column "HEADER=title", or check --encoding',
  );
}

/** Returns undefined for an empty row or a repeated header. */
export function parseRow(
  header: Header,
  cells: string[],
  location: string,
): SourceRecord | undefined {
  const cellCount = cells.findLastIndex(cell => cell.trim()) + 1;
  if (cellCount === 0 || header.cells.every((cell, index) => cell.trim() === cells[index]?.trim()))
    return undefined;
  // A UTF-16 code unit takes at most 3 bytes.
  if (cells.reduce((length, cell) => length + cell.length + 1, 0) > MAX_RECORD_BYTES / 3) {
    if (Buffer.byteLength(cells.join()) > MAX_RECORD_BYTES)
      return { location, reason: OVERSIZED_RECORD_REASON };
  }
  const columnCount = header.cells.length;
  if (cellCount > columnCount) {
    return {
      location,
      reason: `row has ${cellCount} cells and the header ${columnCount}; quote a value that holds the separator`,
    };
  }
  if (cellCount === 1 && header.fields[0] === 'title') {
    return {
      location,
      reason: 'row has only its first cell, like a note or a total; a book needs one more field',
    };
  }
  const fields: RawFields = {};
  for (let index = 0; index < cellCount; index += 1) {
    const field = header.fields[index];
    const cell = cells[index];
    if (!field || !cell || (cell[0] === '#' && MISSING_VALUE_ERROR.test(cell))) continue;
    if (cell[0] === '#' && FORMULA_ERROR.test(cell))
      return { location, reason: `${field} holds the formula error ${cell}` };
    fields[field] = fields[field]?.concat(cell) ?? [cell];
  }
  return { location, fields };
}
