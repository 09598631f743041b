// Turns rows of cells into records, whichever file format held the rows.
import { normalizeSearchText } from '@derkenar/contract';
import { OperatorError } from '../../../core/errors';
import {
  BOOK_FIELDS,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  type BookField,
  type RawFields,
  type ReaderOptions,
  type SourceRecord,
} from '../record';

export const MAX_HEADER_ROW = 100;

// Matched against a header without case, diacritics, spaces and punctuation.
const HEADER_PATTERNS: Record<BookField, RegExp> = {
  isbn13: /^((isbn|ean)(1[03])?|barkodu?|barcode){1,2}(no|numarasi|number|uid)?$/,
  title:
    /^((kitap|kitabin|eser|eserin|urun|yayin)(adi|ismi|basligi)|kitap|eser|baslik|(book)?title|book(name)?)$/,
  subtitle: /^(altbaslik|altbasligi|subtitle)$/,
  authors: /^(yazar(lar)?i?(adi|adisoyadi|ismi)?|(author|writer)s?(names?)?)\d?$/,
  translators:
    /^((cevirmen|ceviren)(ler)?i?(adi)?|ceviri|cev|mutercim|tercume|translators?(names?)?|translatedby)\d?$/,
  publisher: /^((yayinevi|yayinci|yayimci|yayinlayan)(adi)?|publisher(name)?|publishinghouse)$/,
  year: /^((basim|baski|yayin|yayim|cikis)(yili|tarihi)|yili?|(publication|publish|published|pub|release)(year|date)|year(published|ofpublication)?|(date)?published)$/,
  pageCount: /^(sayfa(sayisi|adedi)?|page(s|count)|(numberof|num|noof)pages)$/,
  blurb:
    /^(arkakapak(yazisi|metni)?|tanitim(yazisi|metni)?|aciklama|ozet|blurb|description|summary|backcover)$/,
};

export interface Header {
  cells: string[];
  /** The field of each column. */
  fields: (BookField | undefined)[];
}

function normalizeHeader(cell: string): string {
  return normalizeSearchText(cell).replaceAll(' ', '');
}

/** Returns the header that `cells` form if they name a title column and one other field. */
export function parseHeader(
  cells: string[],
  columns: ReaderOptions['columns'] = {},
): Header | undefined {
  const mappedFields = new Map(
    Object.entries(columns).map(([name, field]) => [normalizeHeader(name), field]),
  );
  const unmappedFields = BOOK_FIELDS.filter(field => !Object.values(columns).includes(field));
  const fields = cells
    .map(normalizeHeader)
    .map(
      name =>
        mappedFields.get(name) ?? unmappedFields.find(field => HEADER_PATTERNS[field].test(name)),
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
    `${filePath} has no header row in its first ${MAX_HEADER_ROW} lines. A header needs a title column (Title, Kitap Adı), ` +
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
  header.fields.forEach((field, index) => {
    const cell = cells[index];
    if (field && cell) (fields[field] ??= []).push(cell);
  });
  return { location, fields };
}
