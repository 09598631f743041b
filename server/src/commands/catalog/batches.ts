import { computeEditionKey, computeWorkKey } from '../../domains/books/keys';
import { getWorkIdentity, type WorkIdentity } from '../../domains/books/works/identity';
import { InvalidRecordError, parseFields } from './parseFields';
import type { BookValues, Rejection, SourceRecord } from './record';

const MAX_BATCH_RECORD_COUNT = 2000;
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

export interface KeyedRecord {
  values: BookValues;
  editionKey: string;
  workKey: string | null;
  workIdentity: WorkIdentity;
}

function addKeys(values: BookValues): KeyedRecord {
  const workIdentity = getWorkIdentity(values);
  const workKey = computeWorkKey(workIdentity);
  return { values, editionKey: computeEditionKey(values), workKey, workIdentity };
}

function getTextLength({ title, subtitle, blurb, authors, translators }: BookValues): number {
  return [title, subtitle, blurb, ...authors, ...translators].reduce(
    (length, text) => length + (text?.length ?? 0),
    0,
  );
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
