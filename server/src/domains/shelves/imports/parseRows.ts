import {
  type BookFields,
  MAX_PAGE_COUNT,
  MAX_RATING,
  RATING_STEP,
  type Shelf,
  type ShelfImportRemark,
  TEXT_LIMITS,
  toSingleLine,
} from '@derkenar/contract';
import { compile } from 'html-to-text';
import { truncateText } from '../../../core/prefixSearch';
import {
  FORMULA_ERROR,
  MISSING_VALUE_ERROR,
  parseIsbnCell,
  SCIENTIFIC_NOTATION,
} from '../../books/spreadsheetCells';
import type { FileFormat } from './columns';
import type { DateParser } from './parseDates';
import { cleanText, type TableRow } from './readTable';
import { parseShelfName } from './shelfNames';

const MAX_NAME_COUNT = 50;
export const MAX_READING_COUNT = 100;
const HTML_MARKUP =
  /<\/?(br|p|div|a|b|i|u|s|em|strong|blockquote|spoiler|[uo]l|li)[\s/>]|&(\w+|#\d+);/i;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 500 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
  ],
});

interface Reading {
  startedOn: string | null;
  finishedOn: string;
  outcome: 'finished' | 'not_finished';
}

/** What one row says about one book. */
export interface ParsedRow {
  rowNumber: number;
  book: BookFields;
  /** The book's id in our own export. */
  exportedBookId?: string;
  shelf: Shelf;
  /** The file's name for a shelf that the reader can map. `shelf` is then the default. */
  customShelf?: string;
  rating: number | null;
  sourceRating: number | null;
  /** The last one gives `dateRead`. */
  readings: Reading[];
  addedOn: string | null;
  review: string | null;
  reviewedOn: string | null;
  note: string | null;
  currentPage: number | null;
  isPrivate: boolean;
  remarks: ShelfImportRemark[];
}

function parseLine(text = '', kind: 'bookTitle' | 'catalogName' = 'catalogName'): string {
  if (MISSING_VALUE_ERROR.test(text) || FORMULA_ERROR.test(text)) return '';
  return truncateText(toSingleLine(text), TEXT_LIMITS[kind]).trim();
}

