import { z } from 'zod';
import { entryStateSchema } from './operation';
import { getOperation, OPERATION_KINDS, type OutboxEntry } from './registry';
import { readRows, writeRow, type KeyValueStorage } from './rowStorage';

const entrySchema = entryStateSchema.extend({
  kind: z.enum(OPERATION_KINDS),
  payload: z.unknown(),
});

function getKeyPrefix(accountId: string): string {
  return `outbox:${accountId}:`;
}

function parseEntry(value: unknown): OutboxEntry {
  const entry = entrySchema.parse(value);
  return { ...entry, payload: getOperation(entry.kind).payloadSchema.parse(entry.payload) };
}

export function readEntries(
  storage: KeyValueStorage,
  accountId: string,
): Promise<{ rows: OutboxEntry[]; hasUnreadableRows: boolean }> {
  return readRows(storage, getKeyPrefix(accountId), parseEntry);
}

/** Writes the entry's one row, or removes it when `entry` is null. */
export function writeEntry(
  storage: KeyValueStorage,
  accountId: string,
  entryId: string,
  entry: OutboxEntry | null,
): Promise<void> {
  return writeRow(storage, getKeyPrefix(accountId) + entryId, entry);
}
