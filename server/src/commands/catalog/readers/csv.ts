import { finished } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import {
  MAX_RECORD_BYTES,
  type CatalogReader,
  type ReaderOptions,
  type SourceRecord,
} from '../record';
import {
  createMissingHeaderError,
  MAX_HEADER_ROW,
  parseHeader,
  parseRow,
  type Header,
} from './spreadsheet';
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
}

/** Decodes the whole file, so that invalid bytes stop the import before any change. */
async function readLayout({ filePath, encoding, columns }: ReaderOptions): Promise<Layout> {
  let sample = '';
  for await (const text of readText({ filePath, encoding })) {
    if (sample.length < HEADER_SAMPLE_LENGTH) sample += text;
  }
  for (const [index, text] of sample.split('\n', MAX_HEADER_ROW).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseSync(text, {
        ...PARSER_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      const header = parseHeader(cells, columns);
      if (header) return { delimiter, header, headerLine: index + 1 };
    }
  }
  throw createMissingHeaderError(filePath);
}

/** Yields every row before a syntax error, which a parser's own iterator would discard. */
async function* readRows(
  texts: AsyncIterable<string>,
  delimiter: string,
): AsyncGenerator<string[][]> {
  const rows: string[][] = [];
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  // The option `on_record` would build an object of statistics for each row.
  parser.on('data', (cells: string[]) => rows.push(cells));
  const completion = finished(parser).catch(() => undefined);
  for await (const text of texts) {
    await new Promise(resolve => parser.write(text, resolve));
    if (parser.errored) break;
    yield rows.splice(0);
  }
  parser.end();
  await completion;
  yield rows;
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
  firstLine: number,
): AsyncGenerator<SourceRecord, number | undefined> {
  let line = firstLine;
  try {
    for await (const rows of readRows(readTextFromLine(options, firstLine), layout.delimiter)) {
      for (const cells of rows) {
        const lineCount = cells.some(cell => cell.includes('\n'))
          ? cells.join().split('\n').length
          : 1;
        if (lineCount > 1 && hasEmbeddedRow(cells, layout)) return line;
        const record = parseRow(layout.header, cells, `line ${line}`);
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
    let line: number | undefined = layout.headerLine;
    while ((line = yield* readUntilMalformedRow(options, layout, line + 1))) {
      yield {
        location: `line ${line}`,
        reason: 'row has an unclosed quote, or exceeds the limit of 1 MB',
      };
    }
  },
};
