import type { ShelfImportPreview } from '@derkenar/contract';
import { BOOK_HEADER_PATTERNS, toCompactText } from '../../books/spreadsheetCells';

const { blurb: _blurb, ...bookPatterns } = BOOK_HEADER_PATTERNS;

// The first pattern that matches `toCompactText(cell)` names a column.
const HEADER_PATTERNS = {
  isbn: /^isbn(10|no)?$/,
  isbnOrUid: /^isbnuid$/,
  // Not imported: in a reader's list it can be the year of reading.
  ambiguousYear: /^(yili?|year)$/,
  ...bookPatterns,
  additionalAuthors: /^additionalauthors$/,
  shelf: /^((exclusive)?shelf|(read|reading)?status|raf|durum|okumadurumu)$/,
  rating: /^((my|star)?rating|stars|puan(im|i)?|yildiz)$/,
  dateRead:
    /^((last)?dateread|readdate|datefinished|(okuma|okunma|okudugum|bitis|bitirme)tarihi?)$/,
  datesRead: /^datesread$/,
  dateAdded: /^(dateadded|eklen?metarihi)$/,
  review: /^((my)?review|yorum(um)?|inceleme(m)?)$/,
  reviewDate: /^reviewdate$/,
  note: /^((private)?notes?|not(um|lar|larim)?)$/,
  currentPage: /^(currentpage|kaldigimsayfa)$/,
  bookId: /^bookid$/,
  isPrivate: /^derkenarprivate$/,
};
export type ColumnName = keyof typeof HEADER_PATTERNS;

const COLUMN_NAMES = Object.keys(HEADER_PATTERNS) as ColumnName[];

export type FileFormat = ShelfImportPreview['format'];

const FORMAT_HEADERS: [FileFormat, string][] = [
  ['derkenar', 'derkenarprivate'],
  ['goodreads', 'exclusiveshelf'],
  ['storygraph', 'isbnuid'],
];

export interface Header {
  format: FileFormat;
  /** By column index. */
  names: (ColumnName | undefined)[];
}

/** Returns the header that `cells` form if they name a title and an author column. */
export function parseHeader(cells: string[]): Header | undefined {
  const texts = cells.map(toCompactText);
  const names = texts.map(text => COLUMN_NAMES.find(name => HEADER_PATTERNS[name].test(text)));
  const [format = 'spreadsheet'] = FORMAT_HEADERS.find(([, text]) => texts.includes(text)) ?? [];
  return names.includes('title') && names.includes('authors') ? { format, names } : undefined;
}
