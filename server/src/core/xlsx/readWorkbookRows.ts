import { openArchive, WorkbookError, type Archive, type XmlHandler } from './archive';
import { createTextCollector, MAX_ROW_LENGTH } from './cellText';
import { readMetadata, type WorkbookMetadata } from './metadata';
import { openSharedStrings, type SharedStrings } from './sharedStrings';

const MAX_ROW_NUMBER = 2 ** 20;
const MAX_COLUMN_NUMBER = 2 ** 14;
const DAY_MS = 86_400_000;

export interface WorkbookRow {
  sheetIndex: number;
  sheetName: string;
  rowNumber: number;
  /** Up to the last non-empty cell. A date is `YYYY-MM-DD`. Null if the row exceeds 1 MB. */
  cells: string[] | null;
}

interface WorkbookOptions {
  maxUnpackedBytes?: number;
  onProgress?: (readSheetCount: number, totalSheetCount: number) => void;
}

interface RawCell {
  columnNumber: number;
  type: string;
  styleIndex: number;
  value: string;
}

interface RawRow {
  rowNumber: number;
  /** Characters, with one more for each cell. */
  length: number;
  cells: RawCell[];
}

/** "AB12" gives 28. */
function parseColumnNumber(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charAt(index) >= 'A'; index += 1)
    columnNumber = columnNumber * 26 + parseInt(reference.charAt(index), 36) - 9;
  return columnNumber;
}

function checkPosition(name: string, position: number, maxPosition: number): number {
  if (Number.isInteger(position) && position >= 1 && position <= maxPosition) return position;
  throw new WorkbookError('corrupted', `${name} ${position} is not from 1 to ${maxPosition}`);
}

/** Appends each non-empty row to `rows`. A row or cell without a reference follows the previous one. */
function createSheetHandler(rows: RawRow[]): XmlHandler {
  const collector = createTextCollector();
  let row: RawRow = { rowNumber: 0, length: 0, cells: [] };
  let cell: RawCell | undefined;
  return {
    ...collector,
    onOpen(name, attributes) {
      collector.onOpen(name, attributes);
      if (name === 'row') {
        const rowNumber = Number(attributes.r ?? row.rowNumber + 1);
        row = { rowNumber: checkPosition('row', rowNumber, MAX_ROW_NUMBER), length: 0, cells: [] };
        cell = undefined;
      } else if (name === 'c') {
        const { r: reference, t: type = 'n', s: style = 0 } = attributes;
        const position = reference ? parseColumnNumber(reference) : (cell?.columnNumber ?? 0) + 1;
        const columnNumber = checkPosition('column', position, MAX_COLUMN_NUMBER);
        cell = { columnNumber, type, styleIndex: Number(style), value: '' };
      }
    },
    onClose(name) {
      collector.onClose(name);
      if (name === 'row' && row.length > 0) rows.push(row);
      if (name !== 'c' || !cell) return;
      cell.value = collector.takeText();
      if (!cell.value) return;
      row.length += cell.value.length + 1;
      if (row.length <= MAX_ROW_LENGTH) row.cells.push(cell);
    },
  };
}

function formatCell(
  { type, styleIndex, value }: RawCell,
  { isDateStyle, epochMs }: WorkbookMetadata,
  sharedStrings: SharedStrings,
): string {
  if (type === 's') return sharedStrings.readString(Number(value));
  if (type === 'b') return String(value === '1');
  if (type === 'd') return value.slice(0, 10);
  if (type !== 'n' || Number.isNaN(Number(value))) return value;
  if (!isDateStyle[styleIndex]) return String(Number(value));
  // toJSON gives null for a date outside the range of Date.
  return new Date(epochMs + Number(value) * DAY_MS).toJSON()?.slice(0, 10) ?? value;
}

function formatRow(
  row: RawRow,
  metadata: WorkbookMetadata,
  sharedStrings: SharedStrings,
): string[] | null {
  if (row.length > MAX_ROW_LENGTH) return null;
  const texts: string[] = [];
  let length = 0;
  for (const cell of row.cells) {
    const text = formatCell(cell, metadata, sharedStrings);
    length += text.length;
    if (length > MAX_ROW_LENGTH) return null;
    while (texts.length < cell.columnNumber) texts.push('');
    texts[cell.columnNumber - 1] = text;
  }
  return texts;
}

async function* readSheets(
  archive: Archive,
  { onProgress }: WorkbookOptions,
): AsyncGenerator<WorkbookRow> {
  const metadata = await readMetadata(archive);
  const { sheets } = metadata;
  const sharedStrings = await openSharedStrings();
  try {
    if (metadata.sharedStringsPartName)
      await sharedStrings.loadPart(archive, metadata.sharedStringsPartName);
    for (const [sheetIndex, { name: sheetName, partName }] of sheets.entries()) {
      const rows: RawRow[] = [];
      for await (const share of archive.parsePart(partName, createSheetHandler(rows))) {
        for (const row of rows.splice(0)) {
          const cells = formatRow(row, metadata, sharedStrings);
          yield { sheetIndex, sheetName, rowNumber: row.rowNumber, cells };
        }
        onProgress?.(sheetIndex + share, sheets.length);
      }
    }
  } finally {
    await sharedStrings.close();
  }
}

/**
 * Streams the non-empty rows of an xlsx file, from its path or content, in constant memory. It can
 * throw `WorkbookError` after any row, so rows are reliable only once the iteration has ended.
 */
export async function* readWorkbookRows(
  source: string | Buffer,
  options: WorkbookOptions = {},
): AsyncGenerator<WorkbookRow> {
  const archive = await openArchive(source, options.maxUnpackedBytes);
  try {
    yield* readSheets(archive, options);
  } finally {
    archive.close();
  }
}
