// A row of a dump has five tab-separated columns: type, key, revision, date and a JSON document.
import { z } from 'zod';
import { addStatementNames, findRole, parseNameList } from '../contributors';
import { formatPersonalName, stripLibraryPunctuation } from '../displayForm';
import {
  appendIdentifier,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  quoteValue,
  type Contributor,
  type RawFields,
  type Rejection,
} from '../record';
import {
  isPublishedInTurkey,
  listPageCounts,
  listPublishers,
  listValidIsbns,
  listYears,
} from './libraryRecord';
import type { AuthorEntry } from './openLibraryAuthors';

const COLUMN_COUNT = 5;
const MALFORMED_JSON_REASON = 'the JSON document is truncated or malformed';
// These rows describe no edition, so only a damaged one counts as a record of the import.
const SUPPORTING_ROW = /^\/type\/(author|work|redirect|delete)\t/;
const TRANSLATOR_TERM = /[ ,(]+(tr|trl|trans|translator|çev|çeviren|çevirmen)[.)]*$/iu;

// The documents have had no enforced schema, so a value of another type counts as missing.
const textSchema = z.string().default('').catch('');
const referenceSchema = z.union([
  z.string(),
  z.object({ key: z.string() }).transform(({ key }) => key),
]);

function createListSchema<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.array(item).default([]).catch([]);
}

const supportingSchema = z.object({
  name: textSchema,
  location: textSchema,
  authors: createListSchema(z.object({ author: referenceSchema.default('') })),
});

const editionSchema = z.object({
  title_prefix: textSchema,
  title: textSchema,
  subtitle: textSchema,
  isbn_13: createListSchema(textSchema),
  isbn_10: createListSchema(textSchema),
  authors: createListSchema(referenceSchema),
  works: createListSchema(referenceSchema),
  by_statement: textSchema,
  contributions: createListSchema(textSchema),
  contributors: createListSchema(z.object({ name: textSchema, role: textSchema })),
  publishers: createListSchema(textSchema),
  publish_date: textSchema,
  publish_country: textSchema,
  publish_places: createListSchema(textSchema),
  number_of_pages: z.int().nonnegative().default(0).catch(0),
  pagination: textSchema,
  physical_format: textSchema,
  description: z.union([
    z.object({ value: z.string() }).transform(({ value }) => value),
    textSchema,
  ]),
});
type Edition = z.output<typeof editionSchema>;
const NON_BOOK_FORMAT = /audio|\b(cd|dvd|mp3|vhs|cassette|calendar|map|cards|video\w*|sound)\b/i;

interface EditionRow {
  location: string;
  edition: Edition;
}

function parseJson(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function listIsbns(edition: Edition): string[] {
  return listValidIsbns([...edition.isbn_13, ...edition.isbn_10]);
}

/** Returns the key and entry of an author, work or redirect row, or a rejection if it is damaged. */
export function parseSupportingRow(
  line: string,
  lineNumber: number,
): [string, AuthorEntry] | Rejection | undefined {
  const type = SUPPORTING_ROW.exec(line)?.[1];
  if (!type || type === 'delete') return undefined;
  const [, key = '', , , json] = line.split('\t');
  const { data } = supportingSchema.safeParse(parseJson(json));
  if (!data) {
    const reason = line.length > MAX_RECORD_BYTES ? OVERSIZED_RECORD_REASON : MALFORMED_JSON_REASON;
    return { location: appendIdentifier(`line ${lineNumber}`, key), reason };
  }
  if (type === 'author') return [key, data.name];
  return [key, type === 'work' ? data.authors.map(({ author }) => author) : [data.location]];
}

/** Returns undefined for an empty or supporting row, and for one that `isTurkeyOnly` excludes. */
export function parseEditionRow(
  line: string,
  position: string,
  isTurkeyOnly = false,
): EditionRow | Rejection | undefined {
  if (!line.trim() || SUPPORTING_ROW.test(line)) return undefined;
  if (Buffer.byteLength(line) > MAX_RECORD_BYTES)
    return { location: position, reason: OVERSIZED_RECORD_REASON };
  const columns = line.trimEnd().split('\t');
  if (columns.length !== COLUMN_COUNT) {
    return {
      location: position,
      reason: `row is truncated or malformed: expected ${COLUMN_COUNT} tab-separated columns, received ${columns.length}`,
    };
  }
  const [type = '', key, , , json] = columns;
  const location = appendIdentifier(position, key);
  if (type !== '/type/edition')
    return isTurkeyOnly
      ? undefined
      : { location, reason: `not a book: the type is ${quoteValue(type)}` };
  const { data: edition } = editionSchema.safeParse(parseJson(json));
  if (!edition) return { location, reason: MALFORMED_JSON_REASON };
  const { publish_country: countryCode, publish_places: places, physical_format: format } = edition;
  if (isTurkeyOnly && !isPublishedInTurkey({ isbns: listIsbns(edition), countryCode, places }))
    return undefined;
  return NON_BOOK_FORMAT.test(format) && !/paperback|hardcover/i.test(format)
    ? { location, reason: `not a book: physical_format is ${quoteValue(format)}` }
    : { location, edition };
}

function listContributors(edition: Edition, authorNames: string[]): Contributor[] {
  const contributors: Contributor[] = [
    ...authorNames.map(name => {
      // One record names one author: several parts mean a body's name that holds commas.
      const [author, ...otherParts] = parseNameList(name, 'author');
      return author && otherParts.length === 0 ? author : { name, role: 'author' as const };
    }),
    ...edition.contributors
      .filter(({ role }) => findRole(role) === 'translator')
      .map(({ name }) => ({ name, role: 'translator' as const })),
    ...edition.contributions
      .map(text => text.normalize())
      .filter(text => TRANSLATOR_TERM.test(text))
      .map(text => ({
        name: formatPersonalName(text.replace(TRANSLATOR_TERM, '')),
        role: 'translator' as const,
      })),
  ];
  return addStatementNames(contributors, edition.by_statement);
}

export function mapEdition(edition: Edition, authorNames: string[]): RawFields {
  return {
    isbn13: listIsbns(edition),
    title: [edition.title && stripLibraryPunctuation(`${edition.title_prefix} ${edition.title}`)],
    subtitle: [stripLibraryPunctuation(edition.subtitle)],
    contributors: listContributors(edition, authorNames),
    publisher: listPublishers(edition.publishers),
    year: listYears([edition.publish_date]),
    pageCount: listPageCounts([`${edition.number_of_pages} pages`, edition.pagination]),
    blurb: [edition.description],
  };
}
