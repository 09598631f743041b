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

/** One person or body, in display form. */
export interface Contributor {
  name: string;
  role: 'author' | 'translator' | 'editor' | 'other';
}

/** A record's text as its file has it. A field can occur several times. */
export interface RawFields extends Partial<Record<BookField, string[]>> {
  /** For formats that separate names. A value of `authors` or `translators` can list several. */
  contributors?: Contributor[];
}

export interface Rejection {
  /** Where the record starts, such as `line 12`. */
  location: string;
  reason: string;
}

export type SourceRecord = { location: string; fields: RawFields } | Rejection;

export const MAX_RECORD_BYTES = 1024 * 1024;
export const OVERSIZED_RECORD_REASON = 'record exceeds the limit of 1 MB';

/** Quotes the start of a file's value for a location or a reason. */
export function quoteValue(value: string): string {
  return JSON.stringify(value.slice(0, 60));
}

/** Adds a record's own identifier, if it has one, to its location. */
export function appendIdentifier(location: string, identifier: string | undefined): string {
  return identifier ? `${location} (${quoteValue(identifier.trim())})` : location;
}

export interface ReaderOptions {
  filePath: string;
  /** A WHATWG encoding label. The default is the one that the file declares, or UTF-8. */
  encoding?: string;
  /** Spreadsheet headers to read as the given fields, besides the known ones. */
  columns?: Record<string, BookField>;
  /** Skips the records of books that were published in other countries. */
  isTurkeyOnly?: boolean;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** A file format. `readRecords` throws before its first record if the file is not readable. */
export interface CatalogReader<Options = ReaderOptions> {
  extensions: string[];
  /** Tells apart the formats that share an extension. */
  matchesContent?(options: ReaderOptions): Promise<boolean>;
  source: Book['source'];
  readRecords(options: Options): AsyncIterable<SourceRecord>;
}
