import { computeEditionKey, computeWorkKey } from '../../domains/books/keys';
import { getWorkIdentity, type WorkDetails } from '../../domains/books/works/identity';
import { InvalidRecordError, parseFields } from './parseFields';
import type { BookValues, Rejection, SourceRecord } from './record';

const MAX_BATCH_RECORD_COUNT = 2000;
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

export interface KeyedRecord {
  values: BookValues;
  editionKey: string;
  workKey: string | null;
  workDetails: WorkDetails;
}

function addKeys(values: BookValues): KeyedRecord {
  const workIdentity = getWorkIdentity(values);
  const { givenNames, qualifier } = workIdentity;
  return {
    values,
    editionKey: computeEditionKey(values),
    workKey: computeWorkKey(workIdentity),
    workDetails: { givenNames, qualifier },
  };
}

function getTextLength({ title, subtitle, blurb, authors, translators }: BookValues): number {
  let length = title.length + (subtitle?.length ?? 0) + (blurb?.length ?? 0);
  for (const name of authors) length += name.length;
  for (const name of translators) length += name.length;
  return length;
}

/** Validates `records` and groups the valid ones into batches of bounded size. */
export async function* readBatches(
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  onRejection: (rejection: Rejection) => void,
): AsyncGenerator<KeyedRecord[]> {
  let batch: KeyedRecord[] = [];
  let textLength = 0;
  for await (const record of records) {
    if ('reason' in record) {
      onRejection(record);
      continue;
    }
    try {
      const values = parseFields(record.fields);
      batch.push(addKeys(values));
      textLength += getTextLength(values);
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      onRejection({ location: record.location, reason: error.message });
    }
    if (batch.length === MAX_BATCH_RECORD_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH) {
      yield batch;
      batch = [];
      textLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}
