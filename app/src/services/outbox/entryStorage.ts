import { z } from 'zod';
import { OutboxError } from './errors';
import { entryStateSchema } from './operation';
import { getOperation, OPERATION_KINDS, type OutboxEntry } from './registry';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const entrySchema = entryStateSchema.extend({
  kind: z.enum(OPERATION_KINDS),
  payload: z.unknown(),
});

function getKeyPrefix(accountId: string): string {
  return `outbox:${accountId}:`;
}

async function readEntry(storage: KeyValueStorage, key: string): Promise<OutboxEntry> {
  const entry = entrySchema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  return { ...entry, payload: getOperation(entry.kind).payloadSchema.parse(entry.payload) };
}

/** A row that cannot be read stays in storage, for a version of the app that can read it. */
export async function readEntries(
  storage: KeyValueStorage,
  accountId: string,
): Promise<{ entries: OutboxEntry[]; hasUnreadableRows: boolean }> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(getKeyPrefix(accountId)));
  const results = await Promise.allSettled(keys.map(key => readEntry(storage, key)));
  const entries = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
  return { entries, hasUnreadableRows: entries.length < keys.length };
}

/** Writes the entry's one row, or removes it when `entry` is null. */
export async function writeEntry(
  storage: KeyValueStorage,
  accountId: string,
  entryId: string,
  entry: OutboxEntry | null,
): Promise<void> {
  const key = getKeyPrefix(accountId) + entryId;
  try {
    await (entry ? storage.setItem(key, JSON.stringify(entry)) : storage.removeItem(key));
  } catch (error) {
    throw new OutboxError('storage_failed', `Cannot write storage key ${key}`, error);
  }
}
