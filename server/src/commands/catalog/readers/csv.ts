import { finished } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { OperatorError } from '../../../core/errors';
import { createTruncationDetector, type TruncationDetector } from '../../../core/fileDamage';
import { MAX_HEADER_ROW } from '../../../domains/books/spreadsheetCells';
import {
  MAX_RECORD_BYTES,
  type CatalogReader,
  type ReaderOptions,
  type SourceRecord,
} from '../record';
import { createMissingHeaderError, parseHeader, parseRow, type Header } from './spreadsheet';
import { readText, readTextFromLine } from './textFile';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 100_000;
const PARSER_OPTIONS = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // Above the record limit, so that the end of an oversized record with line breaks is still found.
  max_record_size: 16 * MAX_RECORD_BYTES,
} satisfies Options;

interface Layout {
  delimiter: string;
  header: Header;
  headerLine: number;
  /** The last chunk of the file. */
  lastText: string;
}

/** Decodes the whole file, so that invalid bytes stop the import before any change. */
async function readLayout({ filePath, encoding, columns }: ReaderOptions): Promise<Layout> {
  let sample = '';
  let lastText = '';
  for await (const text of readText({ filePath, encoding })) {
    if (sample.length < HEADER_SAMPLE_LENGTH) sample += text;
    lastText = text || lastText;
  }
  if (!sample.trim()) throw new OperatorError(`${filePath} is empty`);
  for (const [index, text] of sample.split('\n', MAX_HEADER_ROW).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseSync(text, {
        ...PARSER_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      const header = parseHeader(cells, columns);
      if (header) return { delimiter, header, headerLine: index + 1, lastText };
    }
  }
  throw createMissingHeaderError(filePath);
}

/** Yields every row before a syntax error, which a parser's own iterator would discard. */
async function* readRows(
  texts: AsyncIterable<string>,
  delimiter: string,
): AsyncGenerator<{ rows: string[][]; isLastChunk: boolean }> {
  const rows: string[][] = [];
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  // The option `on_record` would build an object of statistics for each row.
  parser.on('data', (cells: string[]) => rows.push(cells));
  const completion = finished(parser).catch(() => undefined);
  for await (const text of texts) {
    await new Promise(resolve => parser.write(text, resolve));
    if (parser.errored) break;
    yield { rows: rows.splice(0), isLastChunk: false };
  }
  parser.end();
  await completion;
  yield { rows, isLastChunk: !parser.errored };
  if (parser.errored) throw parser.errored;
}

/** True if a cell holds what looks like a further row, as it does after an unclosed quote. */
function hasEmbeddedRow(cells: string[], { delimiter, header }: Layout): boolean {
  return cells.some((cell, index) => {
    const field = header.fields[index];
    if (!cell.includes('\n')) return false;
    // The parser keeps the opening quote of a cell whose closing quote is not at its end.
    if (cell.startsWith('"') && cell.includes(`${delimiter}"`)) return true;
    return field && field !== 'blurb' && cell.split(delimiter).length >= header.cells.length;
  });
}

/** Reads from `firstLine` to the end, or to a malformed row, whose line number it returns. */
async function* readUntilMalformedRow(
  options: ReaderOptions,
  layout: Layout,
  truncationDetector: TruncationDetector,
  firstLine: number,
): AsyncGenerator<SourceRecord, number | undefined> {
  let line = firstLine;
  try {
    for await (const { rows, isLastChunk } of readRows(
      readTextFromLine(options, firstLine),
      layout.delimiter,
    )) {
      for (const cells of rows) {
        const lineCount = cells.some(cell => cell.includes('\n'))
          ? cells.join().split('\n').length
          : 1;
        if (lineCount > 1 && hasEmbeddedRow(cells, layout)) return line;
        truncationDetector.addRow(cells, layout.header.cells.length);
        const isLastRow = isLastChunk && cells === rows.at(-1);
        const location = `line ${line}`;
        const record =
          isLastRow && truncationDetector.isLastRowTruncated(layout.lastText)
            ? {
                location,
                reason: 'the file is truncated: its last row lacks cells and a line break',
              }
            : parseRow(layout.header, cells, location);
        if (record) yield record;
        line += lineCount;
      }
    }
  } catch (error) {
    if (error instanceof CsvError) return line;
    throw error;
  }
  return undefined;
}

export const csvReader: CatalogReader = {
  extensions: ['.csv', '.tsv', '.txt'],
  source: 'import',
  async *readRecords(options) {
    const layout = await readLayout(options);
    const truncationDetector = createTruncationDetector();
    let line: number | undefined = layout.headerLine;
    while ((line = yield* readUntilMalformedRow(options, layout, truncationDetector, line + 1))) {
      yield {
        location: `line ${line}`,
        reason: 'row has an unclosed quote, is truncated, or exceeds the limit of 1 MB',
      };
    }
  },
};
