import { OutboxError } from './errors';

/** The part of AsyncStorage that the outbox and the drafts use. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A row that cannot be read stays in storage, for a version of the app that can read it. */
export async function readRows<Row>(
  storage: KeyValueStorage,
  keyPrefix: string,
  parseRow: (value: unknown) => Row,
): Promise<{ rows: Row[]; hasUnreadableRows: boolean }> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  const results = await Promise.allSettled(
    keys.map(async key => parseRow(JSON.parse((await storage.getItem(key)) ?? ''))),
  );
  const rows = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
  return { rows, hasUnreadableRows: rows.length < keys.length };
}

/** Stores `row` as JSON, or removes `key` when `row` is null. Throws `storage_failed`. */
export async function writeRow(
  storage: KeyValueStorage,
  key: string,
  row: object | null,
): Promise<void> {
  try {
    await (row ? storage.setItem(key, JSON.stringify(row)) : storage.removeItem(key));
  } catch (error) {
    throw new OutboxError('storage_failed', `Cannot write storage key ${key}`, error);
  }
}
