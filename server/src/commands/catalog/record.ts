import type { Book } from '@derkenar/contract';

export const BOOK_FIELDS = [
  'isbn13',
  'title',
  'subtitle',
  'authors',
  'translators',
  'publisher',
  'year',
  'pageCount',
  'blurb',
] as const;
export type BookField = (typeof BOOK_FIELDS)[number];

/** The validated values of one edition. */
export type BookValues = Pick<Book, BookField>;

/** A record's text as its file has it. A field can occur several times. */
export type RawFields = Partial<Record<BookField, string[]>>;

export interface Rejection {
  /** Where the record starts, such as `line 12`. */
  location: string;
  reason: string;
}

export type SourceRecord = { location: string; fields: RawFields } | Rejection;

export const MAX_RECORD_BYTES = 1024 * 1024;

export interface ReaderOptions {
  filePath: string;
  /** A WHATWG encoding label. The default is UTF-8. */
  encoding?: string;
  /** Spreadsheet headers to read as the given fields, besides the known ones. */
  columns?: Record<string, BookField>;
  onProgress?: (readByteCount: number, totalByteCount: number) => void;
}

/** A file format. `readRecords` throws before its first record if the file is not readable. */
export interface CatalogReader {
  extensions: string[];
  source: Book['source'];
  readRecords(options: ReaderOptions): AsyncIterable<SourceRecord>;
}
