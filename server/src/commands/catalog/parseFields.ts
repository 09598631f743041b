import { MAX_PAGE_COUNT, normalizeText, parseIsbn } from '@derkenar/contract';
import type { BookField, BookValues, RawFields } from './record';

const MAX_TITLE_LENGTH = 1000;
const MAX_NAME_LENGTH = 300;
const MAX_NAME_COUNT = 200;
const MIN_YEAR = 1000;
const MAX_YEAR = new Date().getFullYear() + 5;

// Short, single-spaced Latin text: nearly every value, and faster to test than to clean.
const CLEAN_LINE = /^(?:[!-~À-ž](?: (?!$))?){0,300}$/;
const EMPTY_MARKER =
  /^([-–—?]*|0|#?n\/a|na|nan|null|none|yok|bilinmiyor|\[?(t\.y|n\.d|y\.y)\.?\]?)$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const PAGE_COUNT =
  /^(\d{1,3}(?:[., ']\d{3})+|\d+)(?:[.,]0{1,2})? ?(?:s|sf|syf|sayfa|p|pp|pages)?\.?$/i;

/** Its message is the reason for which a record is rejected. */
export class InvalidRecordError extends Error {}

function quoteValue(value: string): string {
  return JSON.stringify(value.slice(0, 60));
}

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
    // Number formats add decimals, separators or an exponent. All 13 digits must still be there.
    const isbn13 = parseIsbn(
      value.replace(/[.,]0{1,2}$|[.,](?=\d{3})|(?<=^\d[.,]\d{12})e\+?12$/gi, ''),
    );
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

function parseYear([value]: string[]): number | null {
  if (value === undefined) return null;
  const match = /^(\d{4})[01]\d[0-3]\d$|^(\d[., ']\d{3})(?:[.,]0+)?$|(?<!\d)(\d{4})(?!\d)/.exec(
    value,
  );
  const year = Number(match?.slice(1).join('').replace(/\D/, ''));
  if (year >= MIN_YEAR && year <= MAX_YEAR) return year;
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

/** A comma separates full names, or a surname from the given names and dates that follow it. */
function splitAtCommas(text: string): string[] {
  if (!text.includes(',') || /, ?[JS]r\.?$/.test(text)) return [text];
  const parts = text.split(/ ?, ?/).filter(part => /\p{L}/u.test(part));
  const isInverted =
    parts.length === 2 &&
    parts.some(part => !part.includes(' ') || /(^|[ .])\p{Lu}\.$/u.test(part));
  return isInverted ? [parts.reverse().join(' ')] : parts;
}

function parseNames(field: BookField, texts: string[] = []): string[] {
  const text = texts.join(';');
  if (!text) return [];
  const names = [...new Set(listValues(text.split(/[;|\n]| \/ /)).flatMap(splitAtCommas))];
  if (names.length > MAX_NAME_COUNT) {
    throw new InvalidRecordError(
      `${field} has ${names.length} names; the limit is ${MAX_NAME_COUNT}`,
    );
  }
  for (const name of names) checkLength(field, name, MAX_NAME_LENGTH);
  return names;
}

/** Validates a record of any format. Throws `InvalidRecordError`. */
export function parseFields(fields: RawFields): BookValues {
  const title = checkLength('title', fields.title?.map(cleanLine).find(Boolean), MAX_TITLE_LENGTH);
  if (!title) throw new InvalidRecordError('title is empty');
  return {
    isbn13: parseIsbnField(listNumericValues(fields.isbn13)),
    title,
    subtitle: checkLength('subtitle', listValues(fields.subtitle)[0], MAX_TITLE_LENGTH),
    authors: parseNames('authors', fields.authors),
    translators: parseNames('translators', fields.translators),
    publisher: checkLength('publisher', listValues(fields.publisher)[0], MAX_NAME_LENGTH),
    year: parseYear(listNumericValues(fields.year)),
    pageCount: parsePageCount(listNumericValues(fields.pageCount)),
    blurb: fields.blurb?.map(cleanText).find(text => !EMPTY_MARKER.test(text)) ?? null,
  };
}
