// Maps a MARC 21 bibliographic record, from either serialization, to a book's fields.
import { addStatementNames, findRole, findRoleInStatement } from '../contributors';
import { formatPersonalName, stripLibraryPunctuation } from '../displayForm';
import {
  appendIdentifier,
  quoteValue,
  type Contributor,
  type ReaderOptions,
  type SourceRecord,
} from '../record';
import {
  isPublishedInTurkey,
  listPageCounts,
  listPublishers,
  listValidIsbns,
  listYears,
} from './libraryRecord';

/** The data fields that `mapMarcRecord` reads. */
export const MAPPED_TAGS = ['020', '100', '110', '245', '260', '264', '300', '520', '700'] as const;
// Leader/06-07: printed or manuscript language material, as a monograph.
const BOOK_TYPE = /^[at]m$/;
// An earlier printed year is usually a Hijri or Rumi one, which field 008 converts.
const MIN_GREGORIAN_YEAR = 1500;
const SET_QUALIFIER = /\b(set|tak[ıi]m|tk)\b/i;

interface DataField {
  tag: string;
  secondIndicator: string;
  subfields: { code: string; value: string }[];
}

export interface MarcRecord {
  leader: string;
  controlFields: Map<string, string>;
  dataFields: DataField[];
}

function selectFields(record: MarcRecord, tag: (typeof MAPPED_TAGS)[number]): DataField[] {
  return record.dataFields.filter(field => field.tag === tag);
}

function selectValues(fields: DataField[], ...codes: string[]): string[] {
  return fields.flatMap(({ subfields }) =>
    subfields.filter(({ code }) => codes.includes(code)).map(({ value }) => value.normalize()),
  );
}

/** The ISBN of a set comes last, and never identifies one of its volumes. */
function listIsbns(record: MarcRecord): string[] {
  const fields = selectFields(record, '020');
  const setFields = fields.filter(field =>
    SET_QUALIFIER.test(selectValues([field], 'a', 'q').join()),
  );
  const isVolume = selectValues(selectFields(record, '245'), 'n', 'p').length > 0;
  const ownFields = fields.filter(field => !setFields.includes(field));
  return listValidIsbns(selectValues(isVolume ? ownFields : [...ownFields, ...setFields], 'a'));
}

function mapPersonField(field: DataField, statement: string): Contributor {
  const name = formatPersonalName(selectValues([field], 'a', 'b').join(' '));
  const relators = selectValues([field], 'e', '4').join(' ');
  if (relators) {
    return { name, role: findRole(relators) ?? (field.tag === '100' ? 'author' : 'other') };
  }
  return { name, role: field.tag === '100' ? 'author' : findRoleInStatement(name, statement) };
}

function listContributors(record: MarcRecord): Contributor[] {
  const statement = selectValues(selectFields(record, '245'), 'c').join(' ; ');
  const headings: Contributor[] = [
    ...[...selectFields(record, '100'), ...selectFields(record, '700')]
      // An added entry with a title ($t) refers to another work.
      .filter(field => field.tag === '100' || selectValues([field], 't').length === 0)
      .map(field => mapPersonField(field, statement)),
    ...selectFields(record, '110').map(field => ({
      name: stripLibraryPunctuation(selectValues([field], 'a', 'b').join(' ')),
      role: 'author' as const,
    })),
  ];
  return addStatementNames(headings, statement);
}

/** Returns undefined for a record that `isTurkeyOnly` excludes. */
export function mapMarcRecord(
  record: MarcRecord,
  position: string,
  { isTurkeyOnly }: ReaderOptions,
): SourceRecord | undefined {
  const location = appendIdentifier(position, record.controlFields.get('001'));
  const fixedData = record.controlFields.get('008') ?? '';
  const isbns = listIsbns(record);
  const imprints = [
    // Other indicators of 264 mean the producer, distributor, printer or copyright date.
    ...selectFields(record, '264').filter(field => field.secondIndicator === '1'),
    ...selectFields(record, '260'),
  ];
  const countryCode = fixedData.slice(15, 18);
  const places = selectValues(imprints, 'a');
  if (isTurkeyOnly && !isPublishedInTurkey({ isbns, countryCode, places })) return undefined;

  const type = record.leader.slice(6, 8);
  if (!BOOK_TYPE.test(type)) {
    return { location, reason: `not a book: the leader's type and level are ${quoteValue(type)}` };
  }
  const printedYears = listYears(selectValues(imprints, 'c'));
  const titleFields = selectFields(record, '245');
  return {
    location,
    fields: {
      isbn13: isbns,
      title: [selectValues(titleFields, 'a', 'n', 'p').map(stripLibraryPunctuation).join(' - ')],
      subtitle: selectValues(titleFields, 'b').map(stripLibraryPunctuation),
      contributors: listContributors(record),
      publisher: listPublishers(selectValues(imprints, 'b')),
      year: [
        ...printedYears.filter(year => Number(year) >= MIN_GREGORIAN_YEAR),
        ...listYears([fixedData.slice(7, 11)]),
        ...printedYears,
      ],
      pageCount: listPageCounts(selectValues(selectFields(record, '300'), 'a')),
      blurb: [selectValues(selectFields(record, '520'), 'a', 'b').join('\n\n')],
    },
  };
}
