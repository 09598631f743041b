import { MAX_PAGE_COUNT, normalizeText } from '@derkenar/contract';
import { parseIsbnCell, SCIENTIFIC_NOTATION } from '../../domains/books/spreadsheetCells';
import { parseNameList, TRANSLATOR_PREFIX } from './contributors';
import { convertHtmlToParagraphs } from './displayForm';
import {
  quoteValue,
  type BookField,
  type BookValues,
  type Contributor,
  type RawFields,
} from './record';

const MAX_TITLE_LENGTH = 1000;
const MAX_NAME_LENGTH = 300;
const MAX_NAME_COUNT = 200;
const MIN_YEAR = 1000;
const MAX_YEAR = new Date().getFullYear() + 5;

// Short, single-spaced Latin text: nearly every value, and faster to test than to clean.
const CLEAN_LINE = /^(?:[!-~À-ž](?: (?!$))?){0,300}$/;
// No separator or abbreviation, as in nearly every cell.
const SINGLE_NAME = /^[A-Za-zÀ-ž ]+$/;
const EMPTY_MARKER =
  /^([-–—?]*|0|#?n\/a|na|nan|null|none|yok|bilinmiyor|\[?(t\.y|n\.d|y\.y)\.?\]?)$/i;
const PAGE_COUNT =
  /^(\d{1,3}(?:[., ']\d{3})+|\d+)(?:[.,]0{1,2})? ?(?:s|sf|syf|sayfa|p|pp|pages)?\.?$/i;

/** Its message is the reason for which a record is rejected. */
export class InvalidRecordError extends Error {}

function cleanText(text: string): string {
  return normalizeText(
    text.replace(/[^\P{Cc}\s]|[\p{Cs}\u00AD\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/gu, ''),
  );
}

function cleanLine(text: string): string {
  return CLEAN_LINE.test(text) ? text : cleanText(text).replace(/\s{2,}|[^\S ]/g, ' ');
}

function listValues(texts: string[] = []): string[] {
  return texts.map(cleanLine).filter(text => !EMPTY_MARKER.test(text));
}

/** Removes the `="…"` or `'` with which a spreadsheet keeps digits as text. */
function listNumericValues(texts: string[] = []): string[] {
  if (texts.every(text => /^[1-9]\d*$/.test(text))) return texts;
  return listValues(texts.map(text => text.normalize('NFKC').replace(/^\s*(?:="(.*)"|')/, '$1')));
}

function checkLength(field: BookField, text: string | undefined, maxLength: number): string | null {
  if (text && text.length > maxLength) {
    throw new InvalidRecordError(
      `${field} has ${text.length} characters; the limit is ${maxLength}`,
    );
  }
  return text ?? null;
}

function parseIsbnField(values: string[]): string | null {
  for (const value of values) {
    const isbn13 = parseIsbnCell(value);
    if (isbn13) return isbn13;
  }
  const [value] = values;
  if (value === undefined) return null;
  throw new InvalidRecordError(
    SCIENTIFIC_NOTATION.test(value)
      ? `ISBN ${quoteValue(value)} is in scientific notation, in which a spreadsheet drops digits; format the column as text and export it again`
      : `ISBN ${quoteValue(value)} has a wrong length, prefix or check digit`,
  );
}

export function isValidYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function findYear(text: string): number {
  const match = /^(\d{4})[01]\d[0-3]\d$|^(\d[., ']\d{3})(?:[.,]0+)?$|(?<!\d)(\d{4})(?!\d)/.exec(
    text,
  );
  return Number(match?.slice(1).join('').replace(/\D/, ''));
}

function parseYear([value]: string[]): number | null {
  if (value === undefined) return null;
  const year = /^\d{4}$/.test(value) ? Number(value) : findYear(value);
  if (isValidYear(year)) return year;
  throw new InvalidRecordError(
    `year ${quoteValue(value)} holds no four-digit year from ${MIN_YEAR} to ${MAX_YEAR}`,
  );
}

function parsePageCount([value]: string[]): number | null {
  if (value === undefined) return null;
  const pageCount = Number(PAGE_COUNT.exec(value)?.[1]?.replace(/\D/g, ''));
  if (pageCount <= MAX_PAGE_COUNT) return pageCount || null;
  throw new InvalidRecordError(
    `page count ${quoteValue(value)} is not an integer from 1 to ${MAX_PAGE_COUNT}`,
  );
}

function splitNameLists(texts: string[] | undefined, role: Contributor['role']): Contributor[] {
  if (!texts) return [];
  const list = texts.join(';');
  if (SINGLE_NAME.test(list) && !TRANSLATOR_PREFIX.test(list)) return [{ name: list, role }];
  return listValues(list.split(/[;|\n]| \/ /)).flatMap(text => parseNameList(text, role));
}

function selectNames(contributors: Contributor[], role: Contributor['role']): string[] {
  const matches = contributors.filter(contributor => contributor.role === role);
  if (matches.length === 0) return [];
  const field = role === 'translator' ? 'translators' : 'authors';
  const names = [...new Set(listValues(matches.map(({ name }) => name)))];
  if (names.length > MAX_NAME_COUNT) {
    throw new InvalidRecordError(
      `${field} has ${names.length} names; the limit is ${MAX_NAME_COUNT}`,
    );
  }
  for (const name of names) checkLength(field, name, MAX_NAME_LENGTH);
  return names;
}

/** A spreadsheet from a library system keeps the separator that followed a title. */
function cleanTitle(text: string): string {
  return cleanLine(text).replace(/ [/:;]$/, '');
}

function cleanBlurb(text: string): string {
  return cleanText(convertHtmlToParagraphs(text));
}

/** Validates a record of any format. Throws `InvalidRecordError`. */
export function parseFields(fields: RawFields): BookValues {
  const title = checkLength('title', fields.title?.map(cleanTitle).find(Boolean), MAX_TITLE_LENGTH);
  if (!title) throw new InvalidRecordError('title is empty');
  const contributors = [
    ...splitNameLists(fields.authors, 'author'),
    ...splitNameLists(fields.translators, 'translator'),
    ...(fields.contributors ?? []),
  ];
  const authors = selectNames(contributors, 'author');
  return {
    isbn13: parseIsbnField(listNumericValues(fields.isbn13)),
    title,
    subtitle: checkLength('subtitle', listValues(fields.subtitle)[0], MAX_TITLE_LENGTH),
    // An anthology is known by its editors.
    authors: authors.length > 0 ? authors : selectNames(contributors, 'editor'),
    translators: selectNames(contributors, 'translator'),
    publisher: checkLength('publisher', listValues(fields.publisher)[0], MAX_NAME_LENGTH),
    year: parseYear(listNumericValues(fields.year)),
    pageCount: parsePageCount(listNumericValues(fields.pageCount)),
    blurb: fields.blurb?.map(cleanBlurb).find(text => !EMPTY_MARKER.test(text)) ?? null,
  };
}
