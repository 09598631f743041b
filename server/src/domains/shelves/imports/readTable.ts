import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MAX_SHELF_FILE_ROWS, normalizeText } from '@derkenar/contract';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { createTruncationDetector, hasZeroBlock } from '../../../core/fileDamage';
import { MAX_HEADER_ROW } from '../../books/spreadsheetCells';
import { unescapeFormula } from '../formulaEscape';
import { parseHeader, type ColumnName, type FileFormat, type Header } from './columns';
import { ShelfFileError } from './fileError';
import { isWorkbook, readWorkbook } from './readWorkbook';

const HEADER_SAMPLE_LENGTH = 20_000;
// A spreadsheet can save all of its rows, the empty ones too.
const MAX_SHEET_ROW = 2 ** 20;
// Other requests run between chunks.
const CHUNK_BYTES = 32 * 1024;
const CSV_OPTIONS = {
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 512 * 1024,
  ignore_last_delimiters: 500,
} satisfies Options;

export interface TableRow {
  rowNumber: number;
  /** The non-empty cells. */
  cells: Partial<Record<ColumnName, string>>;
}

export interface Table {
  format: FileFormat;
  rows: TableRow[];
}

function decodeFile(file: Buffer, encoding: string): string {
  if (hasZeroBlock(file)) throw new ShelfFileError('shelf_file_corrupted');
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text: string | undefined;
  try {
    text = decoder.decode(file, { stream: true });
    // This throws if the file ends inside a character.
    decoder.decode();
  } catch {
    throw new ShelfFileError(text === undefined ? 'shelf_file_encoding' : 'shelf_file_truncated');
  }
  if (!text.trim()) throw new ShelfFileError('shelf_file_empty');
  return text;
}

/** The delimiter is the one under which an early line is a header. */
function findCsvOptions(text: string): Options {
  for (const line of text.slice(0, HEADER_SAMPLE_LENGTH).split(/\r\n?|\n/, MAX_HEADER_ROW)) {
    for (const delimiter of ',;\t|') {
      const options = { ...CSV_OPTIONS, delimiter, ltrim: delimiter !== '\t' };
      if (parseHeader(parseSync(line, { ...options, skip_records_with_error: true })[0] ?? []))
        return options;
    }
  }
  throw new ShelfFileError('shelf_file_no_header');
}

async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    yield await setImmediate(bytes.subarray(start, start + CHUNK_BYTES));
}

function readCsv(text: string): AsyncIterable<string[]> {
  const parser = parse(findCsvOptions(text));
  return Readable.from(splitIntoChunks(Buffer.from(text))).pipe(parser);
}

/** Removes what cannot be stored: control characters and lone surrogates. */
export function cleanText(text: string): string {
  return normalizeText(text.replace(/[^\P{Cc}\t\n\r]|\p{Cs}/gu, ''));
}

/** After a stray quote or separator, cells are in the wrong columns or hold the following rows. */
function isMisaligned({ names }: Header, texts: string[]): boolean {
  return texts.some((text, index) => {
    if (index >= names.length) return text !== '';
    const isSingleLineColumn = names[index] && names[index] !== 'review' && names[index] !== 'note';
    return (
      isSingleLineColumn && text.includes('\n') && text.split(/[,;\t|]/).length >= names.length
    );
  });
}

function nameCells({ names }: Header, texts: string[]): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  for (const [index, name] of names.entries())
    if (name && texts[index]) cells[name] ??= texts[index];
  return cells;
}

/** A book named "Total" has an author or a shelf. */
function isTotalRow(texts: string[], { title, authors, shelf }: TableRow['cells']): boolean {
  return !authors && !shelf && /^(genel |grand )?(toplam|total):?$/i.test(title ?? texts[0] ?? '');
}

/** Reads the rows below the header of a CSV or xlsx file. Throws `ShelfFileError`. */
export async function readTable(file: Buffer, encoding: string): Promise<Table> {
  const csvText = isWorkbook(file) ? undefined : decodeFile(file, encoding);
  const records = csvText === undefined ? readWorkbook(file) : readCsv(csvText);
  const truncationDetector = createTruncationDetector();
  const rows: TableRow[] = [];
  let header: Header | undefined;
  let headerLine = '';
  let rowNumber = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      // Goodreads keeps digits as text by writing them as a formula: ="9750719387".
      const texts = record.map(
        cell => cell && unescapeFormula(cleanText(cell).replace(/^="([^"]*)"$/, '$1')),
      );
      if (header) truncationDetector.addRow(record, header.names.length);
      if (!header) {
        if (rowNumber > MAX_HEADER_ROW) break;
        header = parseHeader(texts);
        headerLine = texts.join();
      } else if (texts.some(Boolean) && texts.join() !== headerLine) {
        if (isMisaligned(header, texts))
          throw new ShelfFileError('shelf_file_malformed', rowNumber);
        const cells = nameCells(header, texts);
        if (!isTotalRow(texts, cells)) rows.push({ rowNumber, cells });
      }
      if (rows.length > MAX_SHELF_FILE_ROWS || rowNumber > MAX_SHEET_ROW)
        throw new ShelfFileError('shelf_file_too_many_rows');
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ShelfFileError('shelf_file_malformed', Number(error.records) + 1)
      : error;
  }
  if (!header) throw new ShelfFileError('shelf_file_no_header');
  if (csvText && truncationDetector.isLastRowTruncated(csvText))
    throw new ShelfFileError('shelf_file_truncated', rowNumber);
  return { format: header.format, rows };
}