function parseInteger(text: string | undefined, max: number): number | null {
  const value = Number(text?.normalize('NFKC').replace(/[.,]0{1,2}$|[.,\s'](?=\d{3})/g, ''));
  return Number.isInteger(value) && value > 0 && value <= max ? value : null;
}

/** In a plain spreadsheet, "Atay, Oğuz" is one name and "Ali Ak, Can Er" two. */
function parseNames(text: string | undefined, format: FileFormat): string[] {
  const names = (text ?? '').split(';', MAX_NAME_COUNT).flatMap(name => {
    if (format === 'goodreads' || format === 'derkenar') return name;
    const parts = name.split(/,(?! ?[JS]r\b)/, MAX_NAME_COUNT).map(part => part.trim());
    const isInverted =
      format === 'spreadsheet' && parts.length === 2 && parts.some(part => !part.includes(' '));
    return isInverted ? parts.reverse().join(' ') : parts;
  });
  return names
    .map(name => parseLine(name))
    .filter(Boolean)
    .slice(0, MAX_NAME_COUNT);
}

function parseBook(cells: TableRow['cells'], format: FileFormat): BookFields {
  // Goodreads lists translators and editors among the additional authors.
  const authors = [cells.authors, format === 'derkenar' ? cells.additionalAuthors : ''].join(';');
  const isbns = [cells.isbn13, cells.isbn, cells.isbnOrUid].map((text = '') =>
    parseIsbnCell(text.slice(0, 40).normalize('NFKC')),
  );
  return {
    isbn13: isbns.find(Boolean) ?? null,
    title: parseLine(cells.title, 'bookTitle') || (isbns.find(Boolean) ?? ''),
    subtitle: parseLine(cells.subtitle, 'bookTitle') || null,
    authors: parseNames(authors, format),
    translators: parseNames(cells.translators, format),
    publisher: parseLine(cells.publisher) || null,
    year: parseInteger(cells.year, 2100),
    pageCount: parseInteger(cells.pageCount, MAX_PAGE_COUNT),
    blurb: null,
  };
}

/** `datesRead` holds ranges, as in "2023/05/23-2023/06/07, 2020/01/02". */
function parseReadings(
  cells: TableRow['cells'],
  parseDate: DateParser,
  lastOutcome: Reading['outcome'],
): Reading[] {
  const readings = (cells.datesRead ?? '')
    .split(',', MAX_READING_COUNT)
    .flatMap((range): Reading[] => {
      const [finishedOn, startedOn = null] = range
        .split('-', 2)
        .reverse()
        .map(text => parseDate(text.trim()));
      return finishedOn ? [{ startedOn, finishedOn, outcome: 'finished' }] : [];
    });
  readings.sort((first, second) => first.finishedOn.localeCompare(second.finishedOn));
  const finishedOn = parseDate(cells.dateRead) ?? readings.at(-1)?.finishedOn;
  if (!finishedOn) return [];
  const last = readings.find(reading => reading.finishedOn === finishedOn);
  return [
    ...readings.filter(reading => reading !== last),
    { startedOn: last?.startedOn ?? null, finishedOn, outcome: lastOutcome },
  ];
}

function parseReview(text: string | undefined, format: FileFormat): string | null {
  return (
    (text && format !== 'derkenar' && HTML_MARKUP.test(text)
      ? cleanText(convertHtml(text))
      : text) || null
  );
}

/** Never fails: a value that cannot be read is left out, with a remark. */
export function parseRow(
  { rowNumber, cells }: TableRow,
  format: FileFormat,
  parseDate: DateParser,
): ParsedRow {
  const book = parseBook(cells, format);
  const sourceRating = Number(
    cells.rating
      ?.normalize('NFKC')
      .replace(',', '.')
      .replace(/ ?\/ ?5$/, '') ?? 0,
  );
  const isRated = sourceRating > 0 && sourceRating <= MAX_RATING;
  const rating = isRated ? Math.max(1, Math.round(sourceRating / RATING_STEP)) * RATING_STEP : null;
  const named = parseShelfName(cells.shelf ?? (isRated || cells.dateRead ? 'read' : ''));
  // Here a reader can move a rated book, and our own export must read back as it was.
  const isMovedToRead = isRated && named.shelf !== 'read' && format !== 'derkenar';
  const isAbandoned = named.shelf === 'not_finished' && format !== 'derkenar';
  const readings = parseReadings(cells, parseDate, isAbandoned ? 'not_finished' : 'finished');
  const addedOn = parseDate(cells.dateAdded);
  // StoryGraph's column also holds other identifiers, which need no remark.
  const hasIsbnCell = cells.isbn13 ?? cells.isbn ?? SCIENTIFIC_NOTATION.test(cells.isbnOrUid ?? '');
  const remarkConditions: [ShelfImportRemark, unknown][] = [
    ['moved_to_read', isMovedToRead],
    ['rating_rounded', isRated && rating !== sourceRating],
    ['invalid_rating', !isRated && sourceRating !== 0],
    ['invalid_date', cells.dateRead && !parseDate(cells.dateRead)],
    ['invalid_isbn', hasIsbnCell && !book.isbn13],
    ['missing_title', !book.title],
  ];
  return {
    rowNumber,
    book,
    exportedBookId: format === 'derkenar' ? cells.bookId : undefined,
    ...(isMovedToRead ? { shelf: 'read' } : named),
    rating,
    sourceRating: (Number.isFinite(sourceRating) && sourceRating) || null,
    readings,
    addedOn,
    review: parseReview(cells.review, format),
    reviewedOn: parseDate(cells.reviewDate) ?? readings.at(-1)?.finishedOn ?? addedOn,
    note: cells.note ?? null,
    currentPage: cells.currentPage === '0' ? 0 : parseInteger(cells.currentPage, MAX_PAGE_COUNT),
    isPrivate: cells.isPrivate !== undefined && !/^(false|yanl[ıI]ş)$/i.test(cells.isPrivate),
    remarks: remarkConditions.filter(([, condition]) => condition).map(([remark]) => remark),
  };
}
