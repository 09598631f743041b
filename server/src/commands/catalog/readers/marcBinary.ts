// MARC 21 in ISO 2709. The directory is read here because marcjs decodes every field as UTF-8, which
// destroys MARC-8.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- other workspaces compile this file
/// <reference path="./marc8.d.ts" />
import { isAscii, isUtf8 } from 'node:buffer';
import { decodeXML } from 'entities';
import convertMarc8 from 'marc8';
import { OperatorError } from '../../../core/errors';
import { drainIterable } from '../../../core/fileDamage';
import {
  appendIdentifier,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  type CatalogReader,
  type ReaderOptions,
  type SourceRecord,
} from '../record';
import { mapMarcRecord, MAPPED_TAGS, type MarcRecord } from './marcRecord';
import { readText, readTextBytes } from './textFile';

const RECORD_TERMINATOR = '\x1D';
const FIELD_TERMINATOR = '\x1E';
const SUBFIELD_DELIMITER = '\x1F';
const LEADER_LENGTH = 24;
const DIRECTORY_ENTRY = /(.{3})(.{4})(.{5})/gs;
// The converter drops these without an error: unassigned control bytes, and a final diacritic.
const INVALID_MARC8 = /[\x81-\x87\x8A-\x8C\x8F-\x9F]|[\xE0-\xFE]$/;

/** Yields each record without its terminator, as a string of one character for each byte. */
async function* splitRecords(options: ReaderOptions): AsyncGenerator<string> {
  let remainder = '';
  let recordCount = 0;
  for await (const chunk of readTextBytes(options)) {
    const records = (remainder + chunk.toString('latin1')).split(RECORD_TERMINATOR);
    remainder = (records.pop() ?? '').slice(0, MAX_RECORD_BYTES + 1);
    recordCount += records.length;
    // Some systems write a byte order mark, or a line break after each record.
    for (const record of records) yield record.replace(/^(\xEF\xBB\xBF|[\r\n]+)/, '');
  }
  if (/\w/.test(remainder) || recordCount === 0) {
    throw new OperatorError(
      `${options.filePath} is truncated or is not binary MARC: record ${recordCount + 1} has no terminator`,
    );
  }
}

/** Returns the tag and undecoded content of each field, or undefined if the directory is wrong. */
function splitFields(record: string): [string, string][] | undefined {
  const baseAddress = Number(record.slice(12, 17));
  if (record[baseAddress - 1] !== FIELD_TERMINATOR) return undefined;
  if (/[^\0-\x7F]/.test(record.slice(0, baseAddress))) return undefined;
  const fields: [string, string][] = [];
  const directory = record.slice(LEADER_LENGTH, baseAddress - 1);
  let dataEnd = baseAddress;
  for (const [, tag = '', length, offset] of directory.matchAll(DIRECTORY_ENTRY)) {
    const start = baseAddress + Number(offset);
    const end = start + Number(length) - 1;
    if (record[start - 1] !== FIELD_TERMINATOR || record[end] !== FIELD_TERMINATOR)
      return undefined;
    dataEnd = Math.max(dataEnd, end + 1);
    fields.push([tag, record.slice(start, end)]);
  }
  // After a lost record terminator, the next record follows the last field.
  return record.includes(FIELD_TERMINATOR, dataEnd) ? undefined : fields;
}

function decodeMarc8(bytes: Buffer): string {
  // UTF-8 under a MARC-8 leader would often convert to other characters without an error.
  if (INVALID_MARC8.test(bytes.toString('latin1')) || (!isAscii(bytes) && isUtf8(bytes)))
    throw new TypeError('bytes are not MARC-8');
  // The converter's own expansion of character references truncates them to 16 bits.
  return convertMarc8(bytes, { expandNCR: false }).replace(/&#x[\da-f]{4,6};/gi, reference =>
    decodeXML(reference),
  );
}

function parseRecord(
  text: string,
  position: string,
  options: ReaderOptions,
): SourceRecord | undefined {
  if (text.length > MAX_RECORD_BYTES)
    return { location: position, reason: OVERSIZED_RECORD_REASON };
  const fields = splitFields(text);
  if (!fields) {
    return {
      location: position,
      reason:
        'the directory does not match the fields; the record is truncated, corrupted or was re-encoded',
    };
  }
  const record: MarcRecord = {
    leader: text.slice(0, LEADER_LENGTH),
    controlFields: new Map(fields.filter(([tag]) => tag.startsWith('00'))),
    dataFields: [],
  };
  const location = appendIdentifier(position, record.controlFields.get('001'));
  const encoding = options.encoding ?? (record.leader[9] === 'a' ? 'utf-8' : undefined);
  const decoder = encoding ? new TextDecoder(encoding, { fatal: true }) : { decode: decodeMarc8 };
  for (const [tag, content] of fields) {
    if (!MAPPED_TAGS.some(mappedTag => mappedTag === tag)) continue;
    const [indicators = '', ...subfields] = content.split(SUBFIELD_DELIMITER);
    if (indicators.length > 2 || subfields.some(subfield => subfield.charCodeAt(0) > 0x7f))
      return {
        location,
        reason: `field ${tag} is corrupted: a subfield delimiter or code is missing`,
      };
    try {
      record.dataFields.push({
        tag,
        secondIndicator: indicators.charAt(1),
        subfields: subfields.map(subfield => ({
          code: subfield.charAt(0),
          value: decoder.decode(Buffer.from(subfield.slice(1), 'latin1')),
        })),
      });
    } catch {
      return {
        location,
        reason: `field ${tag} holds bytes that are invalid in ${encoding ?? 'MARC-8'}; the record is corrupted, or its leader is wrong and --encoding must name the encoding`,
      };
    }
  }
  return mapMarcRecord(record, position, options);
}

export const marcBinaryReader: CatalogReader = {
  extensions: ['.mrc', '.marc', '.iso', '.utf8'],
  source: 'archive',
  async *readRecords(options) {
    const { filePath, encoding } = options;
    if (encoding) await drainIterable(readText({ filePath, encoding }));
    await drainIterable(splitRecords({ filePath }));
    let recordNumber = 0;
    for await (const text of splitRecords(options)) {
      recordNumber += 1;
      const record = parseRecord(text, `record ${recordNumber}`, options);
      if (record) yield record;
    }
  },
};
